import Database from 'better-sqlite3';

// A phone binds whole numbers as INTEGER; better-sqlite3 does so only for BigInt.
const bindable = value => (Number.isSafeInteger(value) ? BigInt(value) : value);

/**
 * The tests' SQL driver. Set `failWhen` to a predicate on statements, and
 * those that it picks throw.
 */
export function memoryDriver(file = ':memory:') {
  const database = new Database(file);
  // On by default here, and off on phones and in the browser.
  database.pragma('foreign_keys = OFF');

  const run = statement => {
    if (driver.failWhen?.(statement)) {
      throw new Error('The disk failed');
    }
    const prepared = database.prepare(statement.sql);
    const params = (statement.params ?? []).map(bindable);
    if (prepared.reader) {
      return prepared.all(params);
    }
    prepared.run(params);
    return [];
  };

  const driver = {
    database,
    failWhen: undefined,
    query: async statement => run(statement),
    batch: async statements =>
      database.transaction(() => statements.forEach(run))(),
  };
  return driver;
}

export const isWrite = ({ sql }) =>
  /^\s*(INSERT|UPDATE|DELETE|CREATE)/.test(sql);
