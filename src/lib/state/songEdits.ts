import { create } from 'zustand';
import { handOf } from '../model/hand';
import { listingOf } from '../model/listings';
import type { Edit } from '../model/progression/edit';
import type { Progression } from '../model/schema';
import { MAX_STEPS, MAX_TEXT_LENGTH } from '../music';
import { edit, useData } from './data';
import { hideToast } from './toast';

const MAX_UNDOS = 200;
/** Edits of one kind that come closer together than this are undone as one. */
const RUN_MS = 1500;

type History = { undo: Progression[]; redo: Progression[]; run?: { kind: string; at: number } };

const NO_HISTORY: History = { undo: [], redo: [] };

/** Each progression's earlier and undone values, until the app closes. */
export const useHistory = create<Record<string, History | undefined>>(() => ({}));

/** Makes this the progression's value, in the list too, and saves it. */
export function storeSong(value: Progression): void {
  // What was said of the song as it was may no longer be true.
  hideToast();
  const song = { ...value, updatedAt: Date.now() };
  void edit(({ listings, opened }) => ({
    listings: [...listings.filter(({ id }) => id !== song.id), listingOf(song)],
    opened: { ...opened, [song.id]: song },
  }));
}

/** The song after an edit, and why it is unchanged if the edit was refused. */
export type Outcome = { song?: Progression; refusal?: string };

/** Applies an edit to an open progression. `kind` names an edit that comes in runs, as typing does. */
export function editSong(id: string, change: Edit, kind?: string): Outcome {
  const data = useData.getState();
  const before = data.opened[id];
  const after = before && change(before, handOf(data));
  if (!before || !after || after === before) return { song: before };
  if (after.steps.length > MAX_STEPS)
    return { song: before, refusal: `A progression can have at most ${MAX_STEPS} chords` };
  if (
    after.steps.reduce((sum, { words = '' }) => sum + words.length, after.notes.length) >
    MAX_TEXT_LENGTH
  )
    return { song: before, refusal: `A song's words can be at most ${MAX_TEXT_LENGTH / 1000} KB` };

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
  return { song: after };
}

function retrace(id: string, from: 'undo' | 'redo', to: 'undo' | 'redo'): void {
  const history = useHistory.getState()[id] ?? NO_HISTORY;
  const [current, target] = [useData.getState().opened[id], history[from].at(-1)];
  if (!current || !target) return;
  useHistory.setState({
    [id]: { ...NO_HISTORY, [from]: history[from].slice(0, -1), [to]: [...history[to], current] },
  });
  storeSong(target);
}

export const undoEdit = (id: string): void => retrace(id, 'undo', 'redo');
export const redoEdit = (id: string): void => retrace(id, 'redo', 'undo');
