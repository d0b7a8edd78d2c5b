import { restoreBackup } from '../../src/api/backups';
import {
  deleteProgram,
  getProgram,
  listPrograms,
  saveProgram,
} from '../../src/api/programs';
import {
  changeQuoteStatus,
  deleteQuote,
  getQuote,
  saveQuote,
} from '../../src/api/quotes';
import { removeSamples, seedOnce } from '../../src/api/samples';
import { saveUnfinishedQuote } from '../../src/api/unfinishedQuotes';
import { deleteAllData } from '../../src/api/workspace';
import { lineForProgram } from '../../src/rules/quotes/lines';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import { unfinishedForm } from '../support/generatedInputs';
import { memoryDriver } from '../support/memoryDriver';
import { randomSource } from '../support/random';
import {
  aProgramInput,
  aQuoteInput,
  MONDAY,
  openEmptyWorkspace,
} from '../support/records';
import {
  allRows,
  backupText,
  fileOf,
  ignoreProgress,
  scratchFiles,
  userRows,
} from '../support/storedData';

const scratch = scratchFiles();
let database;

async function launch() {
  database?.close();
  ({ database } = await openEmptyWorkspace(memoryDriver(scratch('db'))));
  await seedOnce(MONDAY);
}

const rows = () => userRows(database);
const everyRow = () => Object.values(rows()).flat();
const sampleQuote = status =>
  getQuote(rows().quotes.find(quote => quote.status === status).id);

async function unquotedProgram() {
  const search = 'First-Time Manager';
  return (await listPrograms({ search, category: 'all' }, 0))[0];
}

describe('seeding', () => {
  test('adds programs in both categories and two quotes, once', async () => {
    await launch();
    const { programs, quotes } = rows();
    expect(new Set(programs.map(({ category }) => category)).size).toBe(2);
    expect(quotes.map(({ number }) => number)).toEqual([
      'Q-2027-0001',
      'Q-2027-0002',
    ]);
    expect([...programs, ...quotes].every(({ isSample }) => isSample)).toBe(
      true,
    );

    const seeded = rows();
    await Promise.all([seedOnce(MONDAY), seedOnce(MONDAY)]);
    await launch();
    expect(rows()).toEqual(seeded);
  });

  test.each([
    ['removing the samples', removeSamples],
    ['deleting all data', deleteAllData],
  ])('does not run again after %s', async (_, remove) => {
    await launch();
    await remove();
    await launch();
    expect(everyRow()).toEqual([]);
  });

  test('adds nothing to a database that holds records', async () => {
    ({ database } = await openEmptyWorkspace());
    await saveProgram('own', aProgramInput(), MONDAY);
    await seedOnce(MONDAY);
    await deleteProgram('own');
    await seedOnce(MONDAY);
    expect(everyRow()).toEqual([]);
  });

  test('does not follow the restore of an empty backup', async () => {
    ({ database } = await openEmptyWorkspace());
    await restoreBackup(fileOf(await backupText()), ignoreProgress);
    await seedOnce(MONDAY);
    expect(rows().programs).toEqual([]);
  });
});

describe('removing the samples', () => {
  beforeEach(launch);

  test('keeps a sample program that the user quoted, as their own', async () => {
    const program = await unquotedProgram();
    const lines = [lineForProgram(program)];
    const quote = await saveQuote('own', aQuoteInput({ lines }), MONDAY);

    expect(await removeSamples()).toBe(1);
    expect(rows().programs).toMatchObject([{ id: program.id, isSample: 0 }]);
    expect(rows().quotes).toHaveLength(1);
    expect(await getQuote('own')).toEqual(quote);
  });

  test('keeps edited samples, and the programs that they quote', async () => {
    const { id: programId } = await unquotedProgram();
    await saveProgram(programId, aProgramInput(), MONDAY);
    const { id, lines } = await sampleQuote('sent');
    await saveQuote(id, aQuoteInput({ lines }), MONDAY);

    expect(await removeSamples()).toBe(2);
    expect(rows().programs).toHaveLength(3);
    expect(rows().quotes).toMatchObject([{ id, isSample: 0 }]);
  });

  test('removes one whose status alone changed, with its unfinished edit', async () => {
    const { id } = await sampleQuote('sent');
    await changeQuoteStatus({ id, status: 'approved' }, MONDAY);
    await saveUnfinishedQuote({
      id,
      quoteId: id,
      form: unfinishedForm(randomSource(1), MONDAY.today),
      updatedAt: MONDAY.now,
    });

    expect(await removeSamples()).toBe(0);
    expect(everyRow()).toEqual([]);
  });
});

test('a quoted program is refused deletion until its quotes are gone', async () => {
  await launch();
  const program = await unquotedProgram();
  const line = lineForProgram(program);
  await saveQuote('a', aQuoteInput({ lines: [line, line] }), MONDAY);
  await saveQuote('b', aQuoteInput({ lines: [line] }), MONDAY);

  expect(await deleteProgram(program.id)).toEqual({
    isDeleted: false,
    quoteCount: 2,
  });
  expect(await getProgram(program.id)).toEqual(program);
  await Promise.all([deleteQuote('a'), deleteQuote('b')]);
  expect(await deleteProgram(program.id)).toEqual({ isDeleted: true });
  expect(await getProgram(program.id)).toBeNull();
});

test('deleting all data empties every table but meta', async () => {
  ({ database } = await openEmptyWorkspace());
  await storeWorkspace(generateWorkspace({ quotes: 10 }));
  const { meta } = allRows(database);
  // So that a table added later is filled here too.
  expect(Object.values(rows()).every(table => table.length > 0)).toBe(true);

  await deleteAllData();
  expect(everyRow()).toEqual([]);
  expect(allRows(database).meta).toEqual(meta);
});
