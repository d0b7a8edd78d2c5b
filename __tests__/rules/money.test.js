import fc from 'fast-check';
import {
  CURRENCIES,
  digitsOf,
  findCurrencies,
} from '../../src/rules/currencies';
import { formatMoney } from '../../src/rules/money';
import { fitBudget } from '../../src/rules/quotes/budget';
import {
  afterDiscount,
  discountToFit,
  totalsOf,
} from '../../src/rules/quotes/totals';
import { GERMAN_MARKS, US_MARKS } from '../support/records';
import { WORKED_TOTALS } from '../support/workedTotals';

const WHOLE = 10n ** 14n;

/** An independent total in BigInt, from a discount in trillionths of a percent. */
const exactTotal = (subtotal, trillionths) =>
  Number((BigInt(subtotal) * (WHOLE - trillionths) + WHOLE / 2n) / WHOLE);
const trillionthsOf = discountPct =>
  BigInt(discountPct.toFixed(12).replace('.', ''));

const subtotals = fc.oneof(
  fc.integer({ min: 0, max: 2000 }),
  fc.integer({ min: 0, max: 10 ** 7 }),
  fc.integer({ min: 10 ** 13 - 10 ** 9, max: 10 ** 13 }),
);
const subtotalsWithBudget = subtotals.chain(subtotal =>
  fc.tuple(fc.constant(subtotal), fc.integer({ min: 0, max: subtotal })),
);

describe('totals', () => {
  test.each(WORKED_TOTALS)(
    '%j at %d%',
    (pairs, discountPct, subtotalCents, discountCents, totalCents) => {
      const lines = pairs.map(([quantity, unitPriceCents]) => ({
        quantity,
        unitPriceCents,
      }));
      expect(totalsOf(lines, discountPct)).toEqual({
        subtotalCents,
        discountCents,
        totalCents,
      });
    },
  );

  test('are exact for any subtotal and any discount of twelve decimals', () => {
    fc.assert(
      fc.property(
        subtotals,
        fc.bigInt({ min: 0n, max: WHOLE }),
        (subtotal, trillionths) => {
          expect(afterDiscount(subtotal, Number(`${trillionths}e-12`))).toBe(
            exactTotal(subtotal, trillionths),
          );
        },
      ),
    );
  });
});

describe('fit to total', () => {
  test.each([
    [1350000, 1200000, 11.1111],
    [400000, 360000, 10],
    [400000, 400000, 0],
    [400000, 0, 100],
    [0, 0, 0],
    [3, 2, 33],
  ])('%d down to %d takes %d%', (subtotal, budget, discountPct) => {
    expect(discountToFit(subtotal, budget)).toBe(discountPct);
  });

  test('is exact for any budget, and no shorter discount would be', () => {
    fc.assert(
      fc.property(subtotalsWithBudget, ([subtotal, budget]) => {
        const found = trillionthsOf(discountToFit(subtotal, budget));
        expect(exactTotal(subtotal, found)).toBe(budget);

        const step =
          10n ** BigInt(/0{0,12}$/.exec(`000000000000${found}`)[0].length + 1);
        const below = (found / step) * step;
        const shorter = step > 10n ** 12n ? [] : [below, below + step];
        expect(
          shorter.map(candidate => exactTotal(subtotal, candidate)),
        ).not.toContain(budget);
      }),
      { numRuns: 3000 },
    );
  });

  test('a budget above the subtotal is an error that names it', () => {
    expect(fitBudget('13,500.01', 1350000, 'USD', US_MARKS)).toEqual({
      problem: 'Budget is above the subtotal of $13,500.00.',
    });
  });
});

describe('currencies', () => {
  test.each([
    [360000, 'USD', US_MARKS, '$3,600.00'],
    [360000, 'EUR', GERMAN_MARKS, '€3.600,00'],
    [360000, 'JPY', US_MARKS, '¥360,000'],
    [1234567, 'BHD', US_MARKS, 'BHD\u00A01,234.567'],
    [5, 'CAD', US_MARKS, 'CAD\u00A00.05'],
    ['10009999999998999', 'USD', US_MARKS, '$100,099,999,999,989.99'],
  ])('%s in %s', (cents, currency, marks, shown) => {
    expect(formatMoney(cents, currency, marks)).toBe(shown);
  });

  test('digits are ISO 4217’s, also where Intl differs', () => {
    expect(['JPY', 'BHD', 'IQD', 'HUF', 'IDR', 'COP'].map(digitsOf)).toEqual([
      0, 3, 3, 2, 2, 2,
    ]);
  });

  // Stored amounts depend on this table: a new one must not drop a code or move its digits.
  test('the table is the one that stored data was written with', () => {
    const sum = CURRENCIES.reduce((total, { digits }) => total + digits, 0);
    expect([CURRENCIES.length, sum]).toEqual([166, 309]);
  });

  test('a search finds a currency by code or name, the exact code first', () => {
    expect(findCurrencies('all', 'USD')[0].code).toBe('ALL');
    expect(findCurrencies('swiss', 'USD').map(({ code }) => code)).toEqual([
      'CHF',
    ]);
    expect(findCurrencies('', 'PLN')[0].code).toBe('PLN');
  });
});
