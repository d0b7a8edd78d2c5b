import { PAGE_SIZE } from '../../src/api/database/statements';
import {
  listForecasts,
  listForecastsLateFirst,
  tallyForecasts,
} from '../../src/api/forecastLists';
import {
  checkIn,
  deleteForecast,
  getForecast,
  getForecasts,
  saveForecast,
  undoCheckIn,
} from '../../src/api/forecasts';
import { needsCheckIn } from '../../src/rules/forecasts/checkIns';
import { listingOf } from '../../src/rules/forecasts/wording';
import {
  aGoalInput,
  MONDAY,
  on,
  openEmptyWorkspace,
  US_MARKS,
} from '../support/records';

let driver;
beforeEach(async () => {
  driver = await openEmptyWorkspace();
});

const NEXT_MONDAY = on('2027-03-08');
const LATE = { targetDate: '2027-04-01' };

const save = (id, changes, moment = MONDAY) =>
  saveForecast(id, aGoalInput(changes), moment);
const checkInA = (id, changes, moment = NEXT_MONDAY) =>
  checkIn({ id, goalId: 'a' }, aGoalInput(changes), moment);
const goalIds = forecasts => forecasts.map(({ goalId }) => goalId);
const listed = async (
  search = '',
  view = 'all',
  today = MONDAY.today,
  page = 0,
) => goalIds(await listForecasts({ search, view }, today, page));
const rowsIn = table => driver.database.prepare(`SELECT * FROM ${table}`).all();

describe('saving', () => {
  test('a forecast is calculated from the day on which it is saved', async () => {
    const saved = await save('a', {}, on('2027-03-02'));
    expect(saved).toMatchObject({
      goalId: 'a',
      calculatedOn: '2027-03-02',
      forecastDate: '2027-04-13',
      log: [],
    });
    expect(await getForecast('a')).toEqual(saved);
  });

  test('a double tap saves once, and a saved forecast never changes', async () => {
    const [first] = await Promise.all([
      save('a'),
      save('a', { remainingUnits: 1 }),
    ]);
    expect(await listed()).toEqual(['a']);
    expect(await getForecast('a')).toEqual(first);
  });

  test.each([
    ['a target in the past', { targetDate: '2027-02-28' }],
    ['a date past 9999', { remainingUnits: 1_000_000, weeklyVelocity: 0.01 }],
    ['more milestones done than there are', { completedMilestones: 11 }],
  ])('%s is refused', async (_, changes) => {
    await expect(save('a', changes)).rejects.toBeDefined();
    expect(await listed()).toEqual([]);
  });
});

describe('check-ins', () => {
  let first;
  beforeEach(async () => {
    first = await save('a', {
      remainingUnits: 999_999.99,
      weeklyVelocity: 70_000.07,
      targetDate: '2027-03-02',
      title: 'Ünï "q" 😀',
    });
  });

  test('the goal is stored once, and its earlier figures move to the log unchanged', async () => {
    await checkInA('b', { remainingUnits: 50 });
    const latest = await checkInA(
      'c',
      { completedMilestones: 6 },
      on('2027-03-15'),
    );
    expect(rowsIn('forecasts')).toMatchObject([
      { id: 'c', completedMilestones: 6 },
    ]);
    expect(await getForecast('a')).toEqual(latest);
    expect(latest.log.map(({ id }) => id)).toEqual(['a', 'b']);
    expect({ ...latest.log[0], log: [] }).toEqual(first);
  });

  test.each([
    [999_000, 13.41],
    [999_990, 9.99],
    [1_000_000, 0],
  ])(
    'with %d left, a cut of 13.41 is stored as %d',
    async (remainingUnits, cutUnits) => {
      await checkInA('b', { remainingUnits, cutUnits: 13.41 });
      await checkInA('c');
      expect(await getForecast('a')).toMatchObject({
        cutUnits: 0,
        log: [{ cutUnits: 0 }, { cutUnits }],
      });
    },
  );

  test('a double tap checks in once, and undoes once', async () => {
    const [second] = await Promise.all([checkInA('b'), checkInA('b')]);
    const third = await checkInA('c');
    expect(third.log).toHaveLength(2);
    await Promise.all([undoCheckIn(third), undoCheckIn(third)]);
    expect(await getForecast('a')).toEqual(second);
  });

  test('undo restores the figures and the title that search finds', async () => {
    await undoCheckIn(await checkInA('b', { title: 'Renamed' }));
    await undoCheckIn(first);
    expect(await getForecast('a')).toEqual(first);
    expect(await listed('uni')).toEqual(['a']);
    expect(await listed('renamed')).toEqual([]);
  });

  test('a failed check-in or undo changes nothing', async () => {
    const second = await checkInA('b');
    driver.failWhen = ({ sql }) => sql.startsWith('UPDATE');
    await expect(checkInA('c')).rejects.toThrow('The disk failed');
    await expect(undoCheckIn(second)).rejects.toThrow('The disk failed');
    expect(await getForecast('a')).toEqual(second);
  });

  test('deleting a forecast deletes its log, and ends its check-ins', async () => {
    await checkInA('b');
    await deleteForecast('a');
    expect(await getForecast('a')).toBeNull();
    expect(rowsIn('forecastLog')).toEqual([]);
    await expect(checkInA('c')).rejects.toThrow('deleted');
  });
});

