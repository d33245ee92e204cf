import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

// Real SQLite behind the calls that the app makes of expo-sqlite.

const engine = initSqlJs();

export const disk = {
  database: null,
  /** Every statement run since the last reset. */
  statements: [],
  /** Makes a statement throw when it returns true. */
  fails: () => false,

  async reset(bytes) {
    const { Database } = await engine;
    // A copy, because sql.js writes into the bytes that it is given.
    this.database = new Database(bytes && Uint8Array.from(bytes));
    this.statements = [];
    this.fails = () => false;
  },

  rows(sql, values = []) {
    const [{ columns, values: found } = { columns: [], values: [] }] = this.database.exec(
      sql,
      values,
    );
    return found.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
  },

  dump() {
    const tables = ['settings', 'tunings', 'progressions', 'progression_steps'];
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

export async function openDatabaseAsync() {
  // Each new connection starts like this on a phone.
  disk.database.exec('PRAGMA foreign_keys = OFF');
  return {
    execAsync: run,
    runAsync: run,
    getAllAsync: run,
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
