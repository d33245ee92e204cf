import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

// Real SQLite behind the calls that the app makes of expo-sqlite.

const engine = initSqlJs();

export const disk = {
  database: null,
  /** Every statement run since the last reset. */
  statements: [],
  /** Makes a statement throw when it returns true. */
  fails: () => false,
  /** Those still open. */
  connections: [],

  async reset(bytes) {
    const { Database } = await engine;
    // A copy, because sql.js writes into the bytes that it is given.
    this.database = new Database(bytes && Uint8Array.from(bytes));
    this.statements = [];
    this.fails = () => false;
    this.connections = [];
  },

  rows(sql, values = []) {
    const [{ columns, values: found } = { columns: [], values: [] }] = this.database.exec(
      sql,
      values,
    );
    return found.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
  },

  dump() {
    const tables = this.rows("SELECT name FROM sqlite_master WHERE type = 'table'").map(
      ({ name }) => name,
    );
    return Object.fromEntries(tables.map((table) => [table, this.rows(`SELECT * FROM ${table}`)]));
  },
};

async function run(sql, values) {
  // Each call yields, as it does on a phone, so that unqueued work would interleave.
  await Promise.resolve();
  disk.statements.push(sql);
  if (disk.fails(sql)) throw new Error('disk I/O error');
  return disk.rows(sql, values);
}

export async function deleteDatabaseAsync() {
  if (disk.connections.length > 0 || disk.fails('delete'))
    throw new Error('Unable to delete the database');
  await disk.reset();
}

export async function openDatabaseAsync(_name, { useNewConnection } = {}) {
  // On Android a second open shares the first's handle, and loses it when the first is collected.
  const isDoomed = !useNewConnection && disk.connections.length > 0;
  const connection = {};
  disk.connections.push(connection);
  // Each new connection starts like this on a phone.
  disk.database.exec('PRAGMA foreign_keys = OFF');
  return {
    execAsync: run,
    runAsync: isDoomed ? () => Promise.reject(new Error('Access to closed resource')) : run,
    getAllAsync: run,
    async closeAsync() {
      disk.connections = disk.connections.filter((other) => other !== connection);
    },
    async withTransactionAsync(task) {
      try {
        await run('BEGIN');
        await task();
        await run('COMMIT');
      } catch (error) {
        await run('ROLLBACK');
        throw error;
      }
    },
  };
}
