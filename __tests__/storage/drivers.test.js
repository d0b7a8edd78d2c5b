import {
  connect,
  inTurn,
  select,
  selectNumber,
  write,
  writeInParts,
} from '../../src/api/database/connection';
import { insertRows, upsertRow } from '../../src/api/database/statements';
import { DRIVERS, phoneDriver } from '../support/drivers';

const adding = (id, note = '') => ({
  sql: 'INSERT INTO parents VALUES (?, ?)',
  params: [id, note],
});
const adopting = parentId => ({
  sql: 'INSERT INTO children VALUES (?)',
  params: [parentId],
});
const DEFERRING = { sql: 'PRAGMA defer_foreign_keys = ON' };
const ids = async () =>
  (await select('SELECT id FROM parents ORDER BY id')).map(({ id }) => id);
const failureOf = promise =>
  promise.then(
    () => 'no failure',
    error => error.message,
  );

describe.each(DRIVERS)('the %s driver', (_, open) => {
  beforeEach(async () => {
    await connect(await open());
    await write(
      { sql: 'CREATE TABLE parents (id TEXT PRIMARY KEY, note TEXT) STRICT' },
      {
        sql: 'CREATE TABLE children (parentId TEXT REFERENCES parents ON DELETE CASCADE) STRICT',
      },
    );
  });

  test.each([
    [null, 'null'],
    [0, 'integer'],
    [-50, 'integer'],
    [2 ** 31, 'integer'],
    [2027000000001, 'integer'],
    [Number.MAX_SAFE_INTEGER, 'integer'],
    [11.111111111111, 'real'],
    [1e-12, 'real'],
    ['', 'text'],
    ['007', 'text'],
    ['Café Łódź 東京 😀 \'";?%_\\\n', 'text'],
  ])('binds %j as %s and reads it back', async (value, type) => {
    expect(
      await select('SELECT ? AS value, typeof(?) AS type', [value, value]),
    ).toEqual([{ value, type }]);
  });

  test('divides whole numbers as integers', async () => {
    expect(await selectNumber('SELECT ? / ?', [7, 2])).toBe(3);
  });

  test('reads an integer past 2^53 as the nearest number, and exactly as text', async () => {
    expect(
      await select(
        'SELECT 9007199254740993 AS number, CAST(9007199254740993 AS TEXT) AS text',
      ),
    ).toEqual([{ number: 2 ** 53, text: '9007199254740993' }]);
  });

  test.each([
    ['undefined', [undefined]],
    ['NaN', [NaN]],
    ['infinity', [Infinity]],
    ['a boolean', [true]],
    ['a list', [['a']]],
    ['text with a NUL', ['a\0b']],
    ['the first half of an emoji', ['a\uD83D']],
    ['the second half of an emoji', ['\uDE00']],
    ['a missing value', []],
    ['a surplus value', ['a', 'b']],
  ])('refuses %s, and writes nothing', async (__, params) => {
    const statement = { sql: "INSERT INTO parents VALUES ('b', ?)", params };
    await expect(select('SELECT ?', params)).rejects.toThrow(/^Pass /);
    await expect(write(adding('a'), statement)).rejects.toThrow(/^Pass /);
    await expect(writeInParts(run => run([statement]))).rejects.toThrow(
      /^Pass /,
    );
    expect(await ids()).toEqual([]);
  });

  test('refuses two statements in one string, but not a quoted ";" or "?"', async () => {
    await expect(select('SELECT 1; SELECT 2')).rejects.toThrow(/one SQL/);
    expect(await select("SELECT 'it''s; ok?' AS text;")).toEqual([
      { text: "it's; ok?" },
    ]);
  });

  test('takes 32,766 values and no more', async () => {
    const among = count =>
      selectNumber(
        `SELECT 1 IN (${Array(count).fill('?')})`,
        Array(count).fill(1),
      );
    expect(await among(32_766)).toBe(1);
    await expect(among(32_767)).rejects.toThrow(/at most/);
  });

  test('does not take double quotes for a string', async () => {
    expect(await failureOf(select('SELECT "text"'))).toMatch(/no such column/);
  });

  test('folds only ASCII in LIKE', async () => {
    expect(
      await select("SELECT 'A' LIKE 'a' AS plain, 'Ü' LIKE 'ü' AS accented"),
    ).toEqual([{ plain: 1, accented: 0 }]);
  });

  test('zeroes deleted rows, and keeps temporary data off the disk', async () => {
    expect(await selectNumber('PRAGMA secure_delete')).toBe(1);
    expect(await selectNumber('PRAGMA temp_store')).toBe(2);
  });

  test('enforces foreign keys, and an upsert keeps the children', async () => {
    expect(await failureOf(write(adopting('a')))).toMatch(/FOREIGN KEY/);
    await write(adding('a'), adopting('a'));
    await write(upsertRow('parents', { id: 'a', note: 'changed' }));
    expect(await selectNumber('SELECT count(*) FROM children')).toBe(1);
    await write({ sql: 'DELETE FROM parents' });
    expect(await selectNumber('SELECT count(*) FROM children')).toBe(0);
  });

  test('accepts a write of nothing', async () => {
    await write(...insertRows('parents', []));
    expect(await ids()).toEqual([]);
  });

  describe.each([
    ['a write', statements => write(...statements)],
    ['a write in parts', statements => writeInParts(run => run(statements))],
  ])('%s', (__, commit) => {
    async function expectRolledBack(statements, cause) {
      expect(await failureOf(commit(statements))).toMatch(cause);
      await commit([adding('later')]);
      expect(await ids()).toEqual(['later']);
    }

    test('rolls back when a statement fails', () =>
      expectRolledBack([adding('a'), adding('b'), adding('a')], /UNIQUE/));

    test('rolls back when the commit fails', () =>
      expectRolledBack([DEFERRING, adding('a'), adopting('b')], /FOREIGN/));

    test('rolls back on a full disk, and says so', async () => {
      await select('PRAGMA max_page_count = 8');
      await expectRolledBack(
        [adding('a'), adding('b', 'x'.repeat(100_000))],
        /disk is full/,
      );
    });
  });

  test('runs turns one at a time, and lets a turn read', async () => {
    const addNext = () =>
      inTurn(async commit => commit([adding(`n${(await ids()).length}`)]));
    await Promise.all([addNext(), addNext(), ids(), addNext()]);
    expect(await ids()).toEqual(['n0', 'n1', 'n2']);
  });

  test('keeps the class of an error that a turn throws', async () => {
    const refuse = () => Promise.reject(new RangeError('No'));
    await expect(inTurn(refuse)).rejects.toBeInstanceOf(RangeError);
    await expect(writeInParts(refuse)).rejects.toBeInstanceOf(RangeError);
  });

  test('never shows a reader the middle of a write in parts', async () => {
    let read;
    await failureOf(
      writeInParts(async run => {
        await run([adding('a')]);
        read = ids();
        await run([adding('a')]);
      }),
    );
    expect(await read).toEqual([]);
  });
});

test('a phone opens the database again after a JavaScript reload', async () => {
  await phoneDriver();
  await connect(await phoneDriver());
  expect(await selectNumber('SELECT 1')).toBe(1);
});
