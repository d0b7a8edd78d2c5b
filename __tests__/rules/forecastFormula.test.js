import { calculateForecast } from '../../src/rules/forecasts/formula';
import { aGoalInput, MONDAY } from '../support/records';
import { WORKED_FORECASTS } from '../support/workedForecasts';

const calculate = (changes, today = MONDAY.today) =>
  calculateForecast(aGoalInput(changes), today);

test.each(WORKED_FORECASTS)(
  '$input.remainingUnits units at $input.weeklyVelocity a week, for $input.targetDate',
  ({ today, input, output }) => {
    expect(calculateForecast(input, today)).toEqual({
      ...input,
      ...output,
      calculatedOn: today,
    });
  },
);

test.each([
  [0, 6],
  [10, 6],
  [10.5, 6.3],
  [20, 12],
  [30, 18],
  [80, 18],
])(
  '%d focus hours give an adjusted velocity of %d',
  (focusHours, adjustedVelocity) => {
    expect(calculate({ focusHours })).toMatchObject({ adjustedVelocity });
  },
);

test('the adjusted velocity is not rounded before use', () => {
  expect(
    calculate({
      remainingUnits: 1,
      weeklyVelocity: 0.01,
      focusHours: 0,
      efficiencyPct: -50,
    }),
  ).toMatchObject({ adjustedVelocity: 0, weeksRemaining: 400 });
});

test('the last day of 9999 is the last forecast date', () => {
  expect(calculate({ targetDate: '9999-12-31' }, '9999-11-19')).toMatchObject({
    forecastDate: '9999-12-31',
    varianceDays: 0,
  });
  expect(calculate({ targetDate: '9999-12-31' }, '9999-11-20')).toBeNull();
  expect(
    calculate({ remainingUnits: 1_000_000, weeklyVelocity: 0.01 }),
  ).toBeNull();
});
