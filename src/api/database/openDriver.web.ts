import { wrap } from 'comlink';
import type { OpenDriver, SqlDriver } from './sqlDriver';
import type { SqliteWorker } from './sqliteWorker.web';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 1500;

// Its worker, if busy, outlives it by two seconds or so, still holding the files.
const ATTEMPTS = 12;
const BETWEEN_ATTEMPTS_MS = 400;

function startWorker(): Worker {
  return new Worker(new URL('./sqliteWorker.web.ts', import.meta.url), {
    type: 'module',
  });
}

let worker = startWorker();
let holdsLock = false;
let driver: SqlDriver | undefined;

function holdLockUntilClosed(): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request(
        'workspace',
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve(true)),
      )
      .catch(() => resolve(false));
  });
}

async function openInWorker(attemptsLeft: number): Promise<SqlDriver> {
  const sqlite = wrap<SqliteWorker>(worker);
  try {
    await sqlite.open();
    return {
      query: statement => sqlite.query(statement),
      batch: statements => sqlite.batch(statements),
    };
  } catch (error) {
    // A failed start may keep some of the files, until its worker ends.
    worker.terminate();
    worker = startWorker();
    const isHeld = (error as Error).name === 'NoModificationAllowedError';
    if (!isHeld || attemptsLeft === 1) {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, BETWEEN_ATTEMPTS_MS));
    return openInWorker(attemptsLeft - 1);
  }
}

const tryToOpen: OpenDriver = async () => {
  holdsLock ||= await holdLockUntilClosed();
  return holdsLock ? (driver ??= await openInWorker(ATTEMPTS)) : 'in-use';
};

// Begun at once, so that SQLite opens while the app's own code is loading.
const earlyAttempts = [tryToOpen()];
earlyAttempts[0]?.catch(() => {});

export const openDriver: OpenDriver = () => earlyAttempts.pop() ?? tryToOpen();
