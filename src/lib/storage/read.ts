import { EMPTY_DATA, type AppData } from '../model/appData';
import { ListingSchema, type Listing, type Progression, type Tuning } from '../model/schema';
import { soundBody } from '../model/soundBody';
import { slots } from './batches';
import type { Database } from './database';
import { json, toListing, toSet, toSettings, toStar, toTuning, type TableRow } from './rows';

/** Few enough that a tap or a save does not wait long behind them. */
const LISTINGS_AT_ONCE = 100;

/**
 * All but the songs. `hidden` counts the tunings, stars and sets that could not be read, and are
 * left as they are.
 */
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
  return { data: { ...EMPTY_DATA, settings, tunings, stars, sets }, hidden };
}

/** Every listing, in several calls of `select`. */
export async function readListings(
  select: (sql: string) => Promise<TableRow[]>,
  tunings: Tuning[],
): Promise<Listing[]> {
  const listings: Listing[] = [];
  let rows: TableRow[] = [];
  do {
    rows = await select(
      `SELECT rowid, ${Object.keys(ListingSchema.entries).join(', ')} FROM progressions
       WHERE rowid > ${rows.at(-1)?.rowid ?? 0} ORDER BY rowid LIMIT ${LISTINGS_AT_ONCE}`,
    );
    listings.push(...rows.map((row) => toListing(row, tunings)));
  } while (rows.length === LISTINGS_AT_ONCE);
  return listings;
}

function toSong(row: TableRow | undefined, listing: Listing): Progression | null {
  const { stepCount: _count, chords: _chords, deletedAt: _deleted, ...details } = listing;
  const body = soundBody(json(row?.body), listing);
  return body && { ...details, notes: String(row!.notes), ...body };
}

/** Null where the body cannot be read at all, so that such a song is never opened and overwritten. */
export async function readSongs(
  database: Database,
  listings: Listing[],
): Promise<(Progression | null)[]> {
  const rows = await database.getAllAsync<TableRow>(
    `SELECT id, notes, body FROM progressions WHERE id IN ${slots(listings.length)}`,
    listings.map(({ id }) => id),
  );
  return listings.map((listing) =>
    toSong(
      rows.find(({ id }) => id === listing.id),
      listing,
    ),
  );
}

/** Each song's words and notes, as one text. */
export async function readTexts(database: Database, listings: Listing[]): Promise<string[]> {
  const rows = await database.getAllAsync<TableRow>(
    `SELECT id, words, notes FROM progressions WHERE id IN ${slots(listings.length)}`,
    listings.map(({ id }) => id),
  );
  const texts = new Map(rows.map(({ id, words, notes }) => [id, `${words}\n${notes}`]));
  return listings.map(({ id }) => texts.get(id) ?? '');
}
