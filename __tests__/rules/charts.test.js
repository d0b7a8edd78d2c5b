import fc from 'fast-check';
import {
  layOutChart,
  legendOf,
  nearestPoint,
} from '../../src/rules/charts/layout';
import { valueTicks } from '../../src/rules/charts/ticks';
import { describeChart } from '../../src/rules/charts/wording';
import { daysAfter } from '../../src/rules/days';
import { aBurnDown } from '../support/charts';

const FRAME = { width: 256, height: 200, fontSize: 11 };
const chartOf = (points, changes) =>
  aBurnDown({
    series: [{ name: 'Goals', points }],
    marker: undefined,
    ...changes,
  });
const labelsOf = chart =>
  layOutChart(chart, FRAME).labels.map(({ text }) => text);

test.each([
  [0, 100, [0, 20, 40, 60, 80, 100]],
  [0, 64, [0, 20, 40, 60, 80]],
  [0, 0.3, [0, 0.1, 0.2, 0.3]],
  [0, 0.01, [0, 0.01]],
  [0, 0, [0, 1, 2, 3, 4]],
  [-14, 3, [-15, -10, -5, 0, 5]],
])('the value axis from %d to %d', (low, high, ticks) => {
  expect(valueTicks(low, high)).toEqual(ticks);
});

test('both axes and the marker are labelled', () => {
  expect(labelsOf(aBurnDown())).toEqual([
    'Remaining work units',
    ...['0', '20', '40', '60', '80'],
    ...['1 Mar', '20 Mar', '7 Apr', '26 Apr'],
    'Target',
  ]);
});

test('dates centuries apart carry their years', () => {
  const marker = { label: 'Target', day: '9999-12-31' };
  expect(labelsOf(aBurnDown({ marker }))).toEqual(
    expect.arrayContaining(['1 Mar 2027', '31 Dec 9999']),
  );
});

test('a single point is a dot at its place in the period', () => {
  const { dots, plot } = layOutChart(
    chartOf([{ day: '2027-03-30', value: 50 }], {
      period: { from: '2027-03-01', to: '2027-03-30' },
      ceiling: 100,
    }),
    FRAME,
  );
  expect(dots).toHaveLength(1);
  expect(dots[0].x).toBeCloseTo(plot.right);
  expect(dots[0].y).toBeCloseTo((plot.top + plot.bottom) / 2);
});

test('10,000 points are thinned without losing a spike', () => {
  const points = Array.from({ length: 10_000 }, (_, index) => ({
    day: daysAfter('2027-01-01', index),
    value: index === 4321 ? 100 : index % 7,
  }));
  const { strokes, dots, plot } = layOutChart(chartOf(points), FRAME);
  const { path } = strokes.at(-1);
  expect(path.split('L').length).toBeLessThan(FRAME.width * 4);
  expect(path).toContain(` ${plot.top.toFixed(1)}L`);
  expect(dots).toEqual([]);
});

test('any points lie inside the plot, under day labels that do not touch', () => {
  const point = fc.record({
    day: fc
      .oneof(fc.nat(20), fc.nat(400), fc.nat(2_000_000))
      .map(days => daysAfter('2027-01-01', days)),
    value: fc.oneof(fc.nat(100), fc.nat(10 ** 9)).map(value => value / 100),
  });
  fc.assert(
    fc.property(
      fc.array(point),
      fc.integer({ min: 240, max: 640 }),
      (points, width) => {
        const {
          plot,
          labels,
          strokes,
          points: placed,
        } = layOutChart(chartOf(points), { ...FRAME, width });
        expect(strokes.map(({ path }) => path).join()).not.toMatch(
          /NaN|Infinity/,
        );
        for (const { x, y } of placed) {
          expect(
            Math.max(
              plot.left - x,
              x - plot.right,
              plot.top - y,
              y - plot.bottom,
            ),
          ).toBeLessThan(1e-6);
        }
        const edges = labels
          .filter(({ y }) => y > plot.bottom + FRAME.fontSize)
          .flatMap(({ text, x, anchor }) => {
            const length = text.length * FRAME.fontSize * 0.55;
            const left = x - length * { start: 0, middle: 0.5, end: 1 }[anchor];
            return [left, left + length];
          });
        expect(edges).toEqual([...edges].sort((one, other) => one - other));
      },
    ),
  );
});

test('a touch picks the nearest day, and the measured point where two meet', () => {
  const layout = layOutChart(aBurnDown(), FRAME);
  const { x } = layout.points.find(({ day }) => day === '2027-03-15');
  expect(nearestPoint(layout, { x: x + 5, y: 0 })).toMatchObject({
    value: 41,
    series: { name: 'Actual' },
  });
  expect(
    nearestPoint(layOutChart(chartOf([]), FRAME), { x, y: 0 }),
  ).toBeUndefined();
});

test('only several series get a legend', () => {
  expect(legendOf(aBurnDown()).map(({ name }) => name)).toEqual([
    'Actual',
    'Projection',
  ]);
  expect(legendOf(chartOf([{ day: '2027-03-01', value: 1 }]))).toEqual([]);
});

test('the text alternative gives each series and the marker', () => {
  expect(describeChart(aBurnDown())).toBe(
    'Remaining work units. ' +
      'Actual: from 60 on 1 Mar 2027 to 41 on 15 Mar 2027, highest 64 on 8 Mar 2027. ' +
      'Projection: from 41 on 15 Mar 2027 to 0 on 12 Apr 2027. ' +
      'Target: 26 Apr 2027.',
  );
});
