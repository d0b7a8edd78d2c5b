import fc from 'fast-check';
import {
  emptyProgram,
  programInputOf,
  programSchema,
  typedProgram,
} from '../../src/rules/programForm';
import {
  quoteInputOf,
  quoteSchema,
  retypedQuote,
  typedQuote,
} from '../../src/rules/quotes/form';
import { outsideRange } from '../../src/rules/quotes/lines';
import {
  nextStatuses,
  validityOf,
  wasEverSent,
} from '../../src/rules/quotes/status';
import { QUOTE_STATUSES } from '../../src/types/quotes';
import {
  aLine,
  aProgramInput,
  aQuoteInput,
  EVERY_DEVICE,
  GERMAN_MARKS,
  MONDAY,
  US_MARKS,
} from '../support/records';

function problemsOf(schema, values) {
  try {
    schema.validateSync(values, {
      abortEarly: false,
      context: { marks: US_MARKS, today: MONDAY.today },
    });
    return [];
  } catch (error) {
    return error.errors;
  }
}

describe('the quote form', () => {
  const typed = typedQuote(aQuoteInput(), US_MARKS);
  const withLine = changes => ({ lines: [{ ...typed.lines[0], ...changes }] });

  test.each([
    [{ clientCompany: '  ' }, 'Company is required.'],
    [
      { clientName: 'x'.repeat(201) },
      'Client name can hold at most 200 characters.',
    ],
    [
      { notes: 'x'.repeat(10_001) },
      'Notes can hold at most 10,000 characters.',
    ],
    [{ clientEmail: 'ann@acme' }, 'E-mail must look like name@example.com.'],
    [
      { clientEmail: 'a@example.com, b@example.com' },
      'E-mail must look like name@example.com.',
    ],
    [{ validUntil: '2027-02-28' }, 'Valid until must be today or later.'],
    [{ discountPct: '101' }, 'Discount must be between 0 and 100.'],
    [{ lines: [] }, 'A quote needs at least one line.'],
    [
      { lines: Array(201).fill(typed.lines[0]) },
      'A quote can have at most 200 lines.',
    ],
    [withLine({ description: '' }), 'Description is required.'],
    [
      withLine({ unitPrice: '5${path}' }),
      'Unit price must be a number. Remove “${path}”.',
    ],
    [
      withLine({ quantity: '1000000', unitPrice: '100000.01' }),
      'The subtotal can be at most $100,000,000,000.00.',
    ],
    [
      { currency: 'JPY', ...withLine({ unitPrice: '19.99' }) },
      'Unit price must be a whole number in JPY.',
    ],
  ])('refuses case %#', (changes, problem) => {
    expect(problemsOf(quoteSchema(true), { ...typed, ...changes })).toEqual([
      problem,
    ]);
  });

  test('accepts each limit itself, counting an emoji as one character', () => {
    const changes = {
      clientName: '😀'.repeat(200),
      validUntil: MONDAY.today,
      ...withLine({ quantity: '1000000', unitPrice: '100000' }),
    };
    expect(problemsOf(quoteSchema(true), { ...typed, ...changes })).toEqual([]);
  });

  test('a closed quote may keep a past date', () => {
    expect(
      problemsOf(quoteSchema(false), { ...typed, validUntil: '2020-01-01' }),
    ).toEqual([]);
  });

  test('text as people paste it is stored clean', () => {
    const pasted = {
      clientCompany: ' Cafe\u0301\t Müller\0 ',
      clientEmail: 'Ann Lee <Ann.Lee+q@sub.example.co.uk> ',
      clientPhone: ' ',
      notes: 'a\r\nb\n',
    };
    expect(quoteInputOf({ ...typed, ...pasted }, US_MARKS)).toMatchObject({
      clientCompany: 'Café Müller',
      clientEmail: 'Ann.Lee+q@sub.example.co.uk',
      clientPhone: null,
      notes: 'a\nb',
    });
  });

  test('opening a quote and saving it changes no figure, even if the locale changes meanwhile', () => {
    const lines = fc.array(
      fc
        .record({
          quantity: fc.integer({ min: 1, max: 5000 }),
          unitPriceCents: fc.integer({ min: 0, max: 10 ** 6 }),
        })
        .map(aLine),
      { minLength: 1 },
    );
    const quotes = fc
      .record({
        lines,
        currency: fc.constantFrom('USD', 'JPY', 'BHD'),
        discountPct: fc.integer({ min: 0, max: 100_000 }).map(n => n / 1000),
      })
      .map(aQuoteInput);
    const devices = fc.constantFrom(...EVERY_DEVICE);
    fc.assert(
      fc.property(quotes, devices, devices, (quote, before, after) => {
        expect(
          quoteInputOf(
            retypedQuote(typedQuote(quote, before), before, after),
            after,
          ),
        ).toEqual(quote);
      }),
    );
  });
});

