import { acceptedFingerings } from './optimize/acceptedFingerings';
import fc from 'fast-check';
import { chord, readTable, shape, STANDARD } from '../../../scripts/accuracy/cases';
import {
  bassOf,
  bestVoicings,
  BUILT_IN_TUNINGS,
  describeTransition,
  findVoicings,
  fingeringRemark,
  fingerName,
  fingerShape,
  formatShape,
  optimizeVoicings,
  soundingPitches,
  soundsChord,
  STYLES,
  suggestCapos,
  THUMB,
  voicingOf,
  withFingers,
} from '.';
import { hasNotesOf } from './voicings/families';

const shapesOf = (voicings) => voicings.map(({ frets }) => formatShape(frets)).join(' ');
const fingersOf = ({ fingers }) =>
  fingers.map((finger) => (finger === null ? 'x' : fingerName(finger))).join('');
const fingered = (frets, fingers) => withFingers(shape(frets), shape(fingers));
const star = (name, frets, fingers) => ({
  chord: chord(name),
  voicing: fingers ? fingered(frets, fingers) : voicingOf(shape(frets)),
});
const stepsOf = (names, pins = {}) =>
  names.split(' ').map((name, at) => ({ chord: chord(name), ...pins[at] }));
const solve = (names, filters, style, pins) =>
  optimizeVoicings(stepsOf(names, pins), STANDARD, filters, style);

test.each(readTable('cases/thumb.tsv'))(
  'with the thumb allowed, %s is fingered %s',
  (frets, fingers) => {
    expect(fingersOf(fingerShape(shape(frets), { thumb: true }))).toBe(fingers);
    expect(fingerShape(shape(frets)).fingers).not.toContain(THUMB);
  },
);

test('with the thumb, G to D/F# holds finger 3', () => {
  const pins = {
    0: { pinned: voicingOf(shape('320033')) },
    1: { pinned: voicingOf(shape('200232')) },
  };
  expect(describeTransition(...solve('G D/F#', { thumb: true }, 'familiar', pins)).held).toContain(
    3,
  );
});

test('a starred shape leads its chord, with its fingers, in lookups, Familiar and Easy', () => {
  const mine = [star('G', '320033'), star('A', 'x02220', 'x02130')];
  expect(shapesOf(findVoicings(chord('G'), STANDARD, { mine }).slice(0, 2))).toBe('320033 320003');
  for (const style of ['familiar', 'easy']) {
    const song = solve('G A Em', { mine }, style);
    expect([shapesOf(song), fingersOf(song[1])]).toEqual(['320033 x02220 022000', 'x02130']);
  }
});

test('a movable star replaces the usual shape on its string, but no open one', () => {
  const mine = [star('Bb', 'x1333x')];
  const firsts = ['B', 'C', 'F', 'Bm'].flatMap((name) =>
    bestVoicings(1, chord(name), STANDARD, { mine }),
  );
  expect(shapesOf(firsts)).toBe('x2444x x32010 133211 x24432');
});

test('starred barres make a capo needless', () => {
  const song = ['Bb', 'Eb', 'F', 'Gm'].map(chord);
  const mine = [
    star('Bb', 'x13331'),
    star('Eb', 'x68886'),
    star('F', '133211'),
    star('Gm', '355333'),
  ];
  const rank = (stars) => suggestCapos(song, STANDARD, stars).indexOf(0);
  expect(rank(mine)).toBeLessThan(rank([]));
});

test('own fingers stay, on the pin and on the steps that follow it, unless it is only there', () => {
  const own = { pinned: fingered('x02220', 'x04320'), ownFingers: true };
  expect(solve('A D A', {}, 'familiar', { 0: own }).map(fingersOf)[2]).toBe('x04320');
  const [first, , last] = solve('A D A', {}, 'familiar', { 0: { ...own, onlyHere: true } }).map(
    fingersOf,
  );
  expect([first, last === first]).toEqual(['x04320', false]);
});

