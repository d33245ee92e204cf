import { EMPTY_DATA, type AppData } from '../model/appData';
import type { Listing, Settings, Tuning } from '../model/schema';
import { inBatches, slots } from './batches';
import type { Database } from './database';
import { storedSteps } from './read';

type Value = string | number | boolean | null;
type Columns = Record<string, Value>;
type Statement = [sql: string, values: Value[]];
type Table = 'settings' | 'tunings' | 'progressions';

const TABLES: Table[] = ['settings', 'tunings', 'progressions'];

/**
 * Updates only the columns that differ from `before`, so that a value that could not be read is
 * not overwritten by its stand-in.
 */
function upsert(table: Table, rows: Columns[], before?: Columns): Statement[] {
  const columns = Object.keys(rows[0]);
  const updates = columns
    .filter((column) => rows[0][column] !== before?.[column])
    .map((column) => `${column} = excluded.${column}`);
  if (updates.length === 0) return [];
  const sql = `INSERT INTO ${table} (${columns.join(', ')})
               VALUES ${rows.map(() => slots(columns.length)).join(', ')}
               ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;
  return [[sql, rows.flatMap((row) => columns.map((column) => row[column]))]];
}

function rowOf<Item extends Tuning | Listing>(item: Item): Columns {
  return {
    ...item,
    stringCount: item.pitches.length,
    pitches: JSON.stringify(item.pitches),
  } as Columns;
}

function deletions(table: Table, before: { id: string }[], after: { id: string }[]): Statement[] {
  const kept = new Set(after.map(({ id }) => id));
  const gone = before.map(({ id }) => id).filter((id) => !kept.has(id));
  return inBatches(gone).map((ids) => [
    `DELETE FROM ${table} WHERE id IN ${slots(ids.length)}`,
    ids,
  ]);
}

/** Each item that is new or changed, with what it was before. */
function edited<Item extends { id: string }>(before: Item[], after: Item[]): [Item, Item?][] {
  const earlier = new Map(before.map((item) => [item.id, item]));
  return after
    .filter((item) => item !== earlier.get(item.id))
    .map((item) => [item, earlier.get(item.id)]);
}

function settingChanges(before: Settings, after: Settings): Statement[] {
  return (Object.keys(after) as (keyof Settings)[])
    .filter((id) => before[id] !== after[id])
    .flatMap((id) => upsert('settings', [{ id, value: JSON.stringify(after[id]) }]));
}

function songChanges(before: AppData, after: AppData): Statement[] {
  const added: Columns[] = [];
  const updates = edited(before.listings, after.listings).flatMap(([listing, earlier]) => {
    const row = rowOf(listing);
    const steps = after.opened[listing.id]?.steps;
    if (steps && (!earlier || steps !== before.opened[listing.id]?.steps))
      row.steps = JSON.stringify(steps.map((step) => storedSteps.get(step) ?? step));
    if (earlier) return upsert('progressions', [row], rowOf(earlier));
    added.push(row);
    return [];
  });
  return [...updates, ...inBatches(added).flatMap((rows) => upsert('progressions', rows))];
}

function changes(before: AppData, after: AppData): Statement[] {
  if (before.clearings !== after.clearings) {
    const clear = TABLES.map((table): Statement => [`DELETE FROM ${table}`, []]);
    // In batches first, so that progress can be shown.
    const batches = deletions('progressions', before.listings, []);
    return [...batches, ...clear, ...changes({ ...EMPTY_DATA, clearings: after.clearings }, after)];
  }
  return [
    ...deletions('tunings', before.tunings, after.tunings),
    ...deletions('progressions', before.listings, after.listings),
    ...settingChanges(before.settings, after.settings),
    ...edited(before.tunings, after.tunings).flatMap(([tuning]) =>
      upsert('tunings', [rowOf(tuning)]),
    ),
    ...songChanges(before, after),
  ];
}

/** Writes all that differs between two states of the data, in one transaction. */
export async function writeChanges(
  database: Database,
  before: AppData,
  after: AppData,
  onProgress: (share: number) => void,
): Promise<void> {
  const statements = changes(before, after);
  if (statements.length === 0) return;
  await database.withTransactionAsync(async () => {
    for (const [done, [sql, values]] of statements.entries()) {
      onProgress(done / statements.length);
      await database.runAsync(sql, values);
    }
  });
}
