import { inTurn, select, selectNumber } from './connection';

/** About 300 quotes. Rewriting this much holds up no tap. */
const QUICK_BYTES = 1_000_000;

/**
 * A delete zeroes its rows, but not the stale copies that SQLite left in the
 * unused parts of pages when it moved those rows about. Only rewriting the file
 * removes them, and every query waits for that, so it is not part of the delete.
 *
 * Never rejects: the file stays marked, and a later call tries again.
 */
export function eraseRemnants({ onlyIfQuick = false } = {}): Promise<void> {
  return inTurn(async commit => {
    if (!(await selectNumber('SELECT hasRemnants FROM meta'))) {
      return;
    }
    const bytes = await selectNumber(
      'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
    );
    if (bytes <= QUICK_BYTES || !onlyIfQuick) {
      await select('VACUUM');
      await commit([{ sql: 'UPDATE meta SET hasRemnants = 0' }]);
    }
  }).catch(() => {});
}
