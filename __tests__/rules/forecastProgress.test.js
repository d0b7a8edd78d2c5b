import { COMPANY } from '../../src/constants/company';
import { describeChart } from '../../src/rules/charts/wording';
import { daysAfter } from '../../src/rules/days';
import { forecastReport } from '../../src/rules/documents/forecastReport';
import { plainTextOf } from '../../src/rules/documents/plainText';
import { unprintableWarning } from '../../src/rules/documents/printable';
import { leadOf } from '../../src/rules/forecasts/advice';
import { NO_CUT, withCut } from '../../src/rules/forecasts/cuts';
import { calculateForecast } from '../../src/rules/forecasts/formula';
import {
  burnDownOf,
  changesOf,
  observedPaceOf,
} from '../../src/rules/forecasts/progress';
import { aGoalInput, MONDAY, US_MARKS } from '../support/records';

/** Each check-in is [days since MONDAY, remaining work, other changes]. */
function goalAfter(...checkIns) {
  const forecasts = [[0, 60], ...checkIns].map(
    ([days, remainingUnits, changes]) =>
      calculateForecast(
        aGoalInput({ remainingUnits, cutUnits: 0, ...changes }),
        daysAfter(MONDAY.today, days),
      ),
  );
  return { ...forecasts.pop(), log: forecasts };
}

const pace = (...checkIns) =>
  observedPaceOf(goalAfter(...checkIns), US_MARKS).map(({ value }) => value);

test.each([
  [
    [7, 58],
    ['Slipped 6 days', 'Work fell by 2 units'],
  ],
  [
    [7, 48],
    ['Forecast date held', 'Work fell by 12 units'],
  ],
  [
    [7, 36],
    ['Gained 7 days', 'Work fell by 24 units'],
  ],
  [
    [0, 60.3],
    ['Forecast date held', 'Work grew by 0.3 units'],
  ],
  [
    [7, 60, { targetDate: '2027-05-03' }],
    [
      'Slipped 7 days',
      'Work stood still',
      'Target moved from 26 Apr 2027 to 3 May 2027',
    ],
  ],
  [
    [0, 48, { cutUnits: 12 }],
    ['Gained 7 days', 'Scope cut by 12 units'],
  ],
  [
    [7, 36, { cutUnits: 14 }],
    ['Gained 7 days', 'Work fell by 10 units', 'Scope cut by 14 units'],
  ],
])('the check-in %j reads %j', (checkIn, changes) => {
  const goal = goalAfter(checkIn);
  expect(changesOf(goal.log[0], goal, US_MARKS)).toBe(changes.join(' · '));
});

describe('observed pace', () => {
  test('needs check-ins a week apart', () => {
    expect(pace()).toEqual([]);
    expect(pace([3, 55], [6, 50])).toEqual([]);
  });

  test('is not adjusted for focus and efficiency a second time', () => {
    expect(pace([7, 50, { focusHours: 30 }])).toEqual([
      '10 a week since 1 Mar 2027',
      'Lands 19 Apr 2027, 7 days early',
    ]);
  });

  const CUT = { cutUnits: 13.41 };

  test.each([
    ['with the check-in', [[7, 36.59, CUT]]],
    [
      'later that day',
      [
        [7, 50],
        [7, 36.59, CUT],
      ],
    ],
    [
      'before a correction',
      [
        [7, 36.59, CUT],
        [7, 36.59],
      ],
    ],
  ])('leaves out work that was cut %s', (_, checkIns) => {
    expect(pace(...checkIns)).toEqual([
      '10 a week since 1 Mar 2027, not counting 13.41 units cut',
      'Lands 10 Apr 2027, 16 days early',
    ]);
  });

  test('leaves out every cut since its start, but none before it or taken back', () => {
    expect(pace([7, 36.59, CUT], [14, 21.59, { cutUnits: 5 }])[0]).toBe(
      '10 a week since 1 Mar 2027, not counting 18.41 units cut',
    );
    expect(pace([0, 46.59, CUT], [7, 36.59])[0]).toBe(
      '10 a week since 1 Mar 2027',
    );
    expect(pace([7, 36.59, CUT], [7, 50])[0]).toBe(
      '10 a week since 1 Mar 2027',
    );
  });

  test('is not rounded before it gives a date', () => {
    expect(pace([9, 59])).toEqual([
      '0.78 a week since 1 Mar 2027',
      'Lands 30 Aug 2028, 492 days late',
    ]);
  });

  test('looks back four weeks, or to the last check-in before that', () => {
    expect(pace([7, 40], [28, 32], [35, 28])[0]).toBe(
      '3 a week since 8 Mar 2027',
    );
    expect(pace([7, 40], [42, 30])[0]).toBe('2 a week since 8 Mar 2027');
  });

  test('starts from a figure as it was corrected the same day', () => {
    expect(pace([0, 70], [7, 65])[0]).toBe('5 a week since 1 Mar 2027');
  });

  test.each([
    [60, 'Work stood still'],
    [61, 'Work grew by 1 unit'],
  ])('with %d left, says "%s" and gives no date', (left, words) => {
    expect(pace([7, left])).toEqual([
      `${words} since 1 Mar 2027`,
      'No date, as the work is not shrinking',
    ]);
  });

  test('gives no date past 9999, and none once the work is done', () => {
    expect(pace([0, 9000], [7, 8999.99])[1]).toBe('Lands after the year 9999');
    expect(pace([7, 0])).toEqual(['60 a week since 1 Mar 2027']);
  });
});

