import { EMPTY_DATA, type AppData } from '../model/appData';
import type { Step } from '../model/progressions';
import type { Database } from './database';

type Value = string | number | boolean | null;
type Statement = [sql: string, values: Value[]];
type Table = 'settings' | 'tunings' | 'progressions';

const TABLES: Table[] = ['settings', 'tunings', 'progressions'];

const slots = (count: number): string => `(${Array(count).fill('?').join(', ')})`;

/** Not INSERT OR REPLACE, whose delete would cascade to a progression's steps. */
function upsert(table: Table, row: Record<string, Value>): Statement {
  const columns = Object.keys(row);
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return [
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${slots(columns.length)}
     ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
    Object.values(row),
  ];
}

function deletions(table: Table, before: { id: string }[], after: { id: string }[]): Statement[] {
  const kept = new Set(after.map(({ id }) => id));
  return before
    .filter(({ id }) => !kept.has(id))
    .map(({ id }) => [`DELETE FROM ${table} WHERE id = ?`, [id]]);
}

function edited<T>(before: T[], after: T[]): T[] {
  const unchanged = new Set(before);
  return after.filter((item) => !unchanged.has(item));
}

/** Deletes and reinserts, because unique positions forbid swapping two steps in place. */
function replaceSteps(progressionId: string, steps: Step[]): Statement[] {
  const clear: Statement = [
    'DELETE FROM progression_steps WHERE progressionId = ?',
    [progressionId],
  ];
  if (steps.length === 0) return [clear];
  const rows = steps.map(({ id, chordName, voicing, pinned }, position) => [
    id,
    progressionId,
    position,
    chordName,
    voicing && JSON.stringify(voicing),
    pinned,
  ]);
  const insert = `INSERT INTO progression_steps (id, progressionId, position, chordName, voicing, pinned)
                  VALUES ${rows.map((row) => slots(row.length)).join(', ')}`;
  return [clear, [insert, rows.flat()]];
}

function changes(before: AppData, after: AppData): Statement[] {
  if (before.clearings !== after.clearings) {
    const clear = TABLES.map((table): Statement => [`DELETE FROM ${table}`, []]);
    return [...clear, ...changes({ ...EMPTY_DATA, clearings: after.clearings }, after)];
  }
  const statements = [
    ...deletions('tunings', before.tunings, after.tunings),
    ...deletions('progressions', before.progressions, after.progressions),
  ];
  if (before.settings !== after.settings)
    statements.push(upsert('settings', { id: 1, ...after.settings }));
  for (const { id, name, stringCount, pitches } of edited(before.tunings, after.tunings)) {
    statements.push(upsert('tunings', { id, name, stringCount, pitches: JSON.stringify(pitches) }));
  }
  for (const progression of edited(before.progressions, after.progressions)) {
    const { id, name, tuningId, pitches, createdAt, updatedAt, deletedAt } = progression;
    const tuning = { tuningId, stringCount: pitches.length, pitches: JSON.stringify(pitches) };
    statements.push(
      upsert('progressions', { id, name, ...tuning, createdAt, updatedAt, deletedAt }),
    );
    const steps = after.steps[id];
    if (steps && steps !== before.steps[id]) statements.push(...replaceSteps(id, steps));
  }
  return statements;
}

/** Writes all that differs between two states of the data, in one transaction. */
export async function writeChanges(
  database: Database,
  before: AppData,
  after: AppData,
): Promise<void> {
  const statements = changes(before, after);
  if (statements.length === 0) return;
  await database.withTransactionAsync(async () => {
    for (const [sql, values] of statements) await database.runAsync(sql, values);
  });
}
