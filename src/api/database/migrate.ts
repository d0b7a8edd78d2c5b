import { inTurn, selectNumber } from './connection';
import { initialSchema } from './migrations/001-initial';

/** Append only: a released migration never changes. */
const MIGRATIONS: string[][] = [initialSchema];

async function storedVersion(): Promise<number> {
  const isEmpty =
    (await selectNumber('SELECT count(*) FROM sqlite_schema')) === 0;
  // Someone else's database has no `meta`, and is refused by this throwing.
  return isEmpty ? 0 : selectNumber('SELECT schemaVersion FROM meta');
}

/** Brings the schema up to date in one transaction. Leaves a newer one alone. */
export function migrate(migrations = MIGRATIONS): Promise<'current' | 'newer'> {
  return inTurn(async commit => {
    const version = await storedVersion();
    if (version < migrations.length) {
      await commit([
        ...migrations
          .slice(version)
          .flatMap(steps => steps.map(sql => ({ sql }))),
        {
          sql: 'UPDATE meta SET schemaVersion = ?',
          params: [migrations.length],
        },
      ]);
    }
    return version > migrations.length ? 'newer' : 'current';
  });
}
