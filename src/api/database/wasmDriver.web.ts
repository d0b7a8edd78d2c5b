import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, Statement } from './sqlDriver';

/** A phone reads an integer past 2^53 as the nearest number. */
function withoutBigInts(row: Record<string, unknown>): unknown {
  for (const column in row) {
    if (typeof row[column] === 'bigint') {
      row[column] = Number(row[column]);
    }
  }
  return row;
}

export function wasmDriver(database: Database): SqlDriver {
  const run = ({ sql, params }: Statement): Record<string, unknown>[] =>
    database.selectObjects(sql, params?.length ? params : undefined);

  return {
    query: async statement => run(statement).map(withoutBigInts),
    batch: async statements => {
      database.exec('BEGIN');
      try {
        statements.forEach(run);
        database.exec('COMMIT');
      } catch (error) {
        try {
          database.exec('ROLLBACK');
        } catch {
          // A full disk has already rolled back; the first error is the news.
        }
        throw error;
      }
    },
  };
}
