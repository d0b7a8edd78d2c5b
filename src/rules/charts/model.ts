import type { Tone } from '../../theme';
import type { Day } from '../../types/time';

export type ChartPoint = { day: Day; value: number };

export type ChartSeries = {
  name: string;
  /** Points that share a day are joined in the order given. */
  points: ChartPoint[];
  /** For what is projected or planned rather than measured. */
  dashed?: boolean;
  /** The accent colour if left out. */
  tone?: Tone;
};

/** Values over days. The value axis always includes zero. */
export type Chart = {
  /** Names the value axis, such as "Remaining work units". */
  measure: string;
  formatValue: (value: number) => string;
  series: ChartSeries[];
  /** A vertical line, such as a target date. */
  marker?: { label: string; day: Day };
  /** Days that the day axis covers even where they have no points. */
  period?: { from: Day; to: Day };
  /** A value that the axis reaches even if no point does, such as 100%. */
  ceiling?: number;
};
