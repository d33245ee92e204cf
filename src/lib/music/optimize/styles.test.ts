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
