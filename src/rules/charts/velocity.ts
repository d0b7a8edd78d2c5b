import sampleSeries from '../../assets/sampleSeries.json';
import type { NumberMarks } from '../../types/locale';
import type { ChartPeriod, ChartView, GoalPoints } from '../../types/momentum';
import type { Day } from '../../types/time';
import { daysAfter } from '../days';
import { formatNumber } from '../decimals';
import type { Chart } from './model';

const VIEWS = {
  goals: { measure: 'Completion', unit: '%', ceiling: 100 },
  sessions: { measure: 'Sessions per week', unit: '', ceiling: undefined },
  forecast: { measure: 'Work units per week', unit: '', ceiling: undefined },
};

/** `days` local dates, ending today. */
export function periodEnding(
  today: Day,
  days: ChartPeriod,
): { from: Day; to: Day } {
  return { from: daysAfter(today, 1 - days), to: today };
}

export type VelocityChart = { chart: Chart; isSample: boolean };

/** Only the Goals view has `goals`. Without any point of theirs, the bundled sample is drawn. */
export function velocityChart(
  view: ChartView,
  days: ChartPeriod,
  today: Day,
  goals: GoalPoints | undefined,
  marks: NumberMarks,
): VelocityChart {
  const { measure, unit, ceiling } = VIEWS[view];
  const isSample = !goals?.points.length;
  const series = isSample
    ? {
        name: 'Sample data',
        points: sampleSeries[view]
          .filter(({ dayOffset }) => dayOffset < days)
          .map(({ dayOffset, value }) => ({
            day: daysAfter(today, -dayOffset),
            value,
          })),
      }
    : {
        name: goals.isAveraged ? 'Daily average' : 'Saved forecasts',
        points: goals.points,
      };
  return {
    isSample,
    chart: {
      measure:
        !isSample && goals.isAveraged ? `${measure}, daily average` : measure,
      formatValue: value => formatNumber(value, marks) + unit,
      series: [series],
      period: periodEnding(today, days),
      ceiling,
    },
  };
}
