import fc from 'fast-check';
import { numberMarksOf } from '../../src/rules/decimals';
import { priceRule, toMajorUnits, toMinorUnits } from '../../src/rules/money';
import { DISCOUNT_RULE, QUANTITY_RULE } from '../../src/rules/quotes/totals';
import {
  fieldText,
  readNumber,
  refigured,
  tidyNumber,
} from '../../src/rules/typedNumbers';
import {
  EVERY_DEVICE,
  FRENCH_MARKS,
  GERMAN_MARKS,
  SWISS_MARKS,
  US_MARKS,
} from '../support/records';

const price = currency => priceRule('Price', currency);
const USD = price('USD');
const BHD = price('BHD');
const SIGNED = {
  label: 'Efficiency',
  decimals: 2,
  min: -50,
  max: 50,
  isPercent: true,
};

test.each([
  ['2,000.00', USD, 2000],
  ['2.000,00', USD, 2000],
  ['2 000,00', USD, 2000],
  ['2\u202F000,00', USD, 2000],
  ["2'000.00", USD, 2000],
  ['2’000', USD, 2000],
  ['2,00,000.00', USD, 200000],
  ['1,000,000', USD, 1000000],
  ['1.000.000', USD, 1000000],
  [' 2000 ', USD, 2000],
  ['1250,50', USD, 1250.5],
  ['12.50', USD, 12.5],
  ['7,5', USD, 7.5],
  ['.5', USD, 0.5],
  ['0,125', BHD, 0.125],
  ['5.', USD, 5],
  ['$2,000.00', USD, 2000],
  ['US$ 20', USD, 20],
  ['USD 2000', USD, 2000],
  ['2000 usd', USD, 2000],
  ['2.000,50 €', price('EUR'), 2000.5],
  ['Rs.50', price('INR'), 50],
  ['500 kr.', price('DKK'), 500],
  ['$50', price('CAD'), 50],
  ['￥２０００', price('JPY'), 2000],
  ['2,000.00', price('JPY'), 2000],
  ['10%', DISCOUNT_RULE, 10],
  ['10 %', DISCOUNT_RULE, 10],
  ['', DISCOUNT_RULE, 0],
  ['+20', SIGNED, 20],
  ['−20', SIGNED, -20],
  ['- 20%', SIGNED, -20],
  ['-0', SIGNED, 0],
  ['１２．５', USD, 12.5],
  ['٢٬٠٠٠٫٥', USD, 2000.5],
  ['۱۲', QUANTITY_RULE, 12],
  ['\u200E12\u200F', QUANTITY_RULE, 12],
])('%j reads the same on any device', (typed, rule, value) => {
  for (const marks of EVERY_DEVICE) {
    expect(readNumber(typed, rule, marks)).toEqual({ value });
  }
});

test.each([
  ['1,2,3', USD, 'Price has a separator in the wrong place.'],
  ['1,000,00', USD, 'Price has a separator in the wrong place.'],
  ['1.000,000.00', USD, 'Price has a separator in the wrong place.'],
  ['12 50', USD, 'Price has a separator in the wrong place.'],
  ['1e3', USD, 'Price must be a number, in digits only.'],
  ['--5', SIGNED, 'Efficiency must be a number, in digits only.'],
  ['12abc', USD, 'Price must be a number. Remove “abc”.'],
  ['2k', USD, 'Price must be a number. Remove “k”.'],
  ['10²', USD, 'Price must be a number. Remove “²”.'],
  ['10%', USD, 'Price must be a number. Remove “%”.'],
  ['$10', DISCOUNT_RULE, 'Discount must be a number. Remove “$”.'],
  ['€20', USD, 'This amount is in USD, not €.'],
  ['20 EUR', USD, 'This amount is in USD, not EUR.'],
  ['1.5', QUANTITY_RULE, 'Quantity must be a whole number.'],
  ['0', QUANTITY_RULE, 'Quantity must be at least 1.'],
  ['-5', USD, 'Price must be at least 0.'],
  ['100.01', DISCOUNT_RULE, 'Discount must be between 0 and 100.'],
  ['1.0000000000001', DISCOUNT_RULE, 'Discount can have at most 12 decimals.'],
  ['0.125', USD, 'Price can have at most 2 decimals in USD.'],
  ['1234.500', USD, 'Price can have at most 2 decimals in USD.'],
  ['12.5', price('JPY'), 'Price must be a whole number in JPY.'],
  [' ', USD, 'Price is required.'],
])('%j is refused on any device, with its cause', (typed, rule, problem) => {
  for (const marks of EVERY_DEVICE) {
    expect(readNumber(typed, rule, marks)).toEqual({ problem });
  }
});

