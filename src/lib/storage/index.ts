import { claimData, isDataClaimed } from '../device/browser';
import { withAdditions, type Additions, type AppData } from '../model/appData';
import type { Listing, Progression } from '../model/schema';
import { openDatabase } from './database';
import { readData, readListings, readSongs, readTexts } from './read';
import { writeChanges } from './write';

export { inBatches } from './batches';
export { deleteDatabase } from './database';

export type Storage = {
  /** What was stored at launch, without the listings. */
  data: AppData;
  /** How many tunings, stars and sets could not be read. */
  hidden: number;
  /** Reads the listings, once, while saves go on. `onRead` must put them on screen, before any later save. */
  list: (onRead: (listings: Listing[]) => void) => Promise<void>;
  /** Writes all that differs from the last save that succeeded, so each call retries any failure. */
  save: (data: AppData) => Promise<void>;
  /** Writes what is not yet on screen. `onStored` must put it there, before any later save. */
  add: (additions: Additions, onStored: () => void) => Promise<void>;
  /** Takes one of `inBatches` at most. Null is a song that cannot be read. */
  read: (listings: Listing[]) => Promise<(Progression | null)[]>;
  /** The same, for words and notes alone, of which a batch may be larger. */
  readTexts: (listings: Listing[]) => Promise<string[]>;
};

export type StorageFault = 'newer' | 'inUse' | 'unreadable';

/** `onProgress` is told what share of each write is done. */
export async function openStorage(
  onProgress: (share: number) => void,
): Promise<Storage | StorageFault> {
  try {
    const database = await openDatabase();
    if (database === 'newer') return database;
    const { data, hidden } = await readData(database);
    claimData();
    let [saved, latest] = [data, data];

    // One queue for every call: overlapping transactions would share the connection and mix.
    let queue: Promise<unknown> = Promise.resolve();
    function enqueue<T>(task: () => Promise<T>): Promise<T> {
      const result = queue.then(task);
      queue = result.catch(() => {});
      return result;
    }

    return {
      data,
      hidden,
      async list(onRead) {
        const rows = await readListings(
          (sql) => enqueue(() => database.getAllAsync(sql)),
          data.tunings,
        );
        return enqueue(async () => {
          // Meanwhile a song may have been added, or all of them cleared.
          const added = new Set(saved.listings.map(({ id }) => id));
          const isCleared = latest.clearings !== data.clearings;
          const listings = isCleared ? [] : rows.filter(({ id }) => !added.has(id));
          saved = { ...saved, listings: [...listings, ...saved.listings] };
          onRead(listings);
        });
      },
      save(wanted) {
        latest = wanted;
        return enqueue(async () => {
          const target = latest;
          await writeChanges(database, saved, target, onProgress);
          saved = target;
        });
      },
      add: (additions, onStored) =>
        enqueue(async () => {
          const target = withAdditions(saved, additions);
          const opened = Object.fromEntries(additions.songs.map((song) => [song.id, song]));
          await writeChanges(database, saved, { ...target, opened }, onProgress);
          saved = target;
          onStored();
        }),
      read: (listings) => enqueue(() => readSongs(database, listings)),
      readTexts: (listings) => enqueue(() => readTexts(database, listings)),
    };
  } catch {
    return (await isDataClaimed()) ? 'inUse' : 'unreadable';
  }
}
