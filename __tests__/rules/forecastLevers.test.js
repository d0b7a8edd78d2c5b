import Big from 'big.js';
import fc from 'fast-check';
import { daysAfter } from '../../src/rules/days';
import {
  scenariosOf,
  slackOf,
  suggestionsOf,
} from '../../src/rules/forecasts/advice';
import { calculateForecast } from '../../src/rules/forecasts/formula';
import { leversOf, lowestVelocityOf } from '../../src/rules/forecasts/levers';
import { aCalculation, MONDAY, US_MARKS } from '../support/records';

const hundredths = (min, max) =>
  fc.integer({ min, max }).map(count => count / 100);

const calculations = fc
  .record({
    remainingUnits: fc.oneof(hundredths(0, 20_000), hundredths(0, 100_000_000)),
    weeklyVelocity: fc.oneof(hundredths(1, 2000), hundredths(1, 100_000_000)),
    focusHours: hundredths(0, 4000),
    efficiencyPct: hundredths(-5000, 5000),
    targetDate: fc.nat(200).map(days => daysAfter(MONDAY.today, days)),
    bufferDays: fc.nat(30),
  })
  .map(aCalculation)
  .filter(Boolean);

const isLateWith = (calculation, changes) =>
  (calculateForecast({ ...calculation, ...changes }, MONDAY.today)
    ?.varianceDays ?? 1) > 0;

const plus = step => value => Big(value).plus(step).toNumber();
const ONE_STEP_LESS = {
  weeklyVelocity: plus(-0.01),
  focusHours: plus(-0.5),
  remainingUnits: plus(0.01),
  targetDate: day => daysAfter(day, -1),
};
const UTMOST = { weeklyVelocity: 1_000_000, focusHours: 80 };

test('each suggestion lands on time, and one step less does not', () => {
  const solved = new Set();
  fc.assert(
    fc.property(
      calculations.filter(each => each.varianceDays > 0),
      calculation => {
        for (const { input, value } of leversOf(calculation)) {
          if (value === null) {
            expect(isLateWith(calculation, { [input]: UTMOST[input] })).toBe(
              true,
            );
          } else {
            solved.add(input);
            expect(isLateWith(calculation, { [input]: value })).toBe(false);
            expect(
              isLateWith(calculation, { [input]: ONE_STEP_LESS[input](value) }),
            ).toBe(true);
          }
        }
      },
    ),
  );
  expect(solved).toEqual(new Set(Object.keys(ONE_STEP_LESS)));
});

test('the lowest velocity lands on time, and one step less does not', () => {
  fc.assert(
    fc.property(
      calculations.filter(
        each => each.varianceDays <= 0 && each.remainingUnits > 0,
      ),
      calculation => {
        const lowest = lowestVelocityOf(calculation);
        const lower = ONE_STEP_LESS.weeklyVelocity(lowest);
        expect(isLateWith(calculation, { weeklyVelocity: lowest })).toBe(false);
        expect(
          lower === 0 || isLateWith(calculation, { weeklyVelocity: lower }),
        ).toBe(true);
      },
    ),
  );
});

describe('suggestions', () => {
  const suggest = changes => suggestionsOf(aCalculation(changes), US_MARKS);

  test('a goal one week late has four ways out', () => {
    expect(suggest({ targetDate: '2027-04-05' })).toMatchObject([
      {
        action: 'Raise weekly velocity to 12.35',
        detail: 'Up 2.35 from 10',
        change: { weeklyVelocity: 12.35 },
      },
      {
        action: 'Focus 25 hours a week',
        detail: 'Up 5 from 20',
        change: { focusHours: 25 },
      },
      {
        action: 'Cut 11.41 units of work',
        detail: 'Leaves 48.59 of 60',
        change: { remainingUnits: 48.59 },
      },
      {
        action: 'Move the target to 12 Apr 2027',
        detail: '7 days later',
        change: { targetDate: '2027-04-12' },
      },
    ]);
  });

  test('a lever that cannot do it says why', () => {
    expect(
      suggest({
        targetDate: '2027-03-09',
        remainingUnits: 1_000_000,
        weeklyVelocity: 1000,
      }).slice(2),
    ).toEqual([
      {
        input: 'weeklyVelocity',
        action: 'A higher velocity cannot do it',
        detail: 'It would pass the limit of 1,000,000 a week',
      },
      {
        input: 'focusHours',
        action: 'More focus hours cannot do it',
        detail: 'Hours stop helping at 30 a week',
      },
    ]);
  });

  test.each(['2027-03-04', '2027-03-08'])(
    'a target of %s, inside the buffer, gets the date lever alone',
    targetDate => {
      expect(suggest({ targetDate })).toMatchObject([
        { change: { targetDate: '2027-04-12' } },
      ]);
    },
  );
});

test.each([
  [
    {},
    '14 days of slack before the target. Weekly velocity may drop by 29%, from 10 to 7.1, and still land on time.',
  ],
  [
    { targetDate: '2027-04-12' },
    'No slack before the target. Weekly velocity may drop by under 1%, from 10 to 9.91, and still land on time.',
  ],
  [
    { targetDate: '2027-04-12', remainingUnits: 60.59 },
    'No slack before the target. Weekly velocity cannot drop below 10.',
  ],
  [{ remainingUnits: 0 }, '49 days of slack before the target.'],
])('the slack of %j', (changes, slack) => {
  expect(slackOf(aCalculation(changes), US_MARKS)).toBe(slack);
});

test('scenarios move the pace by a fifth each way', () => {
  expect(
    scenariosOf(aCalculation({ targetDate: '2027-04-19' }), US_MARKS),
  ).toEqual([
    { label: '20% slower', value: '22 Apr 2027, 3 days late', tone: 'bad' },
    { label: '20% faster', value: '7 Apr 2027, 12 days early', tone: 'good' },
  ]);
  expect(
    scenariosOf(
      aCalculation({ remainingUnits: 450_000, weeklyVelocity: 1 }),
      US_MARKS,
    )[0].value,
  ).toBe('after the year 9999');
  expect(scenariosOf(aCalculation({ remainingUnits: 0 }), US_MARKS)).toEqual(
    [],
  );
});
