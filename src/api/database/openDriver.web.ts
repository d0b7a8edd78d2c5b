import { wrap } from 'comlink';
import type { OpenDriver } from './sqlDriver';
import type { SqliteWorker } from './sqliteWorker.web';

const worker = wrap<SqliteWorker>(
  new Worker(new URL('./sqliteWorker.web.ts', import.meta.url), {
    type: 'module',
  }),
);

export const openDriver: OpenDriver = async () =>
  (await worker.open())
    ? {
        query: statement => worker.query(statement),
        batch: statements => worker.batch(statements),
      }
    : 'in-use';
