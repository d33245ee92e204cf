import { edited, songOf } from '../../../jest/songs';
import { DEFAULT_SETTINGS } from '../../lib/model/appData';
import { setPattern } from '../../lib/model/song/edits';
import { songArticle } from './songPage';

const html = (song, reader = 'guitar') =>
  songArticle(song, { ...DEFAULT_SETTINGS, showsWords: true, reader }, []);
const printed = (song, reader = 'guitar') =>
  html(song, reader)
    .replace(/<[^>]*>/g, '')
    .replaceAll('&#38;', '&');

test('a strum of your own is printed under its counts, while it is the pattern', () => {
  const song = songOf('Strum: D DU UDU\n| G |');
  expect(printed(song)).toContain('Strum1↓&·2↓&↑3·&↑4↓&↑');
  expect(printed(edited(song, setPattern('beat')))).not.toContain('Strum');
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

test('the band is not given the key of the guitar shapes', () => {
  const song = { ...SONG, notes: 'Key: G\nCount in two bars' };
  expect(printed(song)).toContain('Key: G');
  expect(printed(song, 'band')).toContain('4/4Count in two bars');
});
