import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync'
>;

const FILE = 'guitar-chord-finder.db';
const CACHE_KB = 16_000;

let connection: SQLiteDatabase | undefined;

/** Opens the database in the current format, or gives 'newer' without touching a later one. */
export async function openDatabase(): Promise<Database | 'newer'> {
  // On Android a shared connection is closed as soon as any of its holders is collected.
  const database = (connection = await openDatabaseAsync(FILE, { useNewConnection: true }));
  const [{ user_version: format }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (format > MIGRATIONS.length) return 'newer';
  // Room for the first page of some 4,000 songs, so that a search finds their words in memory.
  await database.execAsync(`PRAGMA cache_size = -${CACHE_KB}`);
  if (format < MIGRATIONS.length) {
    await database.withTransactionAsync(async () => {
      for (const statement of MIGRATIONS.slice(format).flat()) await database.execAsync(statement);
      await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return database;
}

/** Removes a database that could not be opened. The phones refuse while it has a connection. */
export async function deleteDatabase(): Promise<void> {
  await connection?.closeAsync();
  connection = undefined;
  await deleteDatabaseAsync(FILE);
}
