import { EMPTY_DATA, type AppData } from '../model/appData';
import { withUniqueIds } from '../model/ids';
import { ListingSchema, type Listing, type Progression, type Step } from '../model/schema';
import { slots } from './batches';
import type { Database } from './database';
import {
  json,
  toListing,
  toSet,
  toSettings,
  toStar,
  toStep,
  toTuning,
  type TableRow,
} from './rows';

/** `hidden` counts the tunings, stars and sets that could not be read, and are left as they are. */
export async function readData(database: Database): Promise<{ data: AppData; hidden: number }> {
  let hidden = 0;
  async function readAll<Item>(
    from: string,
    read: (row: TableRow) => Item | undefined,
  ): Promise<Item[]> {
    const rows = await database.getAllAsync<TableRow>(`SELECT * FROM ${from}`);
    const items = rows.flatMap((row) => read(row) ?? []);
    hidden += rows.length - items.length;
    return items;
  }
  const tunings = await readAll('tunings ORDER BY rowid', toTuning);
  const stars = await readAll('stars ORDER BY position', toStar);
  const sets = await readAll('sets ORDER BY rowid', toSet);
  const settings = toSettings(
    await database.getAllAsync<TableRow>('SELECT * FROM settings'),
    tunings,
  );
  const listingRows = await database.getAllAsync<TableRow>(
    `SELECT stringCount, ${Object.keys(ListingSchema.entries).join(', ')} FROM progressions`,
  );
  const listings = listingRows.map((row) => toListing(row, tunings));
  return { data: { ...EMPTY_DATA, settings, tunings, stars, sets, listings }, hidden };
}

/** A song, and what each of its steps was read from. */
export type StoredSong = { song: Progression; sources: Map<Step, unknown> };

function toSong(row: TableRow | undefined, listing: Listing): StoredSong | null {
  const list = json(row?.steps);
  if (!Array.isArray(list)) return null;
  const { stepCount: _count, chords: _chords, deletedAt: _deleted, ...details } = listing;
  const read = list.map((stored) => toStep(Object(stored), listing));
  return {
    song: { ...details, notes: String(row!.notes), steps: withUniqueIds(read) },
    sources: new Map(read.map((step, at) => [step, list[at]])),
  };
}

/** Null where the steps are not a list, so that such a progression is never opened and overwritten. */
export async function readSongs(
  database: Database,
  listings: Listing[],
): Promise<(StoredSong | null)[]> {
  const rows = await database.getAllAsync<TableRow>(
    `SELECT id, notes, steps FROM progressions WHERE id IN ${slots(listings.length)}`,
    listings.map(({ id }) => id),
  );
  return listings.map((listing) =>
    toSong(
      rows.find(({ id }) => id === listing.id),
      listing,
    ),
  );
}