test.each([
  ['2,000', USD, US_MARKS, { value: 2000 }],
  ['$2,000', USD, US_MARKS, { value: 2000 }],
  ['2.000', USD, GERMAN_MARKS, { value: 2000 }],
  ['2.000', BHD, US_MARKS, { value: 2 }],
  [
    '2.000',
    USD,
    US_MARKS,
    { problem: 'Price can have at most 2 decimals in USD.' },
  ],
  [
    '2,000',
    QUANTITY_RULE,
    GERMAN_MARKS,
    { problem: 'Quantity must be a whole number.' },
  ],
  [
    '2.000',
    USD,
    FRENCH_MARKS,
    { problem: 'Is 2.000 thousands or a decimal? Type 2000 or 2,000.' },
  ],
  [
    '2,000',
    USD,
    SWISS_MARKS,
    { problem: 'Is 2,000 thousands or a decimal? Type 2000 or 2.000.' },
  ],
  [
    '1000001',
    QUANTITY_RULE,
    US_MARKS,
    { problem: 'Quantity must be between 1 and 1,000,000.' },
  ],
  [
    '9'.repeat(400),
    QUANTITY_RULE,
    US_MARKS,
    { problem: 'Quantity must be between 1 and 1,000,000.' },
  ],
])('case %# depends on the device', (typed, rule, marks, reading) => {
  expect(readNumber(typed, rule, marks)).toEqual(reading);
});

const devices = fc.constantFrom(...EVERY_DEVICE);

test('a stored price reads back unchanged from its field', () => {
  const cents = fc.oneof(
    fc.integer({ min: 0, max: 10 ** 6 }),
    fc.integer({ min: 0, max: 10 ** 13 }),
  );
  fc.assert(
    fc.property(
      cents,
      fc.constantFrom('USD', 'JPY', 'BHD', 'CLF'),
      devices,
      (stored, currency, marks) => {
        const shown = fieldText(
          toMajorUnits(stored, currency),
          price(currency),
          marks,
        );
        expect(
          toMinorUnits(
            readNumber(shown, price(currency), marks).value,
            currency,
          ),
        ).toBe(stored);
      },
    ),
  );
});

test('a stored discount reads back unchanged from its field', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10 ** 14 }),
      fc.integer({ min: 0, max: 12 }),
      devices,
      (digits, places, marks) => {
        const stored = Number(Number(`${digits}e-12`).toFixed(places));
        expect(
          readNumber(
            fieldText(stored, DISCOUNT_RULE, marks),
            DISCOUNT_RULE,
            marks,
          ),
        ).toEqual({ value: stored });
      },
    ),
  );
});

test('a dollar figure written on one device is read right on another, or refused', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10 ** 8 }),
      fc.boolean(),
      devices,
      devices,
      (dollars, withCents, writer, reader) => {
        const { value = dollars } = readNumber(
          fieldText(dollars, withCents ? USD : QUANTITY_RULE, writer),
          USD,
          reader,
        );
        expect(value).toBe(dollars);
      },
    ),
  );
});

test('any text gives a number within the rule, or a problem', () => {
  const keys = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+$%e٫") });
  fc.assert(
    fc.property(
      fc.oneof(keys, fc.string({ unit: 'binary' })),
      devices,
      (typed, marks) => {
        const { value, problem } = readNumber(typed, USD, marks);
        expect(
          problem ? value === undefined : value >= 0 && value <= USD.max,
        ).toBe(true);
      },
    ),
    { numRuns: 3000 },
  );
});

test('a field that is left shows the figure as it was read', () => {
  expect(
    ['2 000,5', '1e3', ''].map(typed => tidyNumber(typed, USD, US_MARKS)),
  ).toEqual(['2,000.50', '1e3', '']);
});

test('in another currency a figure stays, and its decimals are checked again', () => {
  expect(refigured('2,000.00', USD, price('JPY'), US_MARKS)).toBe('2,000');
  expect(refigured('2.000', BHD, USD, US_MARKS)).toBe('2.00');
  expect(refigured('19.99', USD, price('JPY'), US_MARKS)).toBe('19.99');
});

test('a system’s separators narrow to marks that can be typed and printed', () => {
  expect([
    numberMarksOf(',', '\u202F'),
    numberMarksOf('.', "'"),
    numberMarksOf('٫', '٬'),
    numberMarksOf(',', ''),
  ]).toEqual([FRENCH_MARKS, SWISS_MARKS, US_MARKS, GERMAN_MARKS]);
});
