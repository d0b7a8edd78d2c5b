import fc from 'fast-check';
import { backupFile, checkBackup, restoreBackup } from '../../src/api/backups';
import { connect } from '../../src/api/database/connection';
import { migrate } from '../../src/api/database/migrate';
import { saveForecast } from '../../src/api/forecasts';
import { saveProgram } from '../../src/api/programs';
import { listQuotes } from '../../src/api/quoteLists';
import { saveQuote } from '../../src/api/quotes';
import { getRemembered, saveRemembered } from '../../src/api/remembered';
import { seedOnce } from '../../src/api/samples';
import { saveUnfinishedQuote } from '../../src/api/unfinishedQuotes';
import { deleteAllData } from '../../src/api/workspace';
import { LIMITS } from '../../src/constants/limits';
import { LARGEST_BACKUP_BYTES } from '../../src/rules/backup/format';
import { cleanLine, cleanParagraphs } from '../../src/rules/text';
import { DRIVERS } from '../support/drivers';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import { goalInput, several, unfinishedForm } from '../support/generatedInputs';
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
  backupText,
  fileOf,
  ignoreProgress,
  userRows,
} from '../support/storedData';

const restore = (text, pieceLength) =>
  restoreBackup(fileOf(text, pieceLength), ignoreProgress);

let database;
beforeEach(async () => {
  ({ database } = await openEmptyWorkspace());
});

async function expectRoundTrip(rewrite = text => text, pieceLength = 4096) {
  const text = await backupText();
  await saveRemembered('lastBackupOn', MONDAY.today);
  const before = userRows(database);
  await deleteAllData();
  await restore(rewrite(text), pieceLength);
  expect(userRows(database)).toEqual(before);
}

