import { edited, songOf } from '../../../jest/songs';
import { DEFAULT_SETTINGS } from '../../lib/model/appData';
import { setPattern } from '../../lib/model/song/edits';
import { applySetup, setupOf } from '../../lib/model/song/setup';
import { songArticle } from './songPage';

const html = (song, reader = 'guitar') =>
  songArticle(song, { ...DEFAULT_SETTINGS, showsWords: true, reader }, []);
const printed = (song, reader = 'guitar') =>
  html(song, reader)
    .replace(/<[^>]*>/g, '')
    .replaceAll('&#38;', '&');

test('the pattern is printed under its counts, unless each chord is struck once', () => {
  const song = songOf('Strum: D DU UDU\n| G |');
  expect(printed(song)).toContain('Strum1↓&·2↓&↑3·&↑4↓&↑');
  expect(printed(edited(song, setPattern('beat')))).toContain('Strum1↓&·2↓&·3↓&·4↓&·');
  expect(printed(edited(song, setPattern('picking')))).toContain('Picking1B&3');
  expect(printed(edited(song, setPattern('chord')))).not.toContain('Strum');
});

const SONG = {
  ...songOf(
    '[Intro]\n| G:3 D/F#:1 |\n{sot}\ne|--3--|\n{eot}\n[Chorus]\n[C]Row [G]home\n{comment: Softly}\n[Verse]\n[Em]Tide\n[Chorus]',
  ),
  capo: 3,
};

test('the band gets concert pitch and beats, and nothing of the guitar', () => {
  expect(printed(SONG, 'band')).toMatch(
    /key Bb.*IntroBb\/\/\/F\/A\/ChorusEbRow BbhomeSoftlyVerseGmTideChorus \(repeat\)$/,
  );
  expect(html(SONG, 'band')).not.toMatch(/<figure|<pre|capo|Tuning/);
});

test('the singer gets words, headings and cues', () => {
  expect(printed(SONG, 'singer')).toBe(
    `${SONG.name}IntroChorusRow homeSoftlyVerseTideChorus (repeat)`,
  );
});

test('the most used shape has the plain name', () => {
  const song = songOf('{define: G* frets 3 5 5 4 3 3}\n| G* | C | G | C | G |');
  expect(printed(song)).toContain('G[2]////C////G////C////G////');
});

test('later pages carry the title, as text, and a number', () => {
  const song = { ...songOf('[G]la la\n'.repeat(70)), name: '<b>' };
  expect(html(song).match(/<header>.*?<\/header>/g)).toEqual([
    '<header><b dir="auto">&#60;b&#62;</b>Page 2 of 2</header>',
  ]);
});

test('a word that is split between rows has a hyphen', () => {
  expect(printed(songOf(`[G]${'la'.repeat(60)}`), 'singer')).toMatch(/[la]-[la]/);
});

test('a note of the key gives way to the key under the title', () => {
  const song = { ...SONG, notes: 'Key: G\nCount in two bars' };
  expect(printed(song)).not.toContain('Key: G');
  expect(printed({ ...songOf('{x_sung}\nla la'), notes: 'Key: G' })).toContain('Key: G');
  expect(printed(song, 'band')).toContain('4/4Count in two bars');
});

test('a bar with half beats still has a slash for each beat', () => {
  expect(printed(songOf('| G:1.5 C:2.5 | D:3.5 G:0.5 |'), 'band')).toMatch(/G\/\/C\/\/D\/\/\/\/G$/);
});

test("the singer's headings are as large as the words", () => {
  const sizes = html(SONG, 'singer').match(/(?<=<(h2|div class="sung")[^>]*font-size: )[\d.]+/g);
  expect(sizes).toEqual(Array(6).fill('21.25'));
});

test('the singer is told that a song has no words', () => {
  expect(printed(songOf('| G | C |'), 'singer')).toContain('No words');
});

test('only the guitar gets the cue about tablature in another key', () => {
  const moved = edited(SONG, applySetup({ ...setupOf(SONG), shift: 2 }));
  const hasCue = (reader) => printed(moved, reader).includes('Tablature for');
  expect(['guitar', 'band', 'singer'].map(hasCue)).toEqual([true, false, false]);
});
