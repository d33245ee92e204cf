import { create } from 'zustand';
import { EMPTY_DATA, type AppData } from '../model/appData';
import type { Listing, Progression, Tuning } from '../model/schema';
import { chosenTuning } from '../model/tunings';
import { deleteDatabase, openStorage, type Storage, type StorageFault } from '../storage';
import { reportProgress } from './progress';
import { showToast } from './toast';

const RETRY_MS = 2000;

type DataState = AppData & {
  status: 'closed' | 'opening' | 'stored' | StorageFault;
  /** Whether the screen holds an edit that the database refused. */
  isUnsaved: boolean;
};

export const useData = create<DataState>(() => ({
  ...EMPTY_DATA,
  status: 'closed',
  isUnsaved: false,
}));

let storage: Storage | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;

async function connect(): Promise<boolean> {
  const opened = await openStorage(reportProgress);
  storage = typeof opened === 'string' ? null : opened;
  useData.setState(
    typeof opened === 'string' ? { status: opened } : { ...opened.data, status: 'stored' },
  );
  return !!storage;
}

/** Opens the data once, though Android mounts the app again when the font size or language changes. */
export async function openData(): Promise<void> {
  if (useData.getState().status !== 'closed') return;
  useData.setState({ status: 'opening' });
  await connect();
  // Deletes whose Undo window was open when the app closed.
  await edit(({ listings }) => ({
    listings: listings.filter(({ deletedAt }) => deletedAt === null),
  }));
}

/** Replaces a database that could not be opened with an empty one. Resolves to whether it did. */
export function startAfresh(): Promise<boolean> {
  return deleteDatabase().then(connect, () => false);
}

async function save(): Promise<boolean> {
  let isUnsaved = false;
  await storage?.save(useData.getState()).catch(() => (isUnsaved = true));
  clearTimeout(retry);
  if (isUnsaved) retry = setTimeout(save, RETRY_MS);
  if (isUnsaved !== useData.getState().isUnsaved) useData.setState({ isUnsaved });
  return !isUnsaved;
}

/** Shows a change at once, then saves it until it is stored. Resolves to whether the first try did. */
export function edit(change: (data: AppData) => Partial<AppData>): Promise<boolean> {
  useData.setState(change);
  return save();
}

/** Stores a change, with the steps of the songs that it lists, and shows it only if that succeeds. */
export function commit(
  change: (data: AppData) => Partial<AppData>,
  songs: Progression[],
): Promise<void> {
  return storage!.commit(change, songs, () => void edit(change));
}

/** A batch of progressions with their steps, which are not kept in the store. Null if unreadable. */
export async function loadSongs(listings: Listing[]): Promise<(Progression | null)[]> {
  const stored = await storage?.loadSteps(listings);
  const { opened } = useData.getState();
  return listings.map(
    ({ stepCount: _count, opening: _opening, deletedAt: _deleted, ...details }, at) => {
      const steps = stored?.[at];
      return opened[details.id] ?? (steps ? { ...details, steps } : null);
    },
  );
}

/** Resolves to whether the progression is now in the store, with its steps. */
export async function openProgression(id: string): Promise<boolean> {
  const { opened, listings } = useData.getState();
  if (opened[id]) return true;
  const listing = listings.find((own) => own.id === id);
  if (!listing) return false;
  const [song] = await loadSongs([listing]).catch(() => []);
  if (song) useData.setState((data) => ({ opened: { ...data.opened, [id]: song } }));
  else showToast("Couldn't open the progression");
  return !!song;
}

export function currentTuning({ settings, tunings }: AppData): Tuning {
  return chosenTuning(settings, tunings);
}
