import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { restoreBackup } from '../../src/api/backups';
import { listQuotes } from '../../src/api/quoteLists';
import { saveQuote } from '../../src/api/quotes';
import { seedOnce } from '../../src/api/samples';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import { memoryDriver } from '../support/memoryDriver';
import { aQuoteInput, MONDAY, openEmptyWorkspace } from '../support/records';
import {
  backupText,
  fileOf,
  ignoreProgress,
  scratchFiles,
} from '../support/storedData';

const fixtures = path.join(__dirname, '../fixtures');
const scratch = scratchFiles();

const schemaOf = database =>
  database
    .prepare('SELECT name, sql FROM sqlite_schema ORDER BY name')
    .all()
    .map(({ name, sql }) => `${name}: ${sql?.replace(/\s+/g, ' ')}`);

/** The generated quotes end before the samples' year, so that no number is used twice. */
async function writeFixtures(folder) {
  const { database } = await openEmptyWorkspace();
  await seedOnce(MONDAY);
  await storeWorkspace(generateWorkspace({ quotes: 12, today: '2026-10-01' }));
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'backup.json'), await backupText());
  writeFileSync(path.join(folder, 'workspace.sqlite'), database.serialize());
}

test('the present schema has its fixtures', async () => {
  const { database } = await openEmptyWorkspace();
  const version = database.prepare('SELECT schemaVersion FROM meta').pluck();
  const folder = path.join(fixtures, `version-${version.get()}`);
  if (process.env.WRITE_FIXTURES) {
    await writeFixtures(folder);
  }
  expect(readdirSync(folder)).toEqual(['backup.json', 'workspace.sqlite']);
});

const releases = readdirSync(fixtures).filter(name => /^version-/.test(name));

describe.each(releases)('from %s', release => {
  const fixture = name => path.join(fixtures, release, name);
  const backup = () => readFileSync(fixture('backup.json'), 'utf8');

  async function expectUsableData() {
    const stored = JSON.parse(await backupText());
    expect(stored).toMatchObject({
      ...JSON.parse(backup()),
      version: stored.version,
    });
    const filter = { search: 'whitfield birch', view: 'sent' };
    expect(await listQuotes(filter, MONDAY.today, 0)).toHaveLength(1);
    const quote = await saveQuote('new', aQuoteInput(), MONDAY);
    expect(quote.number).toBe('Q-2027-0003');
  }

  test('a database opens with all its data, and ends up with a new one’s schema', async () => {
    const fresh = schemaOf((await openEmptyWorkspace()).database);
    copyFileSync(fixture('workspace.sqlite'), scratch('db'));
    const { database } = await openEmptyWorkspace(memoryDriver(scratch('db')));
    await seedOnce(MONDAY);
    // If this fails, a migration was edited. See "Changing the schema" in docs/data.md.
    expect(schemaOf(database)).toEqual(fresh);
    await expectUsableData();
  });

  test('a backup restores', async () => {
    await openEmptyWorkspace();
    await restoreBackup(fileOf(backup()), ignoreProgress);
    await expectUsableData();
  });
});