test.each([
  ['F C', { 0: 'xx3211' }, 'xx3211'],
  ['Am7 G', { 0: 'x02010' }, 'x02010'],
  ['D Bm', { 0: 'x5777x', 1: '799777' }, fingersOf(fingerShape(shape('x5777x')))],
  ['D D/F#', { 0: 'xx0232', 1: '200232' }, 'xx0132'],
])('%s keeps to the fingers that books teach', (names, frets, fingers) => {
  const pins = Object.fromEntries(
    Object.entries(frets).map(([at, pin]) => [at, { pinned: voicingOf(shape(pin)) }]),
  );
  expect(fingersOf(solve(names, {}, 'familiar', pins)[0])).toBe(fingers);
});

test.each([
  ['x02220', 'x02130', null],
  ['x32010', 'x12030', 'Fingers 1 and 2 cross'],
  ['320003', '210002', 'Finger 2 is in two places at once'],
])('%s fingered %s gets the remark %s', (frets, fingers, remark) => {
  expect(fingeringRemark(fingered(frets, fingers))).toBe(remark);
});

test('whatever is starred, each voicing sounds its chord and keeps to the limits and filters', () => {
  const names = ['G', 'Bb', 'B', 'Am', 'F#m', 'D7', 'Eb7', 'D/F#', 'E5', 'A5'];
  const anyStar = fc.tuple(
    fc.constantFrom(...names),
    fc.nat(40),
    fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 7, maxLength: 7 }),
    fc.boolean(),
  );
  const anyFilters = fc.record({
    minFret: fc.constantFrom(0, 0, 3),
    maxFret: fc.integer({ min: 5, max: 15 }),
    maxStretch: fc.integer({ min: 3, max: 5 }),
    rootInBass: fc.boolean(),
    family: fc.constantFrom(null, null, 'easy', 'movable', 'open'),
    thumb: fc.boolean(),
  });
  let led = 0;
  const check = ({ pitches: open }, capo, stars, asked, style) => {
    const pitches = open.map((pitch) => pitch + capo);
    const mine = stars.map(([name, page, fingers, isOfOther]) => {
      const list = findVoicings(chord(isOfOther ? 'C#m7' : name), pitches, {
        maxFret: 24,
        maxStretch: 6,
      });
      const { frets } = list[page % list.length];
      return {
        chord: chord(name),
        voicing: withFingers(
          frets,
          frets.map((fret, string) => fret && fingers[string]),
        ),
      };
    });
    const filters = { ...asked, mine };
    const song = optimizeVoicings(stepsOf(names.join(' ')), pitches, filters, style);
    names.map(chord).forEach((spec, at) => {
      const listed = findVoicings(spec, pitches, filters);
      led += Number(mine.some(({ voicing }) => voicing === listed[0]));
      for (const voicing of [...listed.slice(0, 5), song[at] ?? []].flat()) {
        const notes = soundingPitches(voicing.frets, pitches);
        const fretted = voicing.frets.filter(Boolean);
        expect([
          soundsChord(notes, spec),
          voicing.frets.every(
            (fret) => fret === null || (fret >= asked.minFret && fret <= asked.maxFret),
          ),
          Math.max(...fretted) - Math.min(...fretted) <= asked.maxStretch,
          !asked.rootInBass || Math.min(...notes) % 12 === bassOf(spec),
          // Another finger may then take an Easy shape, but its notes are the family's.
          !asked.family || hasNotesOf(asked.family, voicing.frets, spec, pitches),
        ]).not.toContain(false);
      }
    });
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...BUILT_IN_TUNINGS),
      fc.nat(7),
      fc.array(anyStar, { maxLength: 8 }),
      anyFilters,
      fc.constantFrom(...STYLES),
      check,
    ),
    { numRuns: 80 },
  );
  expect(led).toBeGreaterThan(3);
});

test.each([
  ['x32010', '321'],
  ['320003', '213 324'],
  ['x02220', '123 213 234'],
  ['x5777x', '1333 1234'],
  ['xx3211', '3211'],
  ['x02010', '21'],
])('%s is only ever fingered as books teach it: %s', (frets, taught) => {
  const accepted = acceptedFingerings(shape(frets), false);
  expect(accepted.map(({ fingers }) => fingers.filter(Boolean).join('')).join(' ')).toBe(taught);
});
