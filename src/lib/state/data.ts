import { create } from 'zustand';
import { EMPTY_DATA, findProgression, type AppData } from '../model/appData';
import { chosenTuning, type Tuning } from '../model/tunings';
import { deleteDatabase, openStorage, type Storage, type StorageFault } from '../storage';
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
  const opened = await openStorage();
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
  await edit(({ progressions }) => ({
    progressions: progressions.filter(({ deletedAt }) => deletedAt === null),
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

/** Resolves to whether the progression's steps are now in the store. */
export async function loadSteps(id: string): Promise<boolean> {
  const current = useData.getState();
  if (current.steps[id]) return true;
  const progression = findProgression(current, id);
  if (!progression || !storage) return false;
  try {
    const loaded = await storage.loadSteps(progression);
    useData.setState((data) => ({ steps: { [id]: loaded, ...data.steps } }));
    return true;
  } catch {
    showToast("Couldn't open the progression");
    return false;
  }
}

export function currentTuning({ settings, tunings }: AppData): Tuning {
  return chosenTuning(settings, tunings);
}
