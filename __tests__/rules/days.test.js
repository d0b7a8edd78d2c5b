import fc from 'fast-check';
import {
  dayOf,
  daysAfter,
  daysBetween,
  formatDay,
  isDay,
} from '../../src/rules/days';

const utcDay = index => new Date(index * 86_400_000).toISOString().slice(0, 10);

test('day arithmetic agrees with counting days in UTC', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 16_000, max: 60_000 }),
      fc.integer({ min: -400, max: 40_000 }),
      (start, count) => {
        expect(daysAfter(utcDay(start), count)).toBe(utcDay(start + count));
        expect(daysBetween(utcDay(start), utcDay(start + count))).toBe(count);
      },
    ),
  );
});

test('an instant falls on its local day at 00:01 and at 23:59', () => {
  expect(
    [new Date(2027, 2, 14, 0, 1), new Date(2027, 2, 14, 23, 59)].map(dayOf),
  ).toEqual(['2027-03-14', '2027-03-14']);
});

test('only real calendar days are days', () => {
  const texts = [
    '2028-02-29',
    '2027-02-29',
    '2027-13-01',
    '2027-3-1',
    '0027-03-01',
    '12027-03-01',
    '',
  ];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});

test('dates read "5 Mar 2027"', () => {
  expect(formatDay('2027-03-05')).toBe('5 Mar 2027');
});
