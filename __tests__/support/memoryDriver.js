import Database from 'better-sqlite3';

// A phone binds whole numbers as INTEGER; better-sqlite3 does so only for BigInt.
const bindable = value => (Number.isSafeInteger(value) ? BigInt(value) : value);

export function openDatabase(file) {
  const database = new Database(file);
  // On by default here, and off on phones and in the browser.
  database.pragma('foreign_keys = OFF');
  return database;
}

export function rowsOf(database, sql, params) {
  try {
    const prepared = database.prepare(sql);
    if (prepared.reader) {
      return prepared.all(params);
    }
    prepared.run(params);
    return [];
  } catch (error) {
    // Under Jest, the library's errors are not instances of this file's Error.
    throw new Error(error.message);
  }
}

/**
 * The tests' SQL driver. Set `failWhen` to a predicate on statements, and
 * those that it picks throw. It is also asked about each batch's COMMIT.
 */
export function memoryDriver(file = ':memory:') {
  const database = openDatabase(file);

  const run = statement => {
    if (driver.failWhen?.(statement)) {
      throw new Error('The disk failed');
    }
    const params = (statement.params ?? []).map(bindable);
    return rowsOf(database, statement.sql, params);
  };

  const driver = {
    database,
    failWhen: undefined,
    query: async statement => run(statement),
    batch: async statements => {
      database.exec('BEGIN');
      try {
        [...statements, { sql: 'COMMIT' }].forEach(run);
      } finally {
        if (database.inTransaction) {
          database.exec('ROLLBACK');
        }
      }
    },
  };
  return driver;
}

export const isWrite = ({ sql }) =>
  /^\s*(INSERT|UPDATE|DELETE|CREATE)/.test(sql);
