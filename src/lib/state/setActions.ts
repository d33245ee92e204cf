import { newId } from '../model/ids';
import type { SetEntry, SongSet } from '../model/schema';
import { MAX_SET_SONGS } from '../model/sets';
import { edit, useData } from './data';
import { showToast } from './toast';

function changeSet(id: string, change: (set: SongSet) => Partial<SongSet>): void {
  void edit(({ sets }) => ({
    sets: sets.map((set) => (set.id === id ? { ...set, ...change(set) } : set)),
  }));
}

/** Returns its id. */
export function createSet(name: string): string {
  const set = { id: newId(), name, entries: [] };
  void edit(({ sets }) => ({ sets: [...sets, set] }));
  return set.id;
}

export const renameSet = (id: string, name: string): void => changeSet(id, () => ({ name }));

export function addToSet(id: string, entry: SetEntry, slot = Infinity): void {
  const isFull =
    useData.getState().sets.find((set) => set.id === id)!.entries.length >= MAX_SET_SONGS;
  if (isFull) showToast(`A set can have at most ${MAX_SET_SONGS} songs`);
  else changeSet(id, ({ entries }) => ({ entries: entries.toSpliced(slot, 0, entry) }));
}

export const changeEntry = (id: string, slot: number, fields: Partial<SetEntry>): void =>
  changeSet(id, ({ entries }) => ({
    entries: entries.toSpliced(slot, 1, { ...entries[slot], ...fields }),
  }));

export const removeFromSet = (id: string, slot: number): void =>
  changeSet(id, ({ entries }) => ({ entries: entries.toSpliced(slot, 1) }));

export const moveInSet = (id: string, from: number, to: number): void =>
  changeSet(id, ({ entries }) => ({
    entries: entries.toSpliced(from, 1).toSpliced(to, 0, entries[from]),
  }));

export function deleteSet(id: string): void {
  void edit(({ sets }) => ({ sets: sets.filter((set) => set.id !== id) }));
}
