import { filtersFor, fingeredId, handOf, secondStarId, shapeIdOf, starId } from '../model/hand';
import type { Star } from '../model/schema';
import { chordOf } from '../model/song/chordNames';
import type { ShownChord } from '../model/song/shownChord';
import { DEFAULT_FILTERS, fitsFilters, transposeNames } from '../music';
import { edit, useData } from './data';
import { showToast } from './toast';

/** A shape under the name that it has with no capo. */
export type Starrable = Omit<Star, 'id'>;

const idOf = ({ chordName, voicing, pitches }: Starrable): string =>
  starId(chordName, voicing.frets, pitches);

export function useIsStarred(shape: Starrable | null): boolean {
  const id = shape && idOf(shape);
  return useData(({ stars }) => stars.some((starred) => shapeIdOf(starred) === id));
}

/** A shape's star, and its place among the stars. Of two, it is the one with these fingers, or else the later. */
export function findStar(shape: Starrable): { star: Star; slot: number } | null {
  const { stars } = useData.getState();
  const wanted = { ...shape, id: idOf(shape) };
  const exact = stars.findIndex((starred) => fingeredId(starred) === fingeredId(wanted));
  const slot =
    exact >= 0 ? exact : stars.findLastIndex((starred) => shapeIdOf(starred) === wanted.id);
  return slot < 0 ? null : { star: stars[slot], slot };
}

function placeStar(placed: Star, slot: number): void {
  void edit(({ stars }) => ({
    stars: stars.filter(({ id }) => id !== placed.id).toSpliced(slot, 0, placed),
  }));
}

/**
 * Stars a shape, or gives its star these fingers. A chord's last star is the one that leads, so
 * pass a star's old `slot` to leave the order as it was.
 */
export function addStar(shape: Starrable, slot = Infinity): void {
  const { chordName, pitches, voicing } = shape;
  const fresh = { id: idOf(shape), chordName, pitches, voicing };
  // An old star of A2 has the id that Aadd9 gets now.
  const isTaken = useData.getState().stars.some(({ id }) => id === fresh.id);
  const id = findStar(shape)?.star.id ?? (isTaken ? secondStarId(fresh) : fresh.id);
  placeStar({ ...fresh, id }, slot);
}

export function removeStar(shape: Starrable): void {
  const gone = findStar(shape)?.star.id;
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
      ? 'In My shapes: it now comes first for this chord'
      : 'In My shapes. It does not come first, as it is beyond your neck length or stretch',
  );
}

/** Removes a shape's star, and offers Undo. */
export function unstar(shape: Starrable): void {
  const found = findStar(shape);
  if (!found) return;
  removeStar(shape);
  showToast('Taken out of My shapes', {
    label: `Undo unstarring ${shape.chordName}`,
    act: () => placeStar(found.star, found.slot),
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
