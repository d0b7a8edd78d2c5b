import {
  BLANK_GOAL,
  goalSchema,
  readGoal,
  typedGoalOf,
  withSignSwitched,
} from '../../src/rules/forecasts/form';
import { aGoalInput, MONDAY, US_MARKS } from '../support/records';

const context = { marks: US_MARKS, today: MONDAY.today };
const typed = changes => ({
  ...typedGoalOf(aGoalInput(), US_MARKS),
  ...changes,
});

function problemsOf(values) {
  try {
    goalSchema.validateSync(values, { context, abortEarly: false });
    return {};
  } catch ({ inner }) {
    return Object.fromEntries(
      inner.map(({ path, message }) => [path, message]),
    );
  }
}

test('a blank form asks only for what has no neutral value', () => {
  expect(Object.keys(problemsOf(BLANK_GOAL)).sort()).toEqual([
    'completedMilestones',
    'remainingUnits',
    'targetDate',
    'totalMilestones',
    'weeklyVelocity',
  ]);
});

test.each([
  ['totalMilestones', '0', 'at least 1'],
  ['totalMilestones', '10,001', 'between 1 and 10,000'],
  ['totalMilestones', '10.5', 'a whole number'],
  ['completedMilestones', '-1', 'at least 0'],
  ['completedMilestones', '11', 'more than the total of 10'],
  ['remainingUnits', '-0.01', 'at least 0'],
  ['remainingUnits', '1,000,000.01', 'between 0 and 1,000,000'],
  ['remainingUnits', '0.125', 'at most 2 decimals'],
  ['weeklyVelocity', '0', 'at least 0.01'],
  ['focusHours', '80.5', 'between 0 and 80'],
  ['focusHours', '', 'required'],
  ['efficiencyPct', '-51', 'between −50 and 50'],
  ['bufferDays', '91', 'between 0 and 90'],
  ['targetDate', '2027-02-28', 'today or later'],
  ['targetDate', '10000-01-01', 'years 1000 to 9999'],
])('%s of "%s" is refused with "%s"', (name, text, cause) => {
  expect(problemsOf(typed({ [name]: text }))).toEqual({
    [name]: expect.stringContaining(cause),
  });
  expect(readGoal(typed({ [name]: text }), context)).toBeNull();
});

test('a forecast past the year 9999 is an error under the velocity', () => {
  expect(
    problemsOf(typed({ remainingUnits: '1000000', weeklyVelocity: '1' })),
  ).toEqual({ weeklyVelocity: expect.stringContaining('after the year 9999') });
});

test('figures are read as people type them, up to their bounds', () => {
  const values = typed({
    title: '  ',
    completedMilestones: '10',
    remainingUnits: '1,250.5',
    weeklyVelocity: '7,5',
    focusHours: '80',
    efficiencyPct: '−50%',
    bufferDays: '',
    targetDate: MONDAY.today,
  });
  expect(problemsOf(values)).toEqual({});
  expect(readGoal(values, context)).toEqual({
    title: 'Untitled goal',
    totalMilestones: 10,
    completedMilestones: 10,
    remainingUnits: 1250.5,
    weeklyVelocity: 7.5,
    focusHours: 80,
    efficiencyPct: -50,
    bufferDays: 0,
    targetDate: MONDAY.today,
  });
});

test.each([
  US_MARKS,
  { decimal: ',', grouping: '.' },
  { decimal: ',', grouping: '\u00A0' },
])('a check-in starts from the same figures under %j', marks => {
  const goal = aGoalInput({
    totalMilestones: 2000,
    remainingUnits: 2000,
    weeklyVelocity: 1234.56,
    efficiencyPct: -7.5,
  });
  expect(readGoal(typedGoalOf(goal, marks), { ...context, marks })).toEqual(
    goal,
  );
});

test.each([
  ['20', '−20'],
  ['+7,5', '−7,5'],
  ['-20', '20'],
  ['−20', '20'],
  ['0', '−'],
  ['', '−'],
  ['−', ''],
])('switching the sign of "%s" gives "%s"', (before, after) => {
  expect(withSignSwitched(before)).toBe(after);
});
