import { stepsOf } from '../../src/rules/forecasts/steps';
import {
  figuresOf,
  listingOf,
  notesOf,
  verdictOf,
} from '../../src/rules/forecasts/wording';
import { aCalculation, GERMAN_MARKS, US_MARKS } from '../support/records';

const PLAIN = { efficiencyPct: 0, bufferDays: 0 };

const figure = (label, changes) =>
  figuresOf(aCalculation(changes), US_MARKS).find(each => each.label === label);
const notes = changes => notesOf(aCalculation(changes)).join(' ');
const steps = changes =>
  stepsOf(aCalculation(changes), US_MARKS).map(
    ({ label, value }) => `${label}: ${value}`,
  );

test('the six outputs, with the marks of the device', () => {
  const shown = marks =>
    figuresOf(aCalculation(), marks).map(({ value }) => value);
  expect(shown(US_MARKS)).toEqual([
    '40.0%',
    '12',
    '5.0',
    '12 Apr 2027',
    '8.57',
    '−14 days',
  ]);
  expect(shown({ decimal: ',', grouping: '.' })).toEqual([
    '40,0%',
    '12',
    '5,0',
    '12 Apr 2027',
    '8,57',
    '−14 days',
  ]);
});

test.each([
  [
    '2027-04-26',
    '14 days early',
    { value: '−14 days', caption: 'early', tone: 'good' },
  ],
  ['2027-04-12', 'on target', { value: 'On target', tone: 'good' }],
  [
    '2027-04-11',
    '1 day late',
    { value: '+1 day', caption: 'late', tone: 'bad' },
  ],
])('a target of %s is %s', (targetDate, standing, variance) => {
  expect(verdictOf(aCalculation({ targetDate }), US_MARKS)).toBe(
    `Lands 12 Apr 2027, ${standing}`,
  );
  expect(figure('Schedule variance', { targetDate })).toMatchObject(variance);
});

test('a pace that rounds to nothing is not shown as none', () => {
  const crawl = {
    remainingUnits: 0.01,
    weeklyVelocity: 0.01,
    focusHours: 0,
    efficiencyPct: -50,
  };
  expect(figure('Adjusted velocity', crawl).value).toBe('< 0.01');
  expect(figure('Required velocity', crawl).value).toBe('< 0.01');
  expect(figure('Required velocity', { remainingUnits: 0 }).value).toBe('0');
});

test('0.0 weeks is under a day of work, unless none is left', () => {
  expect(figure('Weeks remaining', { remainingUnits: 0.5 })).toMatchObject({
    value: '0.0',
    caption: 'under a day of work',
  });
  expect(figure('Weeks remaining', { remainingUnits: 0 }).caption).toBe(
    '0 units left',
  );
});

test.each([
  [true, { remainingUnits: 55, weeklyVelocity: 16, targetDate: '2027-03-25' }],
  [true, { remainingUnits: 20, weeklyVelocity: 7, targetDate: '2027-03-21' }],
  [true, { remainingUnits: 1, weeklyVelocity: 25, targetDate: '2027-03-01' }],
  [false, { targetDate: '2027-04-12' }],
  [false, { targetDate: '2027-04-11' }],
  [false, { remainingUnits: 0, targetDate: '2027-03-01' }],
])('borderline is %s for %j', (expected, changes) => {
  expect(notes({ ...PLAIN, ...changes }).includes('borderline')).toBe(expected);
});

test('the notes say what the required velocity compares with, or why there is none', () => {
  expect(notes()).toMatch('with the adjusted one');
  const inside = { remainingUnits: 0, targetDate: '2027-03-04' };
  expect(figure('Required velocity', inside).value).toBe('Not achievable');
  expect(notes(inside)).toMatch(
    /No work is left.*only because the 7-day buffer/,
  );
  expect(notes({ bufferDays: 0, targetDate: '2027-03-01' })).not.toMatch(
    'buffer',
  );
});

test('the steps use the numbers that were entered', () => {
  expect(steps()).toEqual([
    'Completion: 4 ÷ 10 milestones = 40.0%',
    'Focus factor: 20 ÷ 20 hours = 1',
    'Adjusted velocity: 10 × 1.2 efficiency × 1 focus = 12',
    'Weeks remaining: 60 ÷ 12 = 5.0, to one decimal',
    'Days of work: 5.0 × 7 = 35 days, rounded up',
    'Forecast date: 1 Mar 2027 + 35 days + 7 days of buffer = 12 Apr 2027',
    'Days available: 56 days to the target − 7 days of buffer = 49',
    'Required velocity: 60 ÷ (49 ÷ 7) = 8.57',
    'Schedule variance: 12 Apr 2027 against 26 Apr 2027: 14 days early',
  ]);
  expect(
    steps({
      weeklyVelocity: 6.5,
      focusHours: 45,
      efficiencyPct: -5,
      targetDate: '2027-03-04',
    }),
  ).toEqual(
    expect.arrayContaining([
      'Focus factor: 45 ÷ 20 hours, held at 1.5',
      'Weeks remaining: 60 ÷ 9.2625 = 6.5, to one decimal',
      'Required velocity: Not achievable, as no days are available',
    ]),
  );
});

test('days and milestones are grouped like every other number', () => {
  const huge = {
    ...PLAIN,
    remainingUnits: 400_000,
    totalMilestones: 10_000,
    completedMilestones: 1200,
  };
  expect(figure('Completion', huge).caption).toBe('1,200 of 10,000 milestones');
  expect(figure('Schedule variance', huge).value).toBe('+279,944 days');
  expect(verdictOf(aCalculation(huge), GERMAN_MARKS)).toMatch(
    ', 279.944 days late',
  );
});

test.each([
  ['2027-04-26', {}, ['14 days early', 'good', 'Lands 12 Apr 2027']],
  [
    '2027-04-27',
    {},
    ['Target has passed', 'bad', 'Forecast was 12 Apr 2027, 14 days early'],
  ],
  [
    '2027-04-27',
    { remainingUnits: 0, targetDate: '2027-03-04' },
    ['Finished', 'good', 'With its buffer: 8 Mar 2027, 4 days late'],
  ],
])('on %s, a goal with %j is listed as %j', (today, changes, listing) => {
  expect(
    Object.values(listingOf(aCalculation(changes), today, US_MARKS)),
  ).toEqual(listing);
});
