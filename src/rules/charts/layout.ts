import { theme } from '../../theme';
import type { Chart, ChartPoint, ChartSeries } from './model';
import { dayNumber, dayTicks, valueTicks } from './ticks';

export type ChartFrame = { width: number; height: number; fontSize: number };
export type Spot = { x: number; y: number };
export type Pen = { color: string; width: number; dashes?: number[] };
export type PlacedPoint = Spot & ChartPoint & { series: ChartSeries };
/** `y` is the baseline. */
export type ChartLabel = Spot & {
  text: string;
  anchor: 'start' | 'middle' | 'end';
};

/** Shapes for any surface to draw as they are. The origin is the top left. */
export type ChartLayout = {
  plot: Record<'left' | 'right' | 'top' | 'bottom', number>;
  /** SVG path data, back to front. */
  strokes: (Pen & { path: string })[];
  dots: (Spot & { color: string; radius: number })[];
  labels: ChartLabel[];
  points: PlacedPoint[];
};

/** A digit's width in Lato, as a share of the font size. */
const CHARACTER_WIDTH = 0.58;
const DOT_RADIUS = 3;
const GRID_PEN: Pen = { color: theme.colors.divider, width: 1 };
const MARKER_PEN: Pen = { color: theme.colors.muted, width: 1, dashes: [2, 3] };

function penOf({ tone, dashed }: ChartSeries): Pen {
  return {
    color: tone ? theme.tones[tone].text : theme.colors.accent,
    width: dashed ? 1.5 : 2,
    dashes: dashed ? [5, 4] : undefined,
  };
}

/** Empty for a single series, which needs no key. */
export function legendOf(chart: Chart): (Pen & { name: string })[] {
  const drawn = chart.series.filter(({ points }) => points.length > 0);
  return drawn.length > 1
    ? drawn.map(series => ({ ...penOf(series), name: series.name }))
    : [];
}

function extent(numbers: number[]): [least: number, most: number] {
  return [
    numbers.reduce((least, next) => Math.min(least, next), Infinity),
    numbers.reduce((most, next) => Math.max(most, next), -Infinity),
  ];
}

function scale(
  [low, high]: [number, number],
  start: number,
  end: number,
): (value: number) => number {
  return value =>
    start + (high > low ? (value - low) / (high - low) : 0.5) * (end - start);
}

function pathThrough(spots: Spot[]): string {
  return `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Of each pixel column's spots, the four that decide how the line looks. */
function thinned(spots: Spot[]): Spot[] {
  const columns = new Map<number, [Spot, Spot, Spot, Spot]>();
  for (const spot of spots) {
    const column = columns.get(Math.round(spot.x));
    if (column) {
      column[1] = spot.y < column[1].y ? spot : column[1];
      column[2] = spot.y > column[2].y ? spot : column[2];
      column[3] = spot;
    } else {
      columns.set(Math.round(spot.x), [spot, spot, spot, spot]);
    }
  }
  return [...new Set([...columns.values()].flat())];
}

/** A lone point is always a dot; measured points are while they stay apart. */
function hasDots({ points, dashed }: ChartSeries, width: number): boolean {
  return (
    points.length === 1 || (!dashed && points.length * DOT_RADIUS * 5 < width)
  );
}

export function layOutChart(chart: Chart, frame: ChartFrame): ChartLayout {
  const { fontSize } = frame;
  const { marker, period, formatValue } = chart;
  const characterWidth = fontSize * CHARACTER_WIDTH;
  const everyPoint = chart.series.flatMap(series => series.points);

  const values = valueTicks(
    ...extent([0, chart.ceiling ?? 0, ...everyPoint.map(each => each.value)]),
  );
  const [, longestValue] = extent(values.map(tick => formatValue(tick).length));
  const plot = {
    left: longestValue * characterWidth + fontSize,
    right: frame.width - DOT_RADIUS * 2,
    top: fontSize * (marker ? 3.6 : 2.4),
    bottom: frame.height - fontSize * 2,
  };
  const plotWidth = plot.right - plot.left;
  const days = [
    ...everyPoint.map(point => point.day),
    ...(marker ? [marker.day] : []),
    ...(period ? [period.from, period.to] : []),
  ];
  const dayRange = extent([...new Set(days)].map(dayNumber));
  const xOf = scale(dayRange, plot.left, plot.right);
  const yOf = scale(extent(values), plot.bottom, plot.top);

  const layout: ChartLayout = {
    plot,
    strokes: [],
    dots: [],
    labels: [{ text: chart.measure, x: 0, y: fontSize, anchor: 'start' }],
    points: [],
  };
  const stroke = (pen: Pen, spots: Spot[]) =>
    layout.strokes.push({ ...pen, path: pathThrough(spots) });
  const labelInside = (text: string, x: number, y: number) => {
    const half = (text.length * characterWidth) / 2;
    const offCentre = x - half < plot.left ? 'start' : 'middle';
    const anchor = x + half > plot.right ? 'end' : offCentre;
    layout.labels.push({ text, x, y, anchor });
  };

  for (const value of values) {
    const y = yOf(value);
    stroke(GRID_PEN, [
      { x: plot.left, y },
      { x: plot.right, y },
    ]);
    layout.labels.push({
      text: formatValue(value),
      x: plot.left - fontSize * 0.6,
      y: y + fontSize * 0.35,
      anchor: 'end',
    });
  }
  if (days.length > 0) {
    for (const tick of dayTicks(...dayRange, plotWidth / characterWidth)) {
      const x = xOf(tick.number);
      stroke(GRID_PEN, [
        { x, y: plot.bottom },
        { x, y: plot.bottom + fontSize * 0.4 },
      ]);
      labelInside(tick.label, x, plot.bottom + fontSize * 1.6);
    }
  }
  if (marker) {
    const x = xOf(dayNumber(marker.day));
    stroke(MARKER_PEN, [
      { x, y: plot.top - fontSize * 0.4 },
      { x, y: plot.bottom },
    ]);
    labelInside(marker.label, x, plot.top - fontSize * 0.8);
  }
  for (const series of chart.series) {
    const pen = penOf(series);
    const placed = series.points
      .map(({ day, value }) => ({
        day,
        value,
        series,
        x: xOf(dayNumber(day)),
        y: yOf(value),
      }))
      .sort((one, other) => one.x - other.x);
    if (placed.length > 1) {
      stroke(pen, thinned(placed));
    }
    if (hasDots(series, plotWidth)) {
      const radius = placed.length === 1 ? DOT_RADIUS + 1 : DOT_RADIUS;
      placed.forEach(({ x, y }) =>
        layout.dots.push({ x, y, radius, color: pen.color }),
      );
    }
    layout.points = layout.points.concat(placed);
  }
  return layout;
}

/** A finger picks a day first, so height counts for little. Earlier series win ties. */
export function nearestPoint(
  { points }: ChartLayout,
  touch: Spot,
): PlacedPoint | undefined {
  const distanceTo = ({ x, y }: Spot) =>
    Math.abs(x - touch.x) + Math.abs(y - touch.y) / 20;
  return points.reduce<PlacedPoint | undefined>(
    (nearest, point) =>
      nearest && distanceTo(nearest) <= distanceTo(point) ? nearest : point,
    undefined,
  );
}
