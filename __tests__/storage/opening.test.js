import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { connect, selectNumber } from '../../src/api/database/connection';
import { migrate } from '../../src/api/database/migrate';
import { initialSchema } from '../../src/api/database/migrations/001-initial';
import { openWorkspace } from '../../src/api/workspace';
import { DRIVERS, phoneDriver } from '../support/drivers';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import { memoryDriver, openDatabase } from '../support/memoryDriver';
import { openEmptyWorkspace } from '../support/records';
import { scratchFiles } from '../support/storedData';

const scratch = scratchFiles();
const version = () => selectNumber('SELECT schemaVersion FROM meta');

describe.each(DRIVERS)('migrations on the %s driver', (_, open) => {
  const second = ['CREATE TABLE sums (n)', 'INSERT INTO sums VALUES (1)'];
  const third = ['UPDATE sums SET n = n * 10'];
  const fourth = ['UPDATE sums SET n = n + 2'];
  beforeEach(async () => connect(await open()));

  test('run in order, each once', async () => {
    await migrate([initialSchema, second]);
    await migrate([initialSchema, second, third, fourth]);
    expect(await migrate([initialSchema, second, third, fourth])).toBe(
      'current',
    );
    expect(await selectNumber('SELECT sum(n) FROM sums')).toBe(12);
    expect(await version()).toBe(4);
  });

  test('are all undone when a later one fails', async () => {
    await migrate([initialSchema]);
    await expect(
      migrate([initialSchema, second, ['UPDATE absent SET n = 1']]),
    ).rejects.toBeDefined();
    expect(await version()).toBe(1);
    expect(
      await selectNumber(
        "SELECT count(*) FROM sqlite_schema WHERE name = 'sums'",
      ),
    ).toBe(0);
  });
});

const running = sql => file => openDatabase(file).exec(sql).close();

describe.each([
  ['phone', phoneDriver],
  ['test', async file => memoryDriver(file)],
])('on the %s driver, the file is left byte for byte', (_, open) => {
  test.each([
    [
      'from a newer version',
      'newer',
      running('UPDATE meta SET schemaVersion = 99'),
    ],
    ['of another program', 'unreadable', running('DROP TABLE meta')],
    ['that lost its version', 'unreadable', running('DELETE FROM meta')],
    [
      'that is not a database',
      'unreadable',
      file => writeFileSync(file, 'Dear diary. '.repeat(99)),
    ],
    ['that is cut short', 'unreadable', file => truncateSync(file, 5000)],
  ])('%s', async (__, opening, spoil) => {
    const file = scratch('workspace.sqlite');
    const { database } = await openEmptyWorkspace(memoryDriver(file));
    await storeWorkspace(generateWorkspace({ quotes: 3 }));
    database.close();
    spoil(file);
    const bytes = readFileSync(file);

    expect(await openWorkspace(() => open(file))).toBe(opening);
    expect(readFileSync(file).equals(bytes)).toBe(true);
  });
});

test('a database that another tab holds is reported', async () => {
  expect(await openWorkspace(async () => 'in-use')).toBe('in-use');
});
