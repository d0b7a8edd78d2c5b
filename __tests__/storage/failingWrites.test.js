import { restoreBackup } from '../../src/api/backups';
import { migrate } from '../../src/api/database/migrate';
import { initialSchema } from '../../src/api/database/migrations/001-initial';
import {
  checkIn,
  deleteForecast,
  saveForecast,
  undoCheckIn,
} from '../../src/api/forecasts';
import {
  deleteInquiry,
  saveInquiry,
  setFollowedUp,
} from '../../src/api/inquiries';
import {
  deleteProgram,
  listPrograms,
  saveProgram,
} from '../../src/api/programs';
import {
  changeQuoteStatus,
  deleteQuote,
  expireQuotes,
  saveQuote,
} from '../../src/api/quotes';
import { saveRemembered } from '../../src/api/remembered';
import { removeSamples, seedOnce } from '../../src/api/samples';
import {
  deleteUnfinishedQuote,
  saveUnfinishedQuote,
} from '../../src/api/unfinishedQuotes';
import { deleteAllData, openWorkspace } from '../../src/api/workspace';
import { lineForProgram } from '../../src/rules/quotes/lines';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import {
  goalInput,
  inquiryInput,
  unfinishedForm,
} from '../support/generatedInputs';
import { memoryDriver } from '../support/memoryDriver';
import { randomSource } from '../support/random';
import {
  aLine,
  aProgramInput,
  aQuoteInput,
  MONDAY,
  on,
  openEmptyWorkspace,
} from '../support/records';
import {
  allRows,
  backupText,
  fileOf,
  ignoreProgress,
  userRows,
} from '../support/storedData';

const random = randomSource(1);
const goal = goalInput(random, MONDAY.today);
const inquiry = inquiryInput(random);
const LONG = 'Long enough to need a page of its own. '.repeat(250).trim();
const longQuote = aQuoteInput({ notes: LONG, lines: [aLine(), aLine()] });
const unfinished = id => ({
  id,
  quoteId: null,
  form: unfinishedForm(random, MONDAY.today),
  updatedAt: MONDAY.now,
});

let otherBackup;
beforeAll(async () => {
  await openEmptyWorkspace();
  await storeWorkspace(generateWorkspace({ quotes: 25 }));
  otherBackup = await backupText();
});

async function openUsedWorkspace() {
  const driver = await openEmptyWorkspace();
  await seedOnce(MONDAY);
  const [sample] = await listPrograms({ search: '', category: 'all' }, 0);
  const lines = [lineForProgram(sample)];
  await saveQuote('quote', aQuoteInput({ lines }), MONDAY);
  await saveProgram('program', aProgramInput(), MONDAY);
  await saveForecast('goal', goal, MONDAY);
  await checkIn({ id: 'second', goalId: 'goal' }, goal, MONDAY);
  await saveInquiry('inquiry', inquiry, MONDAY);
  await saveUnfinishedQuote(unfinished('form'));
  return driver;
}

const WRITES = {
  'a new quote': () => saveQuote('form', longQuote, MONDAY),
  'an edited quote': () => saveQuote('quote', longQuote, MONDAY),
  'a status change': () =>
    changeQuoteStatus({ id: 'quote', status: 'sent' }, MONDAY),
  'the expiry pass': () => expireQuotes(on('2028-01-01')),
  'deleting a quote': () => deleteQuote('quote'),
  'an unfinished quote': () => saveUnfinishedQuote(unfinished('other')),
  'discarding an unfinished quote': () => deleteUnfinishedQuote('form'),
  'a new program': () =>
    saveProgram('new', aProgramInput({ summary: LONG }), MONDAY),
  'an edited program': () =>
    saveProgram('program', aProgramInput({ summary: LONG }), MONDAY),
  'deleting a program': () => deleteProgram('program'),
  'a new forecast': () => saveForecast('new', goal, MONDAY),
  'a check-in': () => checkIn({ id: 'third', goalId: 'goal' }, goal, MONDAY),
  'undoing a check-in': () => undoCheckIn({ id: 'second', goalId: 'goal' }),
  'deleting a forecast': () => deleteForecast('goal'),
  'a new inquiry': () =>
    saveInquiry('new', { ...inquiry, message: LONG }, MONDAY),
  'following up': () => setFollowedUp('inquiry', true),
  'deleting an inquiry': () => deleteInquiry('inquiry'),
  'a remembered value': () => saveRemembered('preparedBy', 'Zoë'),
  'removing samples': removeSamples,
  'deleting all data': deleteAllData,
  'a restore': () => restoreBackup(fileOf(otherBackup), ignoreProgress),
  'a later migration': () =>
    migrate([
      initialSchema,
      [
        'CREATE TABLE added (a, b)',
        'INSERT INTO added SELECT id, number FROM quotes',
      ],
    ]),
};

