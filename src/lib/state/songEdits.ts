import { create } from 'zustand';
import { listingOf } from '../model/listings';
import type { Edit } from '../model/progression/stepEdits';
import type { Progression } from '../model/schema';
import { MAX_STEPS } from '../music';
import { edit, useData } from './data';

const MAX_UNDOS = 200;
/** Edits of one kind that come closer together than this are undone as one. */
const RUN_MS = 1500;

type History = { undo: Progression[]; redo: Progression[]; run?: { kind: string; at: number } };

const NO_HISTORY: History = { undo: [], redo: [] };

/** Each progression's earlier and undone values, until the app closes. */
export const useHistory = create<Record<string, History | undefined>>(() => ({}));

/** Makes this the progression's value, in the list too, and saves it. */
export function storeSong(value: Progression): void {
  const song = { ...value, updatedAt: Date.now() };
  void edit(({ listings, opened }) => ({
    listings: [...listings.filter(({ id }) => id !== song.id), listingOf(song)],
    opened: { ...opened, [song.id]: song },
  }));
}

/**
 * Applies an edit to an open progression, or returns why it cannot. `kind` names an edit that comes
 * in runs, as typing does.
 */
export function editSong(id: string, change: Edit, kind?: string): string | null {
  const { opened, settings } = useData.getState();
  const before = opened[id];
  const after = before && change(before, settings);
  if (!before || !after || after === before) return null;
  if (after.steps.length > MAX_STEPS) return `A progression can have at most ${MAX_STEPS} chords`;

  const { undo, run } = useHistory.getState()[id] ?? NO_HISTORY;
  const at = Date.now();
  const continuesRun = run && run.kind === kind && at - run.at < RUN_MS;
  useHistory.setState({
    [id]: {
      undo: continuesRun ? undo : [...undo, before].slice(-MAX_UNDOS),
      redo: [],
      run: kind ? { kind, at } : undefined,
    },
  });
  storeSong(after);
  return null;
}

export function travel(id: string, way: 'undo' | 'redo'): void {
  const { undo, redo } = useHistory.getState()[id] ?? NO_HISTORY;
  const current = useData.getState().opened[id];
  const target = (way === 'undo' ? undo : redo).at(-1);
  if (!current || !target) return;
  useHistory.setState({
    [id]:
      way === 'undo'
        ? { undo: undo.slice(0, -1), redo: [...redo, current] }
        : { undo: [...undo, current], redo: redo.slice(0, -1) },
  });
  storeSong(target);
}
