import { deleteProgram, saveProgram } from '../../src/api/programs';
import { listClients, listQuotes, tallyQuotes } from '../../src/api/quoteLists';
import {
  changeQuoteStatus,
  deleteQuote,
  expireQuotes,
  getQuote,
  saveQuote,
} from '../../src/api/quotes';
import { getRemembered } from '../../src/api/remembered';
import { lineForProgram } from '../../src/rules/quotes/lines';
import { isWrite } from '../support/memoryDriver';
import {
  aLine,
  aProgramInput,
  aQuoteInput,
  MONDAY,
  on,
  openEmptyWorkspace,
} from '../support/records';

let driver;
beforeEach(async () => {
  driver = await openEmptyWorkspace();
});

const save = (id, changes, moment = MONDAY, options) =>
  saveQuote(id, aQuoteInput(changes), moment, options);
const moveTo = async (id, ...statuses) => {
  for (const status of statuses) {
    await changeQuoteStatus({ id, status }, MONDAY);
  }
};
const listed = async (search, view = 'all', page = 0) =>
  (await listQuotes({ search, view }, MONDAY.today, page)).map(({ id }) => id);
const rowsIn = table => driver.database.prepare(`SELECT * FROM ${table}`).all();

describe('saving', () => {
  test('a new quote is a draft that reads back as it was saved', async () => {
    const saved = await save('a', {
      lines: [
        aLine({ quantity: 2 }),
        aLine({ description: 'Ünï "q"\n😀', unitPriceCents: 0 }),
      ],
      discountPct: 11.111111111111,
    });
    expect(saved).toMatchObject({
      status: 'draft',
      totalCents: 355556,
      isSample: false,
    });
    expect(await getQuote('a')).toEqual(saved);
  });

  test('a double tap saves once', async () => {
    await Promise.all([save('a'), save('a')]);
    expect(await listed('')).toEqual(['a']);
    expect((await getQuote('a')).log).toHaveLength(1);
  });

  test('a failed save stores nothing and uses no number', async () => {
    driver.failWhen = ({ sql }) => sql.includes('INTO quoteLines');
    await expect(save('a')).rejects.toThrow();
    driver.failWhen = undefined;
    expect((await save('b')).number).toBe('Q-2027-0001');
    expect(await listed('')).toEqual(['b']);
  });

  test('the last currency used is remembered', async () => {
    await save('a', { currency: 'JPY' });
    expect(await getRemembered('currency')).toBe('JPY');
  });

  test('changing a program never alters a quote', async () => {
    const program = await saveProgram('p', aProgramInput(), MONDAY);
    const saved = await save('a', { lines: [lineForProgram(program)] });
    await saveProgram(
      'p',
      aProgramInput({
        title: 'New',
        sessions: 1,
        outcomes: [],
        priceMinCents: 1,
      }),
      MONDAY,
    );
    expect(await getQuote('a')).toEqual(saved);
  });

  test('a line whose program was deleted while the form was open keeps its terms', async () => {
    const line = lineForProgram(
      await saveProgram('p', aProgramInput(), MONDAY),
    );
    await deleteProgram('p');
    expect((await save('a', { lines: [line] })).lines).toMatchObject([
      { ...line, programId: null },
    ]);
  });

  test('lines and log go with their quote', async () => {
    await save('a');
    await deleteQuote('a');
    expect([...rowsIn('quoteLines'), ...rowsIn('quoteLog')]).toEqual([]);
  });
});

describe('numbers', () => {
  test('count up within the local year, and never change', async () => {
    const numbers = [];
    for (const [id, day] of [
      ['a', '2026-12-31'],
      ['b', '2027-01-01'],
      ['c', '2026-12-31'],
      ['a', '2027-01-02'],
    ]) {
      numbers.push((await save(id, {}, on(day))).number);
    }
    expect(numbers).toEqual([
      'Q-2026-0001',
      'Q-2027-0001',
      'Q-2026-0002',
      'Q-2026-0001',
    ]);
  });

  test('10000 follows 9999', async () => {
    await save('a');
    driver.database.exec(
      "UPDATE quotes SET serial = serial + 9998, number = 'Q-2027-9999'",
    );
    expect((await save('b')).number).toBe('Q-2027-10000');
    expect((await save('c')).number).toBe('Q-2027-10001');
  });

  test('deleting the highest frees its number', async () => {
    await Promise.all([save('a'), save('b')]);
    await deleteQuote('b');
    expect((await save('c')).number).toBe('Q-2027-0002');
  });
});

