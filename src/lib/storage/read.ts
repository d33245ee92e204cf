import { EMPTY_DATA, type AppData } from '../model/appData';
import { ListingSchema, type Listing, type Step } from '../model/schema';
import { slots } from './batches';
import type { Database } from './database';
import { json, toListing, toSettings, toStep, toTuning, type Row } from './rows';

/** What each step was read from, to be written back as it was until the step is edited. */
export const storedSteps = new WeakMap<Step, unknown>();

export async function readData(database: Database): Promise<AppData> {
  const tuningRows = await database.getAllAsync<Row>('SELECT * FROM tunings ORDER BY rowid');
  const settingRows = await database.getAllAsync<Row>('SELECT * FROM settings');
  const listingRows = await database.getAllAsync<Row>(
    `SELECT stringCount, ${Object.keys(ListingSchema.entries).join(', ')} FROM progressions`,
  );
  const tunings = tuningRows.flatMap((row) => toTuning(row) ?? []);
  return {
    ...EMPTY_DATA,
    settings: toSettings(settingRows, tunings),
    tunings,
    listings: listingRows.map((row) => toListing(row, tunings)),
  };
}

function toSteps(text: unknown, listing: Listing): Step[] | null {
  const list = json(text);
  if (!Array.isArray(list)) return null;
  return list.map((stored) => {
    const step = toStep(Object(stored), listing);
    storedSteps.set(step, stored);
    return step;
  });
}

/** Null where the steps are not a list, so that such a progression is never opened and overwritten. */
export async function readSteps(
  database: Database,
  listings: Listing[],
): Promise<(Step[] | null)[]> {
  const rows = await database.getAllAsync<Row>(
    `SELECT id, steps FROM progressions WHERE id IN ${slots(listings.length)}`,
    listings.map(({ id }) => id),
  );
  return listings.map((listing) =>
    toSteps(rows.find(({ id }) => id === listing.id)?.steps, listing),
  );
}
