import Papa from 'papaparse';
import { saveForecast } from '../../src/api/forecasts';
import { saveQuote } from '../../src/api/quotes';
import { spreadsheetFile } from '../../src/api/spreadsheets';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import {
  aLine,
  aQuoteInput,
  MONDAY,
  openEmptyWorkspace,
  US_MARKS,
} from '../support/records';
import { ignoreProgress, textOf } from '../support/storedData';

const GERMAN_MARKS = { decimal: ',', grouping: '.' };

const exported = (list, marks = US_MARKS) =>
  textOf(spreadsheetFile(list, MONDAY.today, marks, ignoreProgress));
const rowsOf = (text, delimiter = ',') =>
  Papa.parse(text, { header: true, delimiter, skipEmptyLines: true }).data;

const saveLaunch = changes =>
  saveForecast(
    'goal',
    {
      title: 'Launch',
      totalMilestones: 10,
      completedMilestones: 4,
      remainingUnits: 60,
      weeklyVelocity: 10,
      focusHours: 20,
      efficiencyPct: 20,
      targetDate: '2027-04-26',
      bufferDays: 7,
      ...changes,
    },
    MONDAY,
  );

beforeEach(() => openEmptyWorkspace());

test('a quote is one row of UTF-8 text, plain numbers and ISO dates', async () => {
  const lines = [
    aLine({ unitPriceCents: 244450 }),
    aLine({ description: 'Travel', quantity: 2, unitPriceCents: 0 }),
  ];
  const client = { clientCompany: 'Café Müller', clientPhone: '+1 555 0100' };
  await saveQuote(
    'a',
    aQuoteInput({
      ...client,
      lines,
      discountPct: 7,
      notes: 'Said "yes", twice',
    }),
    MONDAY,
  );
  expect(await exported('quotes')).toBe(
    '\uFEFFQuote number,Status,Company,Client name,E-mail,Phone,Issued,Valid until,Currency,Subtotal,Discount %,Discount,Total,Lines,Notes,Sample\r\n' +
      "Q-2027-0001,Draft,Café Müller,Ann Lee,ann@example.com,'+1 555 0100,2027-03-01,2027-03-31,USD,2444.5,7,171.11,2273.39," +
      '"1 × Workshop\n2 × Travel","Said ""yes"", twice",No\r\n',
  );
});

test.each(
  [
    ...['=1+1', '+1 555 0100', '-2+3', '@SUM(A1)', '＝1+1', '=A1\nsecond line'],
    ...[
      '007',
      '0301234567',
      '1e5',
      '3/4',
      '10-12',
      '2027-03-01',
      '50%',
      'TRUE',
    ],
  ].map(text => [text]),
)('%j stays text', async text => {
  await saveQuote('a', aQuoteInput({ notes: text }), MONDAY);
  expect(rowsOf(await exported('quotes'))[0].Notes).toBe(`'${text}`);
});

test.each(['3M', 'A-1', 'O’Brien & Sons', 'a;b,c\td', '東京 😀'])(
  '%j is written as it is',
  async text => {
    await saveQuote('a', aQuoteInput({ notes: text }), MONDAY);
    expect(rowsOf(await exported('quotes'))[0].Notes).toBe(text);
  },
);

test.each([
  ['JPY', '12345'],
  ['BHD', '12.345'],
])('an amount in %s has that currency’s decimals', async (currency, total) => {
  const lines = [aLine({ unitPriceCents: 12345 })];
  await saveQuote(
    'a',
    aQuoteInput({ currency, lines, discountPct: 1e-12 }),
    MONDAY,
  );
  expect(rowsOf(await exported('quotes'))).toMatchObject([
    { Total: total, 'Discount %': '0.000000000001' },
  ]);
});

test('a forecast keeps its negative figures as numbers', async () => {
  await saveLaunch();
  expect((await exported('forecasts')).split('\r\n')[1]).toBe(
    'Launch,2027-03-01,10,4,60,10,20,20,2027-04-26,7,40,12,5,2027-04-12,8.57,-14,0',
  );
});

test('where decimals take a comma, cells are parted by semicolons', async () => {
  await saveLaunch({ efficiencyPct: -2.5, targetDate: '2027-03-04' });
  expect(rowsOf(await exported('forecasts', GERMAN_MARKS), ';')).toMatchObject([
    {
      'Efficiency adjustment %': '-2,5',
      'Required velocity': 'Not achievable',
    },
  ]);
});

test('every record is exported once, in order', async () => {
  expect(rowsOf(await exported('quotes'))).toEqual([]);
  const lists = generateWorkspace({ quotes: 200 });
  await storeWorkspace(lists);
  expect(
    rowsOf(await exported('quotes')).map(row => [
      row['Quote number'],
      row.Company,
    ]),
  ).toEqual(lists.quotes.map(quote => [quote.number, quote.clientCompany]));
  expect(rowsOf(await exported('forecasts'))).toHaveLength(100);
});