/**
 * Fails the first statement, then the second, and so on, reads and COMMIT
 * included, until the write gets through.
 */
async function expectAllOrNothing(driver, work) {
  const before = allRows(driver.database);
  for (let failing = 0; ; failing++) {
    let count = 0;
    let isCommitted = false;
    let hasFailed = false;
    driver.failWhen = ({ sql }) => {
      const fails = count++ === failing && !isCommitted;
      hasFailed ||= fails;
      isCommitted ||= sql === 'COMMIT';
      return fails;
    };
    const error = await work().then(
      () => undefined,
      failure => failure,
    );
    if (!error) {
      expect(hasFailed).toBe(false);
      expect(allRows(driver.database)).not.toEqual(before);
      return;
    }
    expect(error.message).toBe('The disk failed');
    expect(allRows(driver.database)).toEqual(before);
  }
}

describe('when each statement fails in turn, nothing changes', () => {
  test.each(Object.keys(WRITES))('%s', async name =>
    expectAllOrNothing(await openUsedWorkspace(), WRITES[name]),
  );

  test('seeding', async () =>
    expectAllOrNothing(await openEmptyWorkspace(), () => seedOnce(MONDAY)));

  test('creating the database', () => {
    const driver = memoryDriver();
    return expectAllOrNothing(driver, async () => {
      if ((await openWorkspace(async () => driver)) === 'unreadable') {
        throw new Error('The disk failed');
      }
    });
  });
});

describe('on a full disk', () => {
  // Stops the file from growing, which gives a full disk's error. The journal still has room.
  function fillDisk(database) {
    database.exec('VACUUM');
    database.pragma('max_page_count = 1');
  }

  async function expectRefusedUntilThereIsRoom({ database }, work) {
    fillDisk(database);
    const before = allRows(database);
    await expect(work()).rejects.toThrow('disk is full');
    expect(allRows(database)).toEqual(before);
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');

    database.pragma('max_page_count = 100000');
    await work();
    expect(allRows(database)).not.toEqual(before);
  }

  test.each([
    'a new quote',
    'an edited quote',
    'a new program',
    'an edited program',
    'a new inquiry',
    'a restore',
    'a later migration',
  ])('%s is refused whole', async name =>
    expectRefusedUntilThereIsRoom(await openUsedWorkspace(), WRITES[name]),
  );

  test('a first launch leaves nothing half made, and works later', async () => {
    const driver = memoryDriver();
    driver.database.pragma('max_page_count = 10');
    expect(await openWorkspace(async () => driver)).toBe('unreadable');
    expect(allRows(driver.database)).toEqual({});
    driver.database.pragma('max_page_count = 100000');
    expect(await openWorkspace(async () => driver)).toBe('open');
  });

  test('check-ins fill their last page, and the next is refused whole', async () => {
    const { database } = await openUsedWorkspace();
    fillDisk(database);
    let before;
    const checkInForever = async () => {
      for (let count = 0; ; count++) {
        before = allRows(database);
        await checkIn({ id: `n${count}`, goalId: 'goal' }, goal, MONDAY);
      }
    };
    await expect(checkInForever()).rejects.toThrow('disk is full');
    expect(allRows(database)).toEqual(before);
  });

  test('a backup and a delete need no new page', async () => {
    const { database } = await openUsedWorkspace();
    fillDisk(database);
    expect(JSON.parse(await backupText()).quotes).toHaveLength(3);
    await deleteAllData();
    expect(Object.values(userRows(database)).flat()).toEqual([]);
  });
});
