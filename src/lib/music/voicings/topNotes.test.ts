import { STANDARD } from '../../../../scripts/accuracy/cases';
import {
  bestVoicings,
  chordWithNote,
  findVoicings,
  fitsStyle,
  hasNote,
  optimizeVoicings,
  parseChord,
  pitchNameIn,
  plainNoteName,
  soundingPitches,
  soundsChord,
  STYLES,
  topOf,
} from '..';
import { queryOf } from './query';
import { searchAll } from './search';

const chordOf = (name) => parseChord(name).chord;
const C4_TO_G5 = Array.from({ length: 20 }, (_, at) => 60 + at);
const topsOf = (voicings) => voicings.map((voicing) => topOf(voicing, STANDARD));

test('every tone of a seventh chord from C4 to G5 has a shape with it on top, which the plain list lacks', () => {
  let [wanted, found, listed] = [0, 0, 0];
  for (const quality of ['7', 'maj7', 'm7', 'm7b5', 'dim7'])
    for (let root = 0; root < 12; root++) {
      const chord = chordOf(plainNoteName(root) + quality);
      const plain = topsOf(findVoicings(chord, STANDARD));
      for (const top of C4_TO_G5.filter((pitch) => hasNote(chord, pitch))) {
        const [best] = bestVoicings(1, chord, STANDARD, { top });
        wanted++;
        listed += Number(plain.includes(top));
        found += Number(
          !!best &&
            topOf(best, STANDARD) === top &&
            soundsChord(soundingPitches(best.frets, STANDARD), chord),
        );
      }
    }
  expect({ wanted, found }).toEqual({ wanted: 400, found: 400 });
  expect(listed / wanted).toBeCloseTo(0.93, 1);
});

test.each([60, 64, 67, 70, 76])('the search for C7 under %i finds each such shape once', (top) => {
  const all = (asked, passes) =>
    searchAll(5000, chordOf('C7'), STANDARD, queryOf(asked), passes).map(({ frets }) => frets);
  expect(all({ top })).toEqual(all({}, (voicing) => topOf(voicing, STANDARD) === top));
});

test.each([
  ['D7', 71, 'D13'],
  ['D7', 64, 'D9'],
  ['D7', 63, 'D7b9'],
  ['D7', 61, undefined],
  ['C', 62, 'Cadd9'],
  ['Cdim', 69, 'Cdim7'],
  ['Cadd9', 71, 'Cmaj9'],
  ['Cm', 61, undefined],
  ['C', 71, 'Cmaj7'],
  ['Am7', 62, 'Am11'],
  ['C/E', 69, 'C6/E'],
  ['Dsus4', 60, 'D7sus4'],
])('%s with %i is %s', (name, pitch, richer) => {
  expect(chordWithNote(chordOf(name), pitch)?.display).toBe(richer);
});

test.each([
  ['Caug', 65],
  ['Caug', 66],
  ['Cdim', 62],
  ['Cdim', 65],
  ['C6', 66],
])('%s with pitch %i has no name that charts use', (name, pitch) => {
  expect(chordWithNote(chordOf(name), pitch)).toBeNull();
});

test('a pitch is spelled for its chord', () => {
  const names = [
    ['E', 68],
    ['Fm', 68],
    ['Abm', 71],
  ].map(([name, pitch]) => pitchNameIn(chordOf(name), pitch));
  expect(names).toEqual(['G#4', 'Ab4', 'B4']);
});

test('a chord that is beyond First anyway keeps its top note', () => {
  const chord = chordOf('Eb13');
  const voiced = (top) => optimizeVoicings([{ chord, top }], STANDARD, {}, 'first');
  expect(fitsStyle('first', voiced()[0], chord, STANDARD)).toBe(false);
  expect(topsOf([...voiced(72), ...voiced(75)])).toEqual([72, 75]);
});

test.each(STYLES)('%s keeps a top line, unless it is beyond a beginner', (style) => {
  const steps = [
    ['C', 67],
    ['Am', 64],
    ['C', 79],
    ['G', 67],
  ].map(([name, top]) => ({ chord: chordOf(name), top }));
  const voicings = optimizeVoicings(steps, STANDARD, {}, style);
  const isBeginner = ['first', 'easy'].includes(style);
  expect(topsOf(voicings)).toEqual([67, 64, isBeginner ? expect.any(Number) : 79, 67]);
  if (isBeginner) expect(fitsStyle(style, voicings[2], steps[2].chord, STANDARD)).toBe(true);
});
