import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync'
>;

const FILE = 'guitar-chord-finder.db';

/** Entry n takes a database from format n to n + 1. Released entries never change. */
const MIGRATIONS = [
  `CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     stringCount INTEGER NOT NULL,
     tuningId TEXT NOT NULL,
     leftHanded INTEGER NOT NULL,
     labelMode TEXT NOT NULL,
     strumMs INTEGER NOT NULL,
     arpMs INTEGER NOT NULL,
     haptics INTEGER NOT NULL,
     maxFret INTEGER NOT NULL,
     maxStretch INTEGER NOT NULL,
     tempoBpm INTEGER NOT NULL
   );
   CREATE TABLE tunings (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     stringCount INTEGER NOT NULL,
     pitches TEXT NOT NULL
   );
   CREATE TABLE progressions (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     tuningId TEXT NOT NULL,
     stringCount INTEGER NOT NULL,
     pitches TEXT NOT NULL,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     deletedAt INTEGER
   );
   CREATE TABLE progression_steps (
     id TEXT PRIMARY KEY NOT NULL,
     progressionId TEXT NOT NULL REFERENCES progressions (id) ON DELETE CASCADE,
     position INTEGER NOT NULL,
     chordName TEXT NOT NULL,
     voicing TEXT,
     pinned INTEGER NOT NULL,
     UNIQUE (progressionId, position)
   );`,
];

let connection: SQLiteDatabase | undefined;

/** Opens the database in the current format, or gives 'newer' without touching a later one. */
export async function openDatabase(): Promise<Database | 'newer'> {
  // On Android a shared connection is closed as soon as any of its holders is collected.
  const database = (connection = await openDatabaseAsync(FILE, { useNewConnection: true }));
  const [{ user_version: format }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (format > MIGRATIONS.length) return 'newer';
  await database.execAsync('PRAGMA foreign_keys = ON');
  if (format < MIGRATIONS.length) {
    await database.withTransactionAsync(async () => {
      for (const migration of MIGRATIONS.slice(format)) await database.execAsync(migration);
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