describe('the program form', () => {
  const typed = typedProgram(aProgramInput(), US_MARKS);

  test.each([
    [
      { priceMax: '1,999.99' },
      'Maximum price cannot be below the minimum price.',
    ],
    [{ durationWeeks: '0' }, 'Duration weeks must be between 1 and 104.'],
    [{ durationWeeks: '105' }, 'Duration weeks must be between 1 and 104.'],
  ])('refuses %j', (changes, problem) => {
    expect(problemsOf(programSchema, { ...typed, ...changes })).toEqual([
      problem,
    ]);
  });

  test('needs a title, a duration, sessions and both prices', () => {
    expect(problemsOf(programSchema, emptyProgram('USD'))).toHaveLength(5);
  });

  test('reads one outcome a line, without pasted bullets or blank lines', () => {
    expect(
      programInputOf(
        { ...typed, outcomes: '• One\r\n\r\n- Two \n-5% churn' },
        US_MARKS,
      ).outcomes,
    ).toEqual(['One', 'Two', '-5% churn']);
  });

  test('saves an unchanged program unchanged', () => {
    const program = aProgramInput({ currency: 'BHD', priceMinCents: 2000 });
    expect(
      programInputOf(typedProgram(program, GERMAN_MARKS), GERMAN_MARKS),
    ).toEqual(program);
  });
});

describe('standing', () => {
  test('the allowed transitions', () => {
    expect(QUOTE_STATUSES.map(nextStatuses)).toEqual([
      ['sent'],
      ['approved', 'declined', 'draft'],
      ['draft'],
      ['draft'],
      ['draft'],
    ]);
  });

  test.each([
    ['sent', '2027-03-09', 'valid', 'Valid until 9 Mar 2027'],
    ['sent', '2027-03-04', 'lapsing', 'Expires in 3 days · 4 Mar 2027'],
    ['draft', '2027-03-01', 'lapsing', 'Expires today · 1 Mar 2027'],
    ['approved', '2027-03-01', 'valid', 'Valid until 1 Mar 2027'],
    ['approved', '2027-02-28', 'passed', 'Was valid until 28 Feb 2027'],
  ])('a %s quote valid until %s', (status, validUntil, state, text) => {
    expect(validityOf({ status, validUntil }, MONDAY.today)).toEqual({
      state,
      text,
    });
  });

  test('a quote taken back to draft was still once sent', () => {
    const log = [{ kind: 'status', from: 'draft', to: 'sent' }];
    expect([
      wasEverSent({ status: 'draft', log }),
      wasEverSent({ status: 'draft', log: [] }),
    ]).toEqual([true, false]);
  });

  test('a price is compared with the range after the discount', () => {
    const program = aProgramInput();
    expect(
      [
        [200000, 0],
        [200000, 1],
        [400000, 0],
        [400000, 20],
      ].map(([cents, pct]) => outsideRange(program, cents, pct)),
    ).toEqual([null, 'below', 'above', null]);
  });
});
