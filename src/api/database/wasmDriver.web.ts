import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, Statement } from './sqlDriver';

export function wasmDriver(database: Database): SqlDriver {
  const run = ({ sql, params }: Statement): unknown[] =>
    database.selectObjects(sql, params?.length ? params : undefined);

  return {
    query: async statement => run(statement),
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
