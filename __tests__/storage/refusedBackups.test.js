import fc from 'fast-check';
import { checkBackup, restoreBackup } from '../../src/api/backups';
import { seedOnce } from '../../src/api/samples';
import {
  BackupRefusal,
  LARGEST_BACKUP_BYTES,
} from '../../src/rules/backup/format';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import { MONDAY, openEmptyWorkspace } from '../support/records';
import {
  allRows,
  backupText,
  fileOf,
  ignoreProgress,
} from '../support/storedData';

let good;
let database;

beforeAll(async () => {
  await openEmptyWorkspace();
  await storeWorkspace(generateWorkspace({ quotes: 6 }));
  good = await backupText();
});

beforeEach(async () => {
  ({ database } = await openEmptyWorkspace());
  await seedOnce(MONDAY);
});

async function expectRefused(file, cause) {
  const before = allRows(database);
  for (const step of [checkBackup, restoreBackup]) {
    const error = await step(file, ignoreProgress).catch(refusal => refusal);
    expect(error).toBeInstanceOf(BackupRefusal);
    expect(error.message).toMatch(cause);
  }
  expect(allRows(database)).toEqual(before);
}

function edited(edit) {
  const backup = JSON.parse(good);
  edit(backup);
  return fileOf(JSON.stringify(backup));
}

/** The value may be a function of the backup. */
const withValue = (path, value) =>
  edited(backup => {
    const keys = path.split('.');
    const last = keys.pop();
    keys.reduce((parent, key) => parent[key], backup)[last] =
      typeof value === 'function' ? value(backup) : value;
  });

test.each([
  ['', /is empty/],
  [' \n', /not a backup/],
  ['{}', /not a backup/],
  ['[]', /not a backup/],
  ['null', /not a backup/],
  ['Quote number,Status\r\n', /not a backup/],
  ['{"name": "other", "version": 7}', /not a backup/],
  ['{"quotes": [{"text": "To be"}], "format": "other"}', /not a backup/],
  ['{"quotes": [{"text": "To be"}]}', /not a backup/],
])('refuses %j', (text, cause) => expectRefused(fileOf(text), cause));

test('refuses a file that is not UTF-8', () =>
  expectRefused({ size: 9, read: async () => false }, /UTF-8/));

test('refuses a file above the limit without reading it', async () => {
  const read = jest.fn();
  await expectRefused({ size: LARGEST_BACKUP_BYTES + 1, read }, /500 MB/);
  expect(read).not.toHaveBeenCalled();
});

test('refuses a file that is cut short, wherever the cut', async () => {
  const ends = fc.integer({ min: good.indexOf(',') + 1, max: good.length - 2 });
  await fc.assert(
    fc.asyncProperty(ends, end =>
      expectRefused(fileOf(good.slice(0, end)), /cut short/),
    ),
    { numRuns: 100, examples: [[good.length - 2], [good.indexOf('"quotes"')]] },
  );
});

test.each([
  [
    'a missing comma',
    text => text.replace('},\n{', '}\n{'),
    /damaged.*“programs”/,
  ],
  ['a surplus comma', text => text.replace('}\n]', '},\n]'), /damaged/],
  ['a second backup after it', text => text + text, /damaged/],
  [
    'a list given twice',
    text => text.replace('"inquiries"', '"quotes": [], "inquiries"'),
    /damaged/,
  ],
])('refuses %s', (_, spoil, cause) =>
  expectRefused(fileOf(spoil(good)), cause),
);

test('refuses a record that never ends, without holding the rest of the file', () =>
  expectRefused(
    fileOf(good.replace('"notes":"', `"notes":"${' '.repeat(70e6)}`), 1e6),
    /damaged/,
  ));

test('says that a file is newer, even where its records come first and do not fit', () =>
  expectRefused(
    edited(backup => {
      backup.quotes[0].status = 'invoiced';
      delete backup.version;
      backup.version = 2;
    }),
    /newer version/,
  ));

