import type { Progression } from '../../lib/model/schema';
import { differentShapes, shapeKey } from '../../lib/model/song/shapes';
import { allChords, numberShapes, shapeOf, stepsOf, type Chord } from '../../lib/music';

export type MarkOf = (chord: Chord) => string;

/** The mark of each shape that needs one, by `shapeKey`. A chord's most used shape has none, and the next is [2]. */
export function shapeMarks(song: Progression): Map<string, string> {
  if (!allChords(song).some(({ shape }) => shape)) return new Map();
  const steps = stepsOf(song);
  const uses = new Map<string, number>();
  for (const key of steps.map(shapeKey)) uses.set(key, (uses.get(key) ?? 0) + 1);
  const byUse = differentShapes(steps).sort(
    (a, b) => uses.get(shapeKey(b))! - uses.get(shapeKey(a))!,
  );
  const numbers = numberShapes(byUse, (step) => [step.chordName, shapeKey(step)]);
  // In brackets, or it would read as part of the chord's name.
  return new Map(
    byUse.flatMap((step, at) => (numbers[at] > 1 ? [[shapeKey(step), `[${numbers[at]}]`]] : [])),
  );
}

/** Each chord's mark. A song with no marks gets nothing, so that its layout can be remembered. */
export function markerOf(song: Progression, marks: Map<string, string>): MarkOf | undefined {
  if (marks.size === 0) return undefined;
  // Each layout that is tried asks for every chord's mark.
  const known = new Map<Chord, string>();
  return (chord) => {
    if (!known.has(chord)) {
      const voicing = shapeOf(chord, song)?.voicing ?? null;
      known.set(chord, marks.get(shapeKey({ chordName: chord.name, voicing })) ?? '');
    }
    return known.get(chord)!;
  };
}
