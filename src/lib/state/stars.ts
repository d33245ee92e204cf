import { filtersFor, handOf, starId } from '../model/hand';
import type { ShownChord } from '../model/progression/shownChord';
import { chordOf } from '../model/progression/steps';
import type { Star } from '../model/schema';
import { DEFAULT_FILTERS, fitsFilters, transposeNames } from '../music';
import { edit, useData } from './data';
import { showToast } from './toast';

/** A shape under the name that it has with no capo. */
export type Starrable = Omit<Star, 'id'>;

const idOf = ({ chordName, voicing, pitches }: Starrable): string =>
  starId(chordName, voicing.frets, pitches);

export function useIsStarred(shape: Starrable | null): boolean {
  const id = shape && idOf(shape);
  return useData(({ stars }) => stars.some((starred) => starred.id === id));
}

/** A shape's star, and its place among the stars. */
export function findStar(shape: Starrable): { star: Star; slot: number } | null {
  const { stars } = useData.getState();
  const wanted = idOf(shape);
  const slot = stars.findIndex(({ id }) => id === wanted);
  return slot < 0 ? null : { star: stars[slot], slot };
}

/**
 * Stars a shape, or gives its star these fingers. A chord's last star is the one that leads, so
 * pass a star's old `slot` to leave the order as it was.
 */
export function addStar(shape: Starrable, slot = Infinity): void {
  const { chordName, pitches, voicing } = shape;
  const added = { id: idOf(shape), chordName, pitches, voicing };
  void edit(({ stars }) => ({
    stars: stars.filter(({ id }) => id !== added.id).toSpliced(slot, 0, added),
  }));
}

export function removeStar(shape: Starrable): void {
  const gone = idOf(shape);
  void edit(({ stars }) => ({ stars: stars.filter(({ id }) => id !== gone) }));
}

/** Stars a shape, and says whether it will be the chord's first. */
export function star(shape: Starrable, capo: number): void {
  const { chordName, voicing, pitches } = shape;
  addStar(shape);
  const limits = filtersFor({ pitches, capo }, handOf(useData.getState()));
  const chord = chordOf(chordName);
  showToast(
    chord && fitsFilters(voicing, chord, pitches, { ...DEFAULT_FILTERS, ...limits })
      ? 'In My shapes: it now leads for this chord'
      : 'In My shapes. It does not lead, as it is beyond your neck length or stretch',
  );
}

/** Removes a shape's star, and offers Undo. */
export function unstar(shape: Starrable): void {
  const found = findStar(shape);
  if (!found) return;
  removeStar(shape);
  showToast('Taken out of My shapes', {
    label: `Undo unstarring ${shape.chordName}`,
    act: () => addStar(found.star, found.slot),
  });
}

export function starrableOf({
  name,
  voicing,
  pitches,
  capo,
}: Pick<ShownChord, 'name' | 'voicing' | 'pitches' | 'capo'>): Starrable {
  return { chordName: capo === 0 ? name : transposeNames([name], -capo)[0], voicing, pitches };
}
