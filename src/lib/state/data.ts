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

/** A progression with its steps, without keeping it in the store. */
export async function loadSong(listing: Listing): Promise<Progression> {
  const { stepCount: _count, opening: _opening, deletedAt: _deleted, ...details } = listing;
  return (
    useData.getState().opened[listing.id] ?? {
      ...details,
      steps: await storage!.loadSteps(listing),
    }
  );
}

/** Resolves to whether the progression is now in the store, with its steps. */
export async function openProgression(id: string): Promise<boolean> {
  const { opened, listings } = useData.getState();
  if (opened[id]) return true;
  const listing = listings.find((own) => own.id === id);
  if (!listing || !storage) return false;
  try {
    const song = await loadSong(listing);
    useData.setState((data) => ({ opened: { [id]: song, ...data.opened } }));
    return true;
  } catch {
    showToast("Couldn't open the progression");
    return false;
  }
}

export function currentTuning({ settings, tunings }: AppData): Tuning {
  return chosenTuning(settings, tunings);
}