describe('lists', () => {
  test('newest first, where a check-in counts as new', async () => {
    await save('a');
    await save('b', {}, on('2027-03-02'));
    expect(await listed()).toEqual(['b', 'a']);
    await checkInA('c');
    expect(await listed()).toEqual(['a', 'b']);
  });

  test('pages neither skip nor repeat forecasts saved in the same instant', async () => {
    const ids = Array.from(
      { length: PAGE_SIZE + 2 },
      (_, index) => `${100 + index}`,
    );
    await Promise.all(ids.map(id => save(id)));
    const pages = [await listed(), await listed('', 'all', MONDAY.today, 1)];
    expect(pages[0]).toHaveLength(PAGE_SIZE);
    expect(pages.flat()).toEqual(ids.reverse());
  });

  test('Late leaves out a goal that is on target, and combines with search', async () => {
    await save('a', { ...LATE, title: 'Łódź office' });
    await save('b', { ...LATE, title: '100% uptake' });
    await save('c', { targetDate: '2027-04-12', title: 'Lodz hiring' });
    expect(await listed('', 'late')).toEqual(['b', 'a']);
    expect(await listed('LODZ', 'late')).toEqual(['a']);
    expect(await listed('%')).toEqual(['b']);
    expect(await tallyForecasts('lodz', '2027-03-09')).toEqual({
      all: 2,
      late: 1,
      due: 2,
    });
  });

  test.each([
    ['2027-03-08', []],
    ['2027-03-09', ['open']],
  ])('on %s, the goals that need a check-in are %j', async (today, due) => {
    const goals = [
      await save('open'),
      await save('done', { remainingUnits: 0 }),
    ];
    expect(await listed('', 'due', today)).toEqual(due);
    expect(goalIds(goals.filter(goal => needsCheckIn(goal, today)))).toEqual(
      due,
    );
  });

  test.each([
    ['2027-04-26', ['late']],
    ['2027-04-27', ['late', 'early']],
  ])(
    'on %s, Late holds the goals with a red badge: %j',
    async (today, late) => {
      const goals = [
        await save('late', LATE),
        await save('early'),
        await save('done', { remainingUnits: 0, targetDate: '2027-03-04' }),
      ];
      expect(await listed('', 'late', today)).toEqual(late);
      expect((await tallyForecasts('', today)).late).toBe(late.length);
      expect(
        goalIds(
          goals.filter(goal => listingOf(goal, today, US_MARKS).tone === 'bad'),
        ),
      ).toEqual(late);
    },
  );

  test('counts read an index alone, and no list is sorted', async () => {
    const prepare = jest.spyOn(driver.database, 'prepare');
    await tallyForecasts('', MONDAY.today);
    await listed('', 'late');
    await listForecastsLateFirst('', 0);
    const plans = [...prepare.mock.calls].map(([sql]) =>
      driver.database
        .prepare(`EXPLAIN QUERY PLAN ${sql.replaceAll('?', "''")}`)
        .all()
        .map(({ detail }) => detail),
    );
    expect(plans).toEqual([
      ['SCAN forecasts USING COVERING INDEX forecastsInOrder'],
      ['SCAN forecasts USING INDEX forecastsInOrder'],
      ['SCAN forecasts USING INDEX forecastsLateFirst'],
    ]);
  });

  test('a report lists late goals first', async () => {
    await save('a', LATE);
    await save('b');
    await save('c', { remainingUnits: 0, targetDate: '2027-03-04' });
    expect(goalIds(await listForecastsLateFirst('', 0))).toEqual([
      'a',
      'c',
      'b',
    ]);
    expect(goalIds(await getForecasts(['b', 'gone', 'a']))).toEqual(['a', 'b']);
  });
});
