import fc from 'fast-check';
import { chord, readTable, ROOTS, STANDARD } from '../../../../scripts/accuracy/cases';
import { chordKey, findKey, keyName, pitchClass, suggestCapos, transposeNames } from '..';

const chords = (names) => names.split(' ').map(chord);

test.each([
  ...readTable('cases/transpose.tsv'),
  ['F A# C', '2', 'G C D'],
  ['Co E9+', '2', 'Ddim E9+'],
  ['C C#dim Dm Ab', '2', 'D D#dim Em Bb'],
])('%s moved by %s is %s', (names, semitones, result) => {
  expect(transposeNames(names.split(' '), Number(semitones)).join(' ')).toBe(result);
});

test('a transposed name parses to the same chord, moved', () => {
  const anyName = fc
    .tuple(
      fc.constantFrom(...ROOTS, 'C#', 'A#', 'Cb'),
      fc.constantFrom(
        '',
        'm',
        '5',
        'o',
        'o7',
        '(b5)',
        '-7',
        '7M',
        '6/9',
        '7(9+)',
        '4',
        '(#11)',
        '7alt',
        '9',
      ),
      fc.constantFrom('', '', '/E', '/Bb', '/F#'),
    )
    .map((parts) =>
      parts
        .join('')
        .replace(/^Do(?!7)/, 'Ddim')
        .replace(/^(.[#b])\((b5|#11)\)/, '$1$2'),
    );
  const check = (names, semitones) => {
    transposeNames(names, semitones).forEach((name, at) => {
      const before = chord(names[at]);
      const bass = before.bass === null ? null : pitchClass(before.bass + semitones);
      expect(chordKey(chord(name))).toBe(
        chordKey({ ...before, root: pitchClass(before.root + semitones), bass }),
      );
    });
  };
  fc.assert(fc.property(fc.array(anyName), fc.integer({ min: -14, max: 14 }), check), {
    numRuns: 1000,
  });
});

test('two spellings of a chord compare equal, and two chords do not', () => {
  expect(new Set(chords('A#-7 Bbm7 bbmin7').map(chordKey)).size).toBe(1);
  expect(new Set(chords('Am7 C6 Am7/G C11 C9add11').map(chordKey)).size).toBe(5);
});

test.each([
  ['Eb Bb Cm Ab', 'Eb'],
  ['Dm7 G7 Cmaj7', 'C'],
  ['F#m Bm C#7', 'F#m'],
  ['A7 D7 A7 E7', 'A'],
])('%s is in %s', (names, key) => {
  expect(keyName(findKey(chords(names)))).toBe(key);
});

test('a capo is suggested only where it gives open shapes', () => {
  expect(suggestCapos(chords('Eb Bb Cm Ab'), STANDARD).slice(0, 3)).toContain(3);
  expect(suggestCapos(chords('G D Em C'), STANDARD)[0]).toBe(0);
  expect(suggestCapos(chords('Ab Eb Fm Db'), STANDARD)[0]).toBe(1);
});

test.each([
  ['Ebmaj7 Gm7 Gbdim7 Fm7 Bb7 Ebmaj7', -3, 'Cmaj7 Em7 Ebdim7 Dm7 G7 Cmaj7'],
  ['Ebmaj7 Fm7 F#dim7 Gm7 Bb7 Ebmaj7', -3, 'Cmaj7 Dm7 D#dim7 Em7 G7 Cmaj7'],
  ['Cm Fm Ebm9 Ab13 Dbmaj9 G7 Cm', 3, 'Ebm Abm F#m9 B13 Emaj9 Bb7 Ebm'],
])('a chord from outside the key is spelled for where it leads: %s', (names, by, wanted) => {
  expect(transposeNames(names.split(' '), by).join(' ')).toBe(wanted);
});
