import fc from 'fast-check';
import { chord, readTable } from '../../../../scripts/accuracy/cases';
import { parseChord } from './parseChord';

const degrees = (name) =>
  chord(name)
    .tones.map((tone) => tone.degree)
    .join(' ');
const requiredDegrees = (name) => {
  const { tones, intervals, required } = chord(name);
  return tones
    .filter((_, at) => required.includes(intervals[at]))
    .map((tone) => tone.degree)
    .join(' ');
};

const CASES = ['typed', 'regional'].flatMap((kind) => readTable(`cases/${kind}-names.tsv`));

test.each(CASES)('%j is %s', (typed, notes, bass) => {
  const result = parseChord(typed);
  expect(result.ok ? result.chord.tones.map((tone) => tone.note).join(' ') : 'error').toBe(notes);
  expect(result.chord?.bassTone?.note ?? '').toBe(bass);
});

test.each([
  ['C', '1 3 5', '1 3'],
  ['C5', '1 5', '1 5'],
  ['C(no3)', '1 5', '1 5'],
  ['C-5', '1 3 b5', '1 3 b5'],
  ['C+7', '1 3 #5 b7', '1 3 #5 b7'],
  ['C7+', '1 3 #5 b7', '1 3 #5 b7'],
  ['C^', '1 3 5 7', '1 3 7'],
  ['Cmadd9', '1 b3 5 9', '1 b3 9'],
  ['CMadd9', '1 3 5 9', '1 3 9'],
  ['C(9)', '1 3 5 9', '1 3 9'],
  ['C2', '1 3 5 9', '1 9'],
  ['C9', '1 3 5 b7 9', '3 b7 9'],
  ['C11', '1 3 5 b7 9 11', 'b7 11'],
  ['Cm11', '1 b3 5 b7 9 11', 'b3 b7 11'],
  ['C13', '1 3 5 b7 9 11 13', '3 b7 13'],
  ['C13(b9,#11)', '1 3 5 b7 b9 #11 13', '3 b7 b9 #11 13'],
  ['C13sus', '1 4 5 b7 9 13', '4 b7 13'],
  ['Csus(2)', '1 2 5', '1 2'],
  ['Csus4-9', '1 4 5 b9', '1 4 b9'],
  ['Csus7', '1 4 5 b7', '1 4 b7'],
  ['C7add3sus', '1 3 4 5 b7', '1 3 4 b7'],
  ['Cm/maj7', '1 b3 5 7', '1 b3 7'],
  ['Cm7/b5', '1 b3 b5 b7', '1 b3 b5 b7'],
  ['Cminomit5', '1 b3', '1 b3'],
  ['C7(no3,5)', '1 b7', '1 b7'],
  ['C7/9+', '1 3 5 b7 #9', '3 b7 #9'],
  ['C7(aug9)', '1 3 5 b7 #9', '3 b7 #9'],
  ['C7/5-', '1 3 b5 b7', '1 3 b5 b7'],
  ['C7(5+9-)', '1 3 #5 b7 b9', '3 #5 b7 b9'],
  ['C7(9+11)', '1 3 5 b7 9 #11', '3 b7 9 #11'],
  ['C7(9b,13b)', '1 3 5 b7 b9 b13', '3 b7 b9 b13'],
  ['C7(b9)+', '1 3 #5 b7 b9', '3 #5 b7 b9'],
  ['Cadd11+', '1 3 5 #11', '1 3 #11'],
  ['Cadd-9', '1 3 5 b9', '1 3 b9'],
  ['C(-9)', '1 3 5 b9', '1 3 b9'],
  ['Cm(7+)', '1 b3 5 7', '1 b3 7'],
  ['Cm7M', '1 b3 5 7', '1 b3 7'],
  ['C(4)', '1 4 5', '1 4'],
  ['C7/4', '1 4 5 b7', '1 4 b7'],
  ['Cadd4', '1 3 4 5', '1 3 4'],
  ['Csus#4', '1 #4 5', '1 #4'],
  ['C7sus(b2)', '1 b2 5 b7', '1 b2 b7'],
  ['C7alt', '1 3 b5 #5 b7 b9 #9', '1 3 b7'],
])('%s has %s and needs %s', (name, all, required) => {
  expect(degrees(name)).toBe(all);
  expect(requiredDegrees(name)).toBe(required);
});