describe('back up, delete all and restore gives identical rows', () => {
  test.each([0, 1, 49, 50, 51, 600])(
    'with %i generated quotes',
    async quotes => {
      await storeWorkspace(generateWorkspace({ quotes, seed: quotes }));
      await expectRoundTrip();
    },
  );

  test('with nothing stored', () => expectRoundTrip());

  test('with the samples', async () => {
    await seedOnce(MONDAY);
    await expectRoundTrip();
  });

  test('at every limit', async () => {
    const [short, long] = ['😀'.repeat(200), '"\\'.repeat(5000)];
    const lines = several(LIMITS.quoteLines, index =>
      aLine({
        description: short,
        quantity: index ? LIMITS.quantity : 1,
        unitPriceCents: index ? 0 : LIMITS.amount,
      }),
    );
    await saveQuote(
      'a',
      aQuoteInput({
        clientCompany: short,
        notes: long,
        lines,
        discountPct: 1e-12,
        validUntil: '9999-12-31',
      }),
      MONDAY,
    );
    await saveProgram(
      'b',
      aProgramInput({ summary: long, priceMaxCents: LIMITS.amount }),
      MONDAY,
    );
    const goal = goalInput(randomSource(1), MONDAY.today);
    const fastest = {
      remainingUnits: 1e6,
      weeklyVelocity: 999999.99,
      efficiencyPct: 49.99,
      bufferDays: 0,
      targetDate: '2027-03-02',
    };
    await saveForecast('c', { ...goal, ...fastest }, MONDAY);
    await expectRoundTrip();
  });

  test('with any text that can be typed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({
          unit: fc.oneof(
            fc.constantFrom(...'"\\{}[],:\n \0\uD83D'),
            fc.string({ unit: 'binary', maxLength: 1 }),
          ),
        }),
        fc.integer({ min: 1, max: 300 }),
        async (typed, pieceLength) => {
          const input = {
            clientName: cleanLine(typed),
            notes: cleanParagraphs(typed),
          };
          await saveQuote('a', aQuoteInput(input), MONDAY);
          const form = unfinishedForm(randomSource(1), MONDAY.today);
          form.values.notes = typed;
          await saveUnfinishedQuote({
            id: 'a',
            quoteId: 'a',
            form,
            updatedAt: MONDAY.now,
          });
          await saveRemembered('lastBackupOn', MONDAY.today);
          const text = await backupText();
          await deleteAllData();
          await restore(text, pieceLength);
          expect(await backupText()).toBe(text);
          expect(JSON.parse(text)).toMatchObject({
            quotes: [input],
            unfinishedQuotes: [{ form }],
          });
        },
      ),
      { numRuns: 100 },
    ));

  const withKeys = arrange => text =>
    JSON.stringify(JSON.parse(text), (_, value) =>
      value?.constructor === Object
        ? Object.fromEntries(arrange(Object.entries(value)))
        : value,
    );

  test.each([
    ['a byte-order mark', text => `\uFEFF${text}`],
    ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
    ['one line', withKeys(entries => entries)],
    ['tabs', text => JSON.stringify(JSON.parse(text), null, '\t')],
    [
      'sorted keys',
      withKeys(entries => entries.sort(([a], [b]) => (a < b ? -1 : 1))),
    ],
    ['reversed keys', withKeys(entries => entries.reverse())],
    [
      'nulls left out',
      withKeys(entries => entries.filter(([, value]) => value !== null)),
    ],
    [
      'unknown fields',
      withKeys(entries => [...entries, ['extra', [[']', '{']]]]),
    ],
    [
      'escaped letters',
      text =>
        text.replace(
          /[\u0080-\uFFFF]/g,
          letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
        ),
    ],
    [
      'decomposed accents',
      text =>
        text.replace(/^\{"id.*"number".*/gm, line => line.normalize('NFD')),
    ],
    [
      'whole numbers with a point',
      text => text.replace(/("quantity":\d+)/g, '$1.0'),
    ],
    [
      'a space in each time',
      text => text.replace(/(\d)T(\d.{11})Z/g, '$1 $2+0000'),
    ],
    ['times with an offset', text => text.replace(/(\.\d{3})Z"/g, '$1+00:00"')],
    [
      'lines out of order',
      text =>
        JSON.stringify(JSON.parse(text), (key, value) =>
          key === 'lines' ? [...value].reverse() : value,
        ),
    ],
  ])('after saving it again with %s', async (_, rewrite) => {
    await storeWorkspace(generateWorkspace({ quotes: 30 }));
    await expectRoundTrip(rewrite, 97);
  });
});

test.each(DRIVERS)(
  'a backup restores and is written alike on the %s driver',
  async (_, open) => {
    await storeWorkspace(generateWorkspace({ quotes: 80 }));
    const text = await backupText();
    await connect(await open());
    await migrate();
    await seedOnce(MONDAY);
    await restore(text);
    expect(await backupText()).toBe(text);
  },
);

test('the file names its format, and each line its quote and place', async () => {
  await saveQuote('a', aQuoteInput({ lines: [aLine(), aLine()] }), MONDAY);
  expect(JSON.parse(await backupText())).toMatchObject({
    format: 'coaching-workspace-backup',
    version: 1,
    createdAt: MONDAY.now,
    quotes: [
      {
        number: 'Q-2027-0001',
        isSample: false,
        lines: [
          { quoteId: 'a', sortOrder: 0, unitPriceCents: 200000 },
          { quoteId: 'a', sortOrder: 1 },
        ],
      },
    ],
  });
});

test('checking says what a file holds, with progress, and stores nothing', async () => {
  await storeWorkspace(generateWorkspace({ quotes: 20 }));
  const text = await backupText();
  await deleteAllData();
  const fractions = [];
  expect(await checkBackup(fileOf(text), done => fractions.push(done))).toEqual(
    {
      createdAt: MONDAY.now,
      counts: {
        programs: 8,
        quotes: 20,
        forecasts: 10,
        inquiries: 4,
        unfinishedQuotes: 1,
        remembered: 3,
      },
    },
  );
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
  expect(Object.values(userRows(database)).flat()).toEqual([]);
});

test('a restore replaces what was there, and its quotes are searched and numbered on', async () => {
  await saveQuote('a', aQuoteInput({ clientCompany: 'Café Müller' }), MONDAY);
  await saveRemembered('lastBackupOn', '2026-01-01');
  const text = await backupText();
  await saveQuote('b', aQuoteInput(), MONDAY);
  await saveRemembered('preparedBy', 'Zoë');
  await restore(text);

  const found = await listQuotes(
    { search: 'muller', view: 'all' },
    MONDAY.today,
    0,
  );
  expect(found).toMatchObject([{ id: 'a' }]);
  expect(await getRemembered('preparedBy')).toBeNull();
  expect(await getRemembered('lastBackupOn')).toBe(MONDAY.today);
  expect(await saveQuote('c', aQuoteInput(), on('2027-03-02'))).toMatchObject({
    number: 'Q-2027-0002',
  });
});

test('a save during a backup waits, so the file is of one instant', async () => {
  await storeWorkspace(generateWorkspace({ quotes: 120 }));
  const [text] = await Promise.all([
    backupText(),
    saveQuote('late', aQuoteInput(), MONDAY),
  ]);
  expect(JSON.parse(text).quotes).toHaveLength(120);
});

describe('a file that could not be restored is not written', () => {
  test('past the size limit', async () => {
    const file = backupFile(MONDAY, ignoreProgress);
    await file.write(async () => LARGEST_BACKUP_BYTES);
    await expect(
      file.write(async () => LARGEST_BACKUP_BYTES + 1),
    ).rejects.toThrow('at most 500 MB');
  });

  test('with a damaged record, which it names', async () => {
    await saveQuote('a', aQuoteInput(), MONDAY);
    database.exec('UPDATE quotes SET totalCents = 1');
    await expect(backupText()).rejects.toThrow(
      'Quote 1 (Q-2027-0001): totalCents',
    );
  });
});

test('the size limit holds 150,000 typical quotes, with the rest in proportion', async () => {
  await storeWorkspace(generateWorkspace({ quotes: 500 }));
  expect(Buffer.byteLength(await backupText()) * 300).toBeLessThan(
    LARGEST_BACKUP_BYTES,
  );
});
