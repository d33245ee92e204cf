import { chord, STANDARD } from '../../../../scripts/accuracy/cases';
import { optimizeVoicings } from '..';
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