test('cuts in one check-in add up, unless the figure was typed back', () => {
  const first = withCut(NO_CUT, 50, 36.59);
  expect(withCut(first, 36.59, 30)).toEqual({ units: 20, from: 50 });
  expect(withCut(first, 55, 36.59)).toEqual({ units: 18.41, from: 55 });
});

test('the burn-down shows the actual work, the projection through the buffer, and the target', () => {
  const chart = burnDownOf(goalAfter([7, 5], [7, 48]), US_MARKS);
  expect(chart.series.map(({ points }) => points.map(Object.values))).toEqual([
    [
      ['2027-03-01', 60],
      ['2027-03-08', 48],
    ],
    [
      ['2027-03-08', 48],
      ['2027-04-05', 0],
      ['2027-04-12', 0],
    ],
  ]);
  expect(describeChart(chart)).toMatch('Target: 26 Apr 2027');
  expect(burnDownOf(goalAfter([7, 0]), US_MARKS).series).toHaveLength(1);
});

test('a report dates the figures of each goal, and says what a late one would take', () => {
  const late = goalAfter([
    7,
    60,
    { title: 'Hire leads', targetDate: '2027-04-12' },
  ]);
  const report = forecastReport([late, goalAfter()], {
    company: COMPANY,
    marks: US_MARKS,
    today: '2027-03-08',
  });
  const text = plainTextOf(report);
  expect(report.fileName).toBe('Forecast-2027-03-08-2-goals');
  expect(text).toMatch(
    'Forecast report, 8 Mar 2027\n\n2 goals: 1 late, 1 on time',
  );
  expect(text).toMatch(
    'Hire leads\n\nLands 19 Apr 2027, 7 days late.\n\nWorked out on 8 Mar 2027',
  );
  expect(text).toMatch('• Focus 25 hours a week');
  expect(text).toMatch(
    'Launch the academy\n\nLands 12 Apr 2027, 14 days early.\n\nWorked out on 1 Mar 2027',
  );
});

describe('a report', () => {
  const reportOn = (today, ...goals) =>
    plainTextOf(
      forecastReport(goals, { company: COMPANY, marks: US_MARKS, today }),
    );
  const finishedInBuffer = goalAfter([52, 0, { title: 'Hire leads' }]);

  test('says that finished work is finished, though its buffer passes the target', () => {
    const text = reportOn('2027-05-20', finishedInBuffer);
    expect(text).toMatch('Hire leads\n\nThe work was finished by 22 Apr 2027.');
    expect(text).toMatch('only because the 7-day buffer');
    expect(text).not.toMatch(/Move the target|has passed/);
    expect(leadOf(finishedInBuffer)).toMatch('Set the buffer to 0');
  });

  test.each([
    ['2027-03-08', '2027-04-26', 'Lands 12 Apr 2027, 14 days early.', true],
    [
      '2027-03-09',
      '2027-04-26',
      'Not updated since 1 Mar 2027. The forecast then was 12 Apr 2027, 14 days early.',
      false,
    ],
    ['2027-03-03', '2027-03-03', 'Lands 12 Apr 2027, 40 days late.', true],
    [
      '2027-03-04',
      '2027-03-03',
      'Not updated since 1 Mar 2027, and the target has passed.',
      false,
    ],
  ])(
    'on %s, for a target of %s, leads with "%s"',
    (today, targetDate, headline, hasAdvice) => {
      const text = reportOn(today, goalAfter([0, 60, { targetDate }]));
      expect(text).toMatch(`Launch the academy\n\n${headline}`);
      expect(text.includes('as of 1 Mar 2027')).toBe(hasAdvice);
      expect(text).not.toMatch('Compare the required');
    },
  );

  test('opens with where each goal stands', () => {
    const oldAndLate = goalAfter([0, 600, { title: 'Merger' }]);
    expect(
      reportOn('2027-04-22', oldAndLate, finishedInBuffer, goalAfter()),
    ).toMatch(
      '3 goals: 1 late, 1 not up to date, 1 finished.\n• Merger: late\n• Hire leads: finished\n• Launch the academy: not up to date',
    );
  });

  test('tells cut work from the rest', () => {
    const text = reportOn(
      '2027-03-08',
      goalAfter([7, 50], [7, 36.59, { cutUnits: 13.41 }]),
    );
    expect(text).toMatch('Work fell by 10 units · Scope cut by 13.41 units');
    expect(text).toMatch('Observed pace: 10 a week');
  });

  test('names each goal whose title a PDF cannot show, once', () => {
    const goals = ['Hire leads 🎉', 'Merger', 'Open 🎉 in Lyon'].map(title =>
      goalAfter([0, 60, { title }]),
    );
    const options = { company: COMPANY, marks: US_MARKS, today: MONDAY.today };
    expect(unprintableWarning(forecastReport(goals, options))).toMatch(
      'show “🎉” in “Hire leads 🎉”, “🎉” in “Open 🎉 in Lyon”. Send',
    );
  });

  test('leaves out a figure that was corrected the same day', () => {
    expect(reportOn('2027-03-08', goalAfter([7, 4], [7, 48]))).toMatch(
      'Since 1 Mar 2027: Forecast date held · Work fell by 12 units',
    );
    expect(reportOn('2027-03-01', goalAfter([0, 6]))).not.toMatch('Since');
  });
});
