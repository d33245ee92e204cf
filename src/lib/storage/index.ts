import type { AppData } from '../model/appData';
import type { Listing, Progression, Step } from '../model/schema';
import { openDatabase } from './database';
import { readData, readSteps } from './read';
import { writeChanges } from './write';

export { inBatches } from './batches';
export { deleteDatabase } from './database';

export type Storage = {
  /** What was stored at launch. */
  data: AppData;
  /** Writes all that differs from the last save that succeeded, so each call retries any failure. */
  save: (data: AppData) => Promise<void>;
  /** Writes a change that is not yet on screen. `onStored` must apply it, before any later save. */
  commit: (
    change: (data: AppData) => Partial<AppData>,
    songs: Progression[],
    onStored: () => void,
  ) => Promise<void>;
  /** Takes one of `inBatches` at most. */
  loadSteps: (listings: Listing[]) => Promise<(Step[] | null)[]>;
};

export type StorageFault = 'newer' | 'unreadable';

/** `onProgress` is told what share of each write is done. */
export async function openStorage(
  onProgress: (share: number) => void,
): Promise<Storage | StorageFault> {
  try {
    const database = await openDatabase();
    if (database === 'newer') return database;
    let saved = await readData(database);
    let latest = saved;

    // One queue for every call: overlapping transactions would share the connection and mix.
    let queue: Promise<unknown> = Promise.resolve();
    function enqueue<T>(task: () => Promise<T>): Promise<T> {
      const result = queue.then(task);
      queue = result.catch(() => {});
      return result;
    }

    return {
      data: saved,
      save(data) {
        latest = data;
        return enqueue(async () => {
          const target = latest;
          await writeChanges(database, saved, target, onProgress);
          saved = target;
        });
      },
      commit: (change, songs, onStored) =>
        enqueue(async () => {
          const target = { ...saved, ...change(saved) };
          const opened = {
            ...saved.opened,
            ...Object.fromEntries(songs.map((song) => [song.id, song])),
          };
          await writeChanges(database, saved, { ...target, opened }, onProgress);
          saved = target;
          onStored();
        }),
      loadSteps: (listings) => enqueue(() => readSteps(database, listings)),
    };
  } catch {
    return 'unreadable';
  }
}