test.each([
  ['version', undefined, 'version is missing'],
  ['version', '1', 'version must be a number'],
  ['createdAt', 'today', 'createdAt must be a time'],
  ['inquiries', undefined, 'inquiries is missing'],
  ['quotes', {}, 'quotes must be a list'],
  ['quotes.1', null, 'Quote 2: it must be an object'],
  ['programs.0.title', ' ', 'title is required'],
  ['programs.0.category', 'yoga', 'category must be one of'],
  ['programs.0.durationWeeks', 105, 'between 1 and 104'],
  ['programs.0.priceMaxCents', 1, 'priceMinCents is above priceMaxCents'],
  ['programs.0.outcomes.0', 7, 'outcome 1: it must be text'],
  ['programs.1.id', ({ programs }) => programs[0].id, 'is used twice'],
  ['quotes.1.number', ({ quotes }) => quotes[0].number, /number Q-.* twice/],
  ['quotes.0.number', 'Q-2027-00001', 'number must be like'],
  ['quotes.0.status', 'won', /^Quote 1 \(Q-\d+-0001\): status must be one of/],
  ['quotes.0.clientCompany', '', 'clientCompany is required'],
  ['quotes.0.clientName', 'x'.repeat(201), 'at most 200 characters'],
  ['quotes.0.clientEmail', 'ann@', 'name@example.com'],
  ['quotes.0.validUntil', '2027-02-29', 'validUntil must be a day'],
  ['quotes.0.currency', 'XYZ', 'ISO 4217'],
  ['quotes.0.discountPct', 100.5, 'between 0 and 100'],
  ['quotes.0.totalCents', 1, 'but the lines come to'],
  ['quotes.0.isSample', 0, 'isSample must be one of: true, false'],
  ['quotes.0.lines', [], 'between 1 and 200 lines'],
  ['quotes.0.lines.0.quantity', 0, 'line 1: quantity must be at least 1'],
  ['quotes.0.lines.0.quantity', '2', 'quantity must be a number'],
  ['quotes.0.lines.0.unitPriceCents', 19.99, 'must be a whole number'],
  ['quotes.0.lines.0.quoteId', 'other', 'another quote’s quoteId'],
  ['quotes.0.lines.0.programId', 'gone', 'a program that is missing'],
  ['quotes.1.lines.0.id', ({ quotes }) => quotes[0].lines[0].id, 'twice'],
  [
    'quotes.0.log.1',
    { kind: 'status', from: 'draft', to: 'approved', day: '2027-01-01' },
    'cannot go from draft to approved',
  ],
  ['forecasts.0.completedMilestones', 999, 'above totalMilestones'],
  ['forecasts.0.weeklyVelocity', 0, 'at least 0.01'],
  ['forecasts.0.cutUnits', -1, 'cutUnits'],
  ['forecasts.0.efficiencyPct', -51, 'between −50 and 50'],
  ['forecasts.0.log', ({ forecasts }) => [forecasts[1]], 'another goalId'],
  ['inquiries.0.message', undefined, 'message is missing'],
  ['unfinishedQuotes.0.quoteId', 'gone', 'a quote that is missing'],
  ['unfinishedQuotes.0.form.values.lines', null, 'lines must be a list'],
  ['remembered.0.value', 'dollars', 'currency must be an ISO 4217 code'],
])('refuses %s of %j', (path, value, cause) =>
  expectRefused(withValue(path, value), cause),
);

test('whatever value is changed, a file that passes the check also restores', async () => {
  const pathsOf = (value, path) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap(key => [
          path + key,
          ...pathsOf(value[key], `${path}${key}.`),
        ])
      : [];
  const values = [
    null,
    undefined,
    '',
    'a',
    'a\0\uD800',
    0,
    1,
    -1,
    0.5,
    1e300,
    true,
    [],
    {},
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...pathsOf(JSON.parse(good), '')),
      fc.constantFrom(...values),
      async (path, value) => {
        const file = withValue(path, value);
        const outcome = await checkBackup(file, ignoreProgress).catch(
          error => error,
        );
        expect(outcome instanceof Error).toBe(outcome instanceof BackupRefusal);
        if (outcome.counts) {
          await restoreBackup(file, ignoreProgress);
        }
      },
    ),
    { numRuns: 1500 },
  );
});
