import { EMPTY_DATA, type AppData } from '../model/appData';
import { ListingSchema, type Listing, type Step } from '../model/schema';
import type { Database } from './database';
import { createStepReader, toListing, toSettings, toTuning, type Row } from './rows';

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

/** Rejects if the steps are not a list, so that such a progression is never opened and overwritten. */
export async function readSteps(database: Database, listing: Listing): Promise<Step[]> {
  const [{ steps }] = await database.getAllAsync<{ steps: string }>(
    'SELECT steps FROM progressions WHERE id = ?',
    [listing.id],
  );
  const toStep = createStepReader(listing);
  return (JSON.parse(steps) as unknown[]).map((stored) => {
    const step = toStep(Object(stored));
    storedSteps.set(step, stored);
    return step;
  });
}
