import { create } from 'zustand';
import { EMPTY_DATA, findProgression, type AppData } from '../model/appData';
import { chosenTuning, type Tuning } from '../model/tunings';
import { openStorage, type Storage, type StorageFault } from '../storage';
import { showToast } from './toast';

type DataState = AppData & { status: 'opening' | 'stored' | StorageFault };

export const useData = create<DataState>(() => ({ ...EMPTY_DATA, status: 'opening' }));

let storage: Storage | null = null;

export async function openData(): Promise<void> {
  const opened = await openStorage();
  storage = typeof opened === 'string' ? null : opened;
  if (typeof opened === 'string') return useData.setState({ status: opened });
  useData.setState({ ...opened.data, status: 'stored' });
  // Deletes whose Undo window was open when the app closed.
  await edit(({ progressions }) => ({
    progressions: progressions.filter(({ deletedAt }) => deletedAt === null),
  }));
}

/** Shows a change at once, then saves it. Resolves to whether the save succeeded. */
export async function edit(change: (data: AppData) => Partial<AppData>): Promise<boolean> {
  useData.setState(change);
  try {
    await storage?.save(useData.getState());
    return true;
  } catch {
    showToast("Couldn't save");
    return false;
  }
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