describe('status', () => {
  test('the log records creation, price and status changes in order', async () => {
    await save('a');
    await moveTo('a', 'sent');
    await save('a', { notes: 'No change in price' });
    await save('a', { discountPct: 10 }, on('2027-03-02'), {
      reviseAsDraft: true,
    });
    expect((await getQuote('a')).log).toEqual([
      { kind: 'created', day: '2027-03-01' },
      { kind: 'status', from: 'draft', to: 'sent', day: '2027-03-01' },
      {
        kind: 'price',
        from: { cents: 200000, currency: 'USD' },
        to: { cents: 180000, currency: 'USD' },
        day: '2027-03-02',
      },
      { kind: 'status', from: 'sent', to: 'draft', day: '2027-03-02' },
    ]);
  });

  test('a quote is dated afresh when its price changes or it returns to draft', async () => {
    await save('a');
    await moveTo('a', 'sent');
    const dates = [
      await save('a', { notes: 'Only a note' }, on('2027-03-02')),
      await save('a', { discountPct: 5 }, on('2027-03-03')),
      await changeQuoteStatus({ id: 'a', status: 'draft' }, on('2027-03-04')),
    ].map(({ issuedOn }) => issuedOn);
    expect(dates).toEqual(['2027-03-01', '2027-03-03', '2027-03-04']);
  });

  test('a draft cannot jump to approved', async () => {
    await save('a');
    await expect(moveTo('a', 'approved')).rejects.toThrow(
      'cannot go from draft to approved',
    );
  });

  test('only open quotes expire, and only after their last valid day', async () => {
    const paths = {
      draft: [],
      sent: ['sent'],
      approved: ['sent', 'approved'],
      declined: ['sent', 'declined'],
    };
    for (const [id, path] of Object.entries(paths)) {
      await save(id);
      await moveTo(id, ...path);
    }
    expect(await expireQuotes(on('2027-03-31'))).toBe(0);
    expect(await expireQuotes(on('2027-04-05'))).toBe(2);
    expect(await listed('', 'expired')).toEqual(['sent', 'draft']);
    expect((await getQuote('sent')).log.at(-1)).toEqual({
      kind: 'expired',
      day: '2027-04-01',
    });
  });

  test('an expiry pass with nothing to do writes nothing', async () => {
    await save('a');
    driver.failWhen = isWrite;
    expect(await expireQuotes(MONDAY)).toBe(0);
  });

  test('an expired quote stays expired when edited, and needs a new date for draft', async () => {
    const april = on('2027-04-05');
    await save('a');
    await expireQuotes(april);
    expect((await save('a', { notes: 'Still keen' }, april)).status).toBe(
      'expired',
    );
    await expect(
      changeQuoteStatus({ id: 'a', status: 'draft' }, april),
    ).rejects.toThrow('today or later');
    expect((await save('a', { validUntil: '2027-05-01' }, april)).status).toBe(
      'expired',
    );
    await changeQuoteStatus(
      { id: 'a', status: 'draft', validUntil: '2027-04-05' },
      april,
    );
    expect(await getQuote('a')).toMatchObject({
      status: 'draft',
      validUntil: '2027-04-05',
    });
  });
});

describe('lists', () => {
  test.each([
    ['Überblick GmbH', 'überblick', 'UBERBLICK'],
    ['Łódź Tram', 'lodz', 'tram ann'],
    ['Οδός Αθήνας', 'ΑΘΗΝΑΣ', 'οδος'],
    ['Ёлка', 'елка', 'ЁЛК'],
    ['O’Neil', "o'neil", 'o’n'],
    ['100% a_b', '%', '_'],
    ['Birch & Vale', 'Birch&Vale', '#0002'],
    ['Numbered', 'q-2027-0002', '0002'],
  ])('%s is found by %s and %s', async (clientCompany, ...searches) => {
    await save('other');
    await save('wanted', { clientCompany });
    for (const search of searches) {
      expect(await listed(search)).toEqual(['wanted']);
    }
  });

  test('pages hold every quote once, highest number first', async () => {
    const ids = Array.from({ length: 45 }, (_, index) => `q${index}`);
    await Promise.all(ids.map(id => save(id)));
    expect([...(await listed('')), ...(await listed('', 'all', 1))]).toEqual(
      ids.reverse(),
    );
  });

  test('tallies count each view and never mix currencies', async () => {
    await save('soon', { validUntil: '2027-03-08' });
    await save('later', { validUntil: '2027-03-09', currency: 'EUR' });
    await save('won', { validUntil: '2027-03-02' });
    await moveTo('won', 'sent', 'approved');
    expect(await tallyQuotes('', MONDAY.today)).toEqual({
      all: { count: 3, centsByCurrency: { USD: '400000', EUR: '200000' } },
      draft: { count: 2, centsByCurrency: { USD: '200000', EUR: '200000' } },
      approved: { count: 1, centsByCurrency: { USD: '200000' } },
      lapsing: { count: 1, centsByCurrency: { USD: '200000' } },
    });
    expect(await listed('', 'lapsing')).toEqual(['soon']);
  });

  test('a sum past 2^53 is exact', async () => {
    const lines = [aLine({ unitPriceCents: 10 ** 13 - 1 })];
    await Promise.all(
      Array.from({ length: 1001 }, (_, index) => save(`q${index}`, { lines })),
    );
    expect((await tallyQuotes('', MONDAY.today)).all.centsByCurrency.USD).toBe(
      '10009999999998999',
    );
  });

  test('clients come once each from their latest quote, and are forgotten with their quotes', async () => {
    await save('a');
    await save('b', { clientCompany: 'Birch' });
    await save('c', { clientCompany: 'ACME', clientPhone: '555 0100' });
    expect(await listClients('')).toMatchObject([
      { clientCompany: 'ACME', clientPhone: '555 0100' },
      { clientCompany: 'Birch' },
    ]);
    expect(await listClients('bir')).toHaveLength(1);
    await deleteQuote('b');
    expect(await listClients('bir')).toEqual([]);
  });
});
