import { EMPTY_DATA, findProgression, type AppData } from '../model/appData';
import type { Progression, Step } from '../model/progressions';
import type { Database } from './database';
import { storedRows } from './read';

type Value = string | number | boolean | null;
type Columns = Record<string, Value>;
type Statement = [sql: string, values: Value[]];
type Table = 'settings' | 'tunings' | 'progressions';

const TABLES: Table[] = ['settings', 'tunings', 'progressions'];

const slots = (count: number): string => `(${Array(count).fill('?').join(', ')})`;

/**
 * Updates only the columns that differ from `before`, so that a value that could not be read is
 * not overwritten by its stand-in. Not INSERT OR REPLACE, whose delete would cascade to the steps.
 */
function upsert(table: Table, row: Columns, before?: Columns): Statement[] {
  const columns = Object.keys(row);
  const updates = columns
    .filter((column) => row[column] !== before?.[column])
    .map((column) => `${column} = excluded.${column}`);
  if (updates.length === 0) return [];
  const sql = `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${slots(columns.length)}
               ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;
  return [[sql, Object.values(row)]];
}

function progressionRow(progression: Progression): Columns {
  const { id, name, tuningId, pitches, createdAt, updatedAt, deletedAt } = progression;
  const tuning = { tuningId, stringCount: pitches.length, pitches: JSON.stringify(pitches) };
  return { id, name, ...tuning, createdAt, updatedAt, deletedAt };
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
  const rows = steps.map((step, position) => {
    const fresh = { ...step, voicing: step.voicing && JSON.stringify(step.voicing) };
    const { chordName, voicing, pinned } = storedRows.get(step) ?? fresh;
    return [step.id, progressionId, position, chordName, voicing, pinned] as Value[];
  });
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
  statements.push(
    ...upsert('settings', { id: 1, ...after.settings }, { id: 1, ...before.settings }),
  );
  for (const { id, name, stringCount, pitches } of edited(before.tunings, after.tunings)) {
    statements.push(
      ...upsert('tunings', { id, name, stringCount, pitches: JSON.stringify(pitches) }),
    );
  }
  for (const progression of edited(before.progressions, after.progressions)) {
    if (progression.isDraft) continue;
    const { id } = progression;
    const earlier = findProgression(before, id);
    const stored = earlier && !earlier.isDraft ? progressionRow(earlier) : undefined;
    statements.push(...upsert('progressions', progressionRow(progression), stored));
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
