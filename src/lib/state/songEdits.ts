import { create } from 'zustand';
import { listingOf } from '../model/listings';
import type { Progression } from '../model/schema';
import { sizeFault } from '../music';
import { edit, useData } from './data';
import { hideToast } from './toast';

const MAX_UNDOS = 200;
/** Edits of one kind that come closer together than this are undone as one. */
const RUN_MS = 1500;

type History = { undo: Progression[]; redo: Progression[]; run?: { kind: string; at: number } };

const NO_HISTORY: History = { undo: [], redo: [] };

/** Each progression's earlier and undone values, until the app closes. */
export const useHistory = create<Record<string, History | undefined>>(() => ({}));

function store(song: Progression): void {
  void edit(({ listings, opened }) => ({
    listings: [...listings.filter(({ id }) => id !== song.id), listingOf(song)],
    opened: { ...opened, [song.id]: song },
  }));
}

/** Makes this the progression's value, in the list too, and saves it. */
export function storeSong(song: Progression): void {
  // What was said of the song as it was may no longer be true.
  hideToast();
  store({ ...song, updatedAt: Date.now() });
}

/** Stores something that is not an edit. It leaves the song's time alone, and Undo does not take it back. */
export function markSong(id: string, mark: Pick<Progression, 'acceptedUnder'>): void {
  const marked = (song: Progression): Progression => ({ ...song, ...mark });
  const { undo, redo } = useHistory.getState()[id] ?? NO_HISTORY;
  useHistory.setState({ [id]: { undo: undo.map(marked), redo: redo.map(marked) } });
  store(marked(useData.getState().opened[id]!));
}

/** The song after an edit, and why it is unchanged if the edit was refused. */
export type Outcome = {
  song?: Progression;
  refusal?: string;
  /** It cost a choice of the player's, such as a pin. */
  hasLoss?: boolean;
};

/**
 * Makes an open progression a value that an edit gave, which the player may have previewed. `kind`
 * names an edit that comes in runs, as typing does.
 */
export function acceptSong(after: Progression, kind?: string): Outcome {
  const { id } = after;
  const before = useData.getState().opened[id];
  if (!before || after === before) return { song: before };
  const refusal = sizeFault(after);
  if (refusal) return { song: before, refusal };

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
