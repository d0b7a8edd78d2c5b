import { formatDay } from '../days';
import type { Chart, ChartPoint, ChartSeries } from './model';

/** "40% on 5 Mar 2027" */
export function describePoint(chart: Chart, point: ChartPoint): string {
  return `${chart.formatValue(point.value)} on ${formatDay(point.day)}`;
}

function describeSeries(chart: Chart, { name, points }: ChartSeries): string {
  const say = (beats: (point: ChartPoint, best: ChartPoint) => boolean) =>
    describePoint(
      chart,
      points.reduce((best, point) => (beats(point, best) ? point : best)),
    );
  const first = say((point, best) => point.day < best.day);
  if (points.length === 1) {
    return `${name}: ${first}.`;
  }
  const last = say((point, best) => point.day >= best.day);
  const extremes = Object.entries({
    lowest: say((point, best) => point.value < best.value),
    highest: say((point, best) => point.value > best.value),
  })
    .filter(([, point]) => point !== first && point !== last)
    .map(([which, point]) => `, ${which} ${point}`);
  return `${name}: from ${first} to ${last}${extremes.join('')}.`;
}

/** What the chart shows, for a screen reader and for plain text. */
export function describeChart(chart: Chart): string {
  const { measure, series, marker } = chart;
  return [
    `${measure}.`,
    ...series
      .filter(({ points }) => points.length > 0)
      .map(each => describeSeries(chart, each)),
    ...(marker ? [`${marker.label}: ${formatDay(marker.day)}.`] : []),
  ].join(' ');
}
