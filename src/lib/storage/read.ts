import { EMPTY_DATA, type AppData } from '../model/appData';
import type { Progression, Step } from '../model/progressions';
import type { Database } from './database';
import { toProgression, toSettings, toStep, toTuning, type Row } from './rows';

/** The row that each step was read from, to be written back as it was until the step is edited. */
export const storedRows = new WeakMap<Step, Row>();

export async function readData(database: Database): Promise<AppData> {
  const tuningRows = await database.getAllAsync<Row>('SELECT * FROM tunings ORDER BY rowid');
  const [settingsRow = {}] = await database.getAllAsync<Row>('SELECT * FROM settings');
  const progressionRows = await database.getAllAsync<Row>(
    `SELECT *, (SELECT count(*) FROM progression_steps WHERE progressionId = progressions.id) AS stepCount
     FROM progressions`,
  );
  const tunings = tuningRows.flatMap((row) => toTuning(row) ?? []);
  return {
    ...EMPTY_DATA,
    settings: toSettings(settingsRow, tunings),
    tunings,
    progressions: progressionRows.map((row) => toProgression(row, tunings)),
  };
}

export async function readSteps(database: Database, { id, pitches }: Progression): Promise<Step[]> {
  const rows = await database.getAllAsync<Row>(
    'SELECT * FROM progression_steps WHERE progressionId = ? ORDER BY position',
    [id],
  );
  return rows.map((row) => {
    const step = toStep(row, pitches);
    storedRows.set(step, row);
    return step;
  });
}
