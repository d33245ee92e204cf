import { chord, readTable, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import { bestVoicings, fitsStyle, formatShape, optimizeVoicings, voicingOf } from '..';

const shapesOf = (names, pitches, style) =>
  optimizeVoicings(
    names.split(' ').map((name) => ({ chord: chord(name) })),
    pitches,
    {},
    style,
  ).map(({ frets }) => formatShape(frets));

test.each(readTable('cases/handouts.tsv'))(
  'in %s, %s hands out %s',
  (tuning, style, names, shapes) => {
    const found = shapesOf(names, tuning.split(' ').map(Number), style);
    shapes.split(' ').forEach((wanted, at) => {
      if (wanted !== '*') expect(wanted.split(',')).toContain(found[at]);
    });
  },
);

test.each([
  ['Fmaj7', 'xx3210'],
  ['Dadd9', 'x54230'],
  ['Eb/G', 'xx5343'],
  ['Dm/F', 'xx3231'],
  ['A2', 'x02200'],
  ['Csus4', 'x33011'],
])('%s opens on %s', (name, frets) => {
  expect(formatShape(bestVoicings(1, chord(name), STANDARD)[0].frets)).toBe(frets);
});

test('Easy plays on the top strings where the low ones would be muddy or awkward', () => {
  expect(shapesOf('B13 Gm F#m', STANDARD, 'easy')).toEqual(['xxx244', 'xx0333', 'xxx222']);
});

test.each([
  ['first', 'G', 'xxx003', true],
  ['first', 'G', '320003', false],
  ['easy', 'F#m', 'xxx222', true],
  ['easy', 'C7', '012010', false],
  ['easy', 'F', '133211', false],
])('whether %s keeps its promise with %s as %s', (style, name, frets, fits) => {
  expect(fitsStyle(style, voicingOf(shape(frets)), chord(name), STANDARD)).toBe(fits);
});
