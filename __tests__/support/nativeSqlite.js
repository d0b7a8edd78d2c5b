import { openDatabase, rowsOf } from './memoryDriver';

// A stand-in for the C++ object under react-native-nitro-sqlite 9.8.2, written
// from its cpp/operations.cpp and cpp/sqliteExecuteBatch.cpp.

const databases = new Map();

function opened(name) {
  if (!databases.has(name)) {
    throw new Error(`${name} is not open`);
  }
  return databases.get(name);
}

function bindable(value) {
  if (value === undefined) {
    throw new TypeError('Cannot convert "undefined" to any type in variant');
  }
  const isWhole = Number.isInteger(value) && Math.abs(value) < 2 ** 63;
  return isWhole || typeof value === 'boolean' ? BigInt(value) : value;
}

const firstStatement = sql =>
  /^CREATE TRIGGER/.test(sql) ? sql : /^('[^']*'|[^;])*/.exec(sql)[0];

// A row is an unordered map, and its text is read as a C string.
const nativeRow = row =>
  Object.fromEntries(
    Object.entries(row)
      .reverse()
      .map(([column, value]) => [
        column,
        typeof value === 'string' ? value.split('\0')[0] : value,
      ]),
  );

function execute(name, sql, params = []) {
  const first = firstStatement(sql);
  const given = Array.from(params, bindable);
  const slots = first.replace(/'[^']*'/g, '').match(/\?/g) ?? [];
  const bound = slots.map((_, index) => given[index] ?? null);
  return rowsOf(opened(name), first, bound).map(nativeRow);
}

export const nativeSqlite = {
  /** The file that the next `open` uses. */
  file: ':memory:',
  open(name) {
    if (databases.has(name)) {
      throw new Error(`${name} is already open`);
    }
    databases.set(name, openDatabase(nativeSqlite.file));
  },
  close(name) {
    opened(name).close();
    databases.delete(name);
  },
  executeAsync: async (name, sql, params) => ({
    results: execute(name, sql, params),
  }),
  async executeBatchAsync(name, commands) {
    if (commands.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    try {
      execute(name, 'BEGIN EXCLUSIVE TRANSACTION');
      commands.forEach(({ query, params }) => execute(name, query, params));
      execute(name, 'COMMIT');
    } catch (error) {
      if (opened(name).inTransaction) {
        execute(name, 'ROLLBACK');
      }
      throw error;
    }
    return {};
  },
};
