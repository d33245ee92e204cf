import { starId } from '../model/hand';
import type { ShownChord } from '../model/progression/shownChord';
import type { Star } from '../model/schema';
import { transposeNames } from '../music';
import { edit, useData } from './data';

/** A shape under the name that it has with no capo. */
export type Starrable = Omit<Star, 'id'>;

const idOf = ({ chordName, voicing, pitches }: Starrable): string =>
  starId(chordName, voicing.frets, pitches);

export function useIsStarred(shape: Starrable | null): boolean {
  const id = shape && idOf(shape);
  return useData(({ stars }) => stars.some((star) => star.id === id));
}

/**
 * Stars a shape, or gives its star these fingers. The latest star of a chord is the one that leads,
 * so Undo gives the `slot` that it had.
 */
export function addStar(shape: Starrable, slot = Infinity): void {
  const { chordName, pitches, voicing } = shape;
  const star = { id: idOf(shape), chordName, pitches, voicing };
  void edit(({ stars }) => ({
    stars: stars.filter(({ id }) => id !== star.id).toSpliced(slot, 0, star),
  }));
}

export function removeStar(shape: Starrable): void {
  const gone = idOf(shape);
  void edit(({ stars }) => ({ stars: stars.filter(({ id }) => id !== gone) }));
}

export function starrableOf({ name, voicing, pitches, capo }: ShownChord): Starrable {
  return { chordName: capo === 0 ? name : transposeNames([name], -capo)[0], voicing, pitches };
}
