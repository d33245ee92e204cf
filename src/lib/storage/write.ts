import { EMPTY_DATA, type AppData } from '../model/appData';
import { wordsOf } from '../model/listings';
import type { Settings } from '../model/schema';
import { bodyOf } from '../music';
import { inBatches, slots } from './batches';
import type { Database } from './database';

type Value = string | number | boolean | null;
type Columns = Record<string, Value>;
type Statement = [sql: string, values: Value[]];
type Table = (typeof TABLES)[number];

const TABLES = ['settings', 'tunings', 'stars', 'sets', 'progressions'] as const;
const BODY_PARTS = ['sections', 'order', 'shapes'] as const;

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

/** Lists and objects are stored as JSON. */
function rowOf(item: object): Columns {
  return Object.fromEntries(
    Object.entries(item).map(([column, value]) => [
      column,
      value && typeof value === 'object' ? JSON.stringify(value) : value,
    ]),
  );
}

const insertions = (table: Table, rows: Columns[]): Statement[] =>
  inBatches(rows).flatMap((batch) => upsert(table, batch));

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
    const [song, old] = [after.opened[listing.id], earlier && before.opened[listing.id]];
    if (song && song.notes !== old?.notes) row.notes = song.notes;
    if (song && BODY_PARTS.some((part) => song[part] !== old?.[part])) {
      row.words = wordsOf(song);
      row.body = JSON.stringify(bodyOf(song));
    }
    if (earlier) return upsert('progressions', [row], rowOf(earlier));
    added.push(row);
    return [];
  });
  return [...updates, ...insertions('progressions', added)];
}

/** A star's place in the list decides which of two leads. */
function starChanges({ stars: before }: AppData, { stars: after }: AppData): Statement[] {
  const rows = after.flatMap((star, position) =>
    star === before[position] ? [] : [rowOf({ ...star, position })],
  );
  return insertions('stars', rows);
}

function changes(before: AppData, after: AppData): Statement[] {
  if (before.clearings !== after.clearings) {
    const clear = TABLES.map((table): Statement => [`DELETE FROM ${table}`, []]);
    // In batches first, so that progress can be shown.
    const batches = deletions('progressions', before.listings, []);
    const empty = { ...EMPTY_DATA, clearings: after.clearings };
    return [...batches, ...clear, ...changes(empty, after)];
  }
  return [
    ...(['tunings', 'stars', 'sets'] as const).flatMap((table) =>
      deletions(table, before[table], after[table]),
    ),
    ...deletions('progressions', before.listings, after.listings),
    ...settingChanges(before.settings, after.settings),
    ...insertions(
      'tunings',
      edited(before.tunings, after.tunings).map(([tuning]) => rowOf(tuning)),
    ),
    ...insertions(
      'sets',
      edited(before.sets, after.sets).map(([set]) => rowOf(set)),
    ),
    ...starChanges(before, after),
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