test('an alt chord needs one alteration, unless it names its own', () => {
  expect(chord('C7alt').anyOf).toEqual([6, 8, 1, 3]);
  expect(chord('C7#9alt').anyOf).toEqual([]);
});

test.each([
  ['Ｆ＃ｍ７', 'F#m7'],
  ['\ufeffB♭\ufe0f\u00a0m7\u200b\r\n', 'Bbm7'],
  ['B ♭ 7', 'Bb7'],
  ['EBMIN7', 'Ebmin7'],
  ['B-flat', 'Bb'],
  ['C sharp minor 7 flat 5 / B flat', 'C#minor7b5/Bb'],
  ['[Am]', 'Am'],
  ['c7 b9', 'C7b9'],
  ['C7[♯9]', 'C7(#9)'],
  ['C˚⁷', 'C°7'],
  ['\u0421m/\u0415b', 'Cm/Eb'],
  ['c△7', 'CΔ7'],
  ['A—7 / g', 'A-7/G'],
  ['C  m a j 7 # 1 1        ', 'Cmaj7#11'],
])('%j reads as %s', (typed, clean) => {
  expect(chord(typed)).toEqual(chord(clean));
});

test.each([
  ['Xm7', "Unknown root 'X'"],
  ['flat', "Unknown root '♭'"],
  ['Hm7', 'as in Bm7. For a German B type Bb'],
  ['G/H', 'as in G/B'],
  ['E9+', 'E9#5 or E7#9'],
  ['Cm7+/G', 'Cm7#5/G or Cm(maj7)/G'],
  ['Cm+7', 'Cm7#5 or Cm(maj7)'],
  ['do', 'C or Ddim'],
  ['Am7sus4', 'A7sus4 or Am7add11'],
  ['[Am', "Unknown root '['"],
  ['C7[b9', "'[' is not closed"],
  ['Cmj9x', "Unknown quality 'mj9x'"],
  ['C/X', "Unknown bass note 'X'"],
  ['C/9', "Unknown bass note '9'"],
  ['C/E/G', 'only one bass note'],
  ['C bass', "Unknown quality 'bass'"],
  ['C7b9)', "')' has no opening bracket"],
  ['Em A7', "'Em' and 'A7' are two chords"],
  ['g bm', 'two chords'],
  ['A5 B5', 'two chords'],
  ['C G Am F', 'one chord at a time'],
  ['Cmm7', "Unexpected 'm'"],
  ['C7maj7', "'maj7' contradicts"],
  ['Cdimsus4', "'sus4' contradicts"],
  ['C9b9', "'b9' contradicts"],
  ['Cdim#5', "'#5' contradicts"],
  ['C7b9b9', "'b9' is there twice"],
  ['Cadd', "'add' needs a degree"],
  ['Cno7', "Only 3 or 5 can follow 'no'"],
  ['Cno3no5', 'Only the root is left'],
  ['C7(b5,#5,b9,#9,b13)', 'at most 16 characters'],
])('%s is refused with "%s"', (name, message) => {
  expect(parseChord(name).error).toContain(message);
});

test('the limit is checked before anything else', () => {
  expect(parseChord('H'.repeat(1e6)).error).toContain('at most 16 characters');
});

const PIECES = [
  ...'ACGbBMmo#♭°ø^+-/(),. 2345679',
  'maj',
  'sus',
  'add',
  'no',
  'alt',
  'dim',
  '11',
  '13',
];
const nameLike = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 5 })
  .map((pieces) => `C${pieces.join('')}`);

test('no text makes it throw, and what it reads prints as a name for the same chord', () => {
  const check = (text) => {
    const result = parseChord(text);
    if (result.ok) expect(parseChord(result.chord.display)).toEqual(result);
    else expect(result.error).toMatch(/\w/);
  };
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary' }), nameLike, nameLike), check), {
    numRuns: 20000,
  });
});

test('the word "chord" after a name is passed over', () => {
  expect(chord('A minor Chord ').intervals).toEqual(chord('Am').intervals);
});
