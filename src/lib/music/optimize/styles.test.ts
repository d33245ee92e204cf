import { chord, shape, STANDARD } from '../../../../scripts/accuracy/cases';
import { chordsOf, handoutOf } from '../../../../scripts/accuracy/handout';
import { optimizeVoicings, voicingOf } from '..';
import { spanOf } from '../shapes';

test.each(['C7 F7 C7 A7 Dm7 G7', 'Fmaj7 Em7b5 A7 Dm7 Bbmaj7 Eb7#11'])(
  'Jazz plays %s without a stretch',
  (line) => {
    const steps = line.split(' ').map((name) => ({ chord: chord(name) }));
    const spans = optimizeVoicings(steps, STANDARD, {}, 'jazz').map(({ frets }) => spanOf(frets));
    expect(Math.max(...spans)).toBeLessThanOrEqual(2);
  },
);

const PROGRESSIONS = ['Eb Bb Cm Ab', 'D G A Bm', 'E B C#m A', 'Db Gb Ab Bbm'];
const shapesOf = (line, style) =>
  optimizeVoicings(
    line.split(' ').map((name) => ({ chord: chord(name) })),
    STANDARD,
    {},
    style,
  );

test.each(PROGRESSIONS)('Barre plays %s with the bass under the first finger', (line) => {
  for (const { fingers } of shapesOf(line, 'barre')) expect(fingers.find(Boolean)).toBe(1);
});

test.each(PROGRESSIONS)('Jazz plays %s with no muted string but the one after the bass', (line) => {
  for (const { frets } of shapesOf(line, 'jazz'))
    expect(frets.map((fret) => (fret === null ? 'x' : 'o')).join('')).toMatch(/^x?ox?o+x*$/);
});

const handout = (line, style, pitches = STANDARD) => handoutOf(chordsOf(line), style, pitches);

test.each(['barre', 'jazz'])('%s does not reach three frets back for the bass', (style) => {
  for (const { voicing, low } of handout('G C Am7 Dadd9 Cadd9', style))
    expect(voicing.frets[low]! - voicing.baseFret).toBeLessThan(3);
});

test.each(['barre', 'jazz'])('%s does not huddle a chord on the four lowest strings', (style) => {
  for (const { top } of handout('Fm7 Fm7b5 Bb7b9 Gm7', style)) expect(top).toBeGreaterThan(3);
});

test('Barre in Drop D does not stretch three frets from a six-string barre', () => {
  for (const { voicing } of handout('Cm Gm Fm', 'barre', [38, ...STANDARD.slice(1)]))
    expect(spanOf(voicing.frets)).toBeLessThanOrEqual(2);
});

test('Closest keeps an added 9th out of the bass, where Cadd9 would be C/D', () => {
  for (const { notes, chord } of handout('G D Cadd9 F Dadd9', 'closest'))
    expect(notes[0] % 12).not.toBe((chord.root + 2) % 12);
});

test('Closest barres the small seventh shape', () => {
  const steps = [{ chord: chord('F7'), pinned: voicingOf(shape('xx1211')) }];
  expect(optimizeVoicings(steps, STANDARD, {}, 'closest')[0]!.fingers.join('')).toBe('1211');
});

test('under a top note, Jazz keeps to four strings where the root cannot be the bass', () => {
  const dropA = [33, ...STANDARD];
  const steps = [
    { chord: chord('Fm9'), top: 72 },
    { chord: chord('Db9'), top: 68 },
  ];
  const voices = optimizeVoicings(steps, dropA, {}, 'jazz').map(
    ({ frets }) => frets.filter((fret) => fret !== null).length,
  );
  expect(voices).toEqual([4, 4]);
});
