import { blank, HAND, songOf } from '../../../../jest/songs';
import { isPaste, readTyped, textOf } from '../../../lib/model/song/entry';
import { stepsOf } from '../../../lib/music';
import { reviewOf } from './review';

function reviewed(song, typed) {
  const review = reviewOf(song, typed, readTyped(song, typed), HAND);
  return { ...review, after: review.resultFor(song) };
}

function rewritten(song, change) {
  const { text: start, memory } = textOf(song);
  return reviewed(song, { purpose: { kind: 'rewrite' }, start, memory, text: change(start) });
}

const SONG =
  '{capo: 2}\n{c: Gently}\n[Chorus]\n[C]Old [G]words\n{c: hold}\n[Verse]\n| D |\n[Chorus]';

test('only pinned shapes are counted, those of one chord too', () => {
  const defined = (name, frets) => `{define: ${name} base-fret 1 frets ${frets}}\n`;
  const count = (text) => reviewed(blank(), { purpose: { kind: 'append' }, text }).shapes;
  const both = defined('G', '3 2 0 0 0 3') + defined('G(v2)', '3 5 5 4 3 3');
  expect(count(`${both}[G]la [G(v2)]la [G(v2)]la [C]la`)).toBe(2);
});

test('a pasted sheet with a tempo and time of its own says what it takes, and keeps the notes', () => {
  const sheet = '{title: New}\n{tempo: 90}\n{time: 4/4}\n{capo: 0}\n[Verse]\n[C]Lamps [G]are';
  const { warnings, after } = rewritten(songOf(SONG), () => sheet);
  expect(warnings).toEqual([
    'This removes 3 chords, 2 sections, 1 line of words, 1 cue.',
    'This changes capo 2 to no capo.',
  ]);
  expect(after.notes).toBe('Gently');
});

test('an edit of the words and the capo needs no warning', () => {
  const change = (text) => text.replace('Old', 'New').replace('capo: 2', 'capo: 3');
  expect(rewritten(songOf(SONG), change).warnings).toEqual([]);
});

test('words that are pasted over the chords say that those go', () => {
  const { warnings } = rewritten(songOf('C G Am'), () => 'Lamps are lit\nAnd all is well');
  expect(warnings).toEqual(['This removes 3 chords.']);
});

test.each(['{comment: slower}', '{comment: slower}\nD'])('%j at a chord is a cue there', (text) => {
  const song = songOf('| C | G |');
  const { after } = reviewed(song, { purpose: { kind: 'before', step: stepsOf(song)[1] }, text });
  expect([after.sections[0].lines[1], after.notes]).toEqual([{ kind: 'cue', text: 'slower' }, '']);
});

test('a sheet in another key says that the chosen one goes', () => {
  const warnings = (text) =>
    reviewed({ ...blank(), key: 'Eb' }, { purpose: { kind: 'append' }, text }).warnings;
  expect(warnings('G C\nD G')).toEqual([
    'This is in another key, which replaces the one that you chose.',
  ]);
  expect(warnings('Eb Ab\nBb Eb')).toEqual([]);
});

test('a paste says what it removes, even if it shares most of its lines with the song', () => {
  const song = songOf('{c: Gently}\n[Verse]\n[C]Old [G]words\n[D]Same words');
  const { text: start, memory } = textOf(song);
  const text = start.replace('{comment: Gently}\n', '').replace(/.*Old.*\n/, '');
  const typed = { purpose: { kind: 'rewrite' }, start, memory, text, hasPaste: true };
  expect(reviewed(song, typed).warnings).toEqual([
    'This removes 2 chords, 1 line of words, 1 line of notes.',
  ]);
});

test.each([
  ['One\nTwo', 'One\nTwo\n', false],
  ['One\nTwo', 'One\nTwo and three', false],
  ['One\nTwo\nThree', 'One', false],
  ['', 'One\nTwo', true],
  ['One\nTwo\nThree', 'One\nThree\nFour', true],
  ['One\nTwo\nThree\nFour', 'One\nFive', true],
])('%j becoming %j is a paste: %s', (before, after, wanted) => {
  expect(isPaste(before, after)).toBe(wanted);
});

test("a pasted sheet's key note says that it replaces the chosen key", () => {
  const song = songOf('Key: Am\n| C | F | G | C |');
  const { warnings, after } = rewritten(song, () => 'Key: C\n| C | F | G | C |');
  expect([song.key, after.key]).toEqual(['Am', 'C']);
  expect(warnings).toContain('This is in another key, which replaces the one that you chose.');
});

test('a paste counts the chords and sections that it drops', () => {
  const song = songOf('[Intro]\n| Em | D |\n[Verse]\n[G]Lamps are [C]lit\n[Repeat Intro]');
  const { warnings } = rewritten(song, () => '[Verse]\n[G]Lamps are [C]lit');
  expect(warnings).toEqual(['This removes 4 chords, 2 sections.']);
});

test('a paste in another key says that it transposes, and not that it removes anything', () => {
  const song = songOf('Key: G\n| G | C | D | G |');
  const { warnings, after } = rewritten(song, () => '| A | D | E | A |');
  expect([warnings, after.notes]).toEqual([['This transposes the song from G to A.'], 'Key: A']);
});

test('a sheet in the key that a capo gave says that the capo stays, and keeps its own note', () => {
  const song = songOf('Key: A\nCapo 2\n| G | C | D | G |');
  const { warnings, after } = rewritten(song, () => 'Key: A\n| A | D | E | A |');
  expect(warnings).toEqual(['This transposes the song from A to B, still at capo 2.']);
  expect(after.notes).toBe('Key: A');
});

test('a key note goes, and is counted, if the pasted sheet makes it untrue', () => {
  const song = songOf('Key: G\n| G | C | D | G |');
  const { warnings, after } = rewritten(song, () => '| F | Dm | Gm | C | Bb | F |');
  expect([warnings, after.notes]).toEqual([['This removes 1 line of notes.'], '']);
});

test("a key note that another sheet's replaces is counted", () => {
  const song = songOf('Key: G\n| G | C | D | G |');
  const { warnings, after } = rewritten(song, () => 'Key: F\n| F | Dm | Gm | C | Bb | F |');
  expect([warnings, after.notes]).toEqual([['This removes 1 line of notes.'], 'Key: F']);
});
