import type { AppData } from '../model/appData';
import type { Listing, Step } from '../model/schema';
import { openDatabase } from './database';
import { readData, readSteps } from './read';
import { writeChanges } from './write';

export { deleteDatabase } from './database';

export type Storage = {
  /** What was stored at launch. */
  data: AppData;
  /** Writes all that differs from the last save that succeeded, so each call retries any failure. */
  save: (data: AppData) => Promise<void>;
  loadSteps: (listing: Listing) => Promise<Step[]>;
};

export type StorageFault = 'newer' | 'unreadable';

export async function openStorage(): Promise<Storage | StorageFault> {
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
          await writeChanges(database, saved, target);
          saved = target;
        });
      },
      loadSteps: (listing) => enqueue(() => readSteps(database, listing)),
    };
  } catch {
    return 'unreadable';
  }
}
