import { countMomentum, listGoalPoints } from '../api/momentum';
import { deviceMarks } from '../device/locale';
import {
  periodEnding,
  velocityChart,
  type VelocityChart,
} from '../rules/charts/velocity';
import type { ChartPeriod, ChartView, MomentumCounts } from '../types/momentum';
import { useRead } from './reads';
import { useToday } from './today';

export function useMomentumCounts(): MomentumCounts | undefined {
  return useRead(['momentum', 'counts'], countMomentum);
}

export function useVelocityChart(
  view: ChartView,
  days: ChartPeriod,
): VelocityChart | undefined {
  const today = useToday();
  return useRead(
    ['momentum', 'chart', view, days, today],
    async () =>
      velocityChart(
        view,
        days,
        today,
        view === 'goals'
          ? await listGoalPoints(periodEnding(today, days))
          : undefined,
        deviceMarks,
      ),
    { keepPrevious: true },
  );
}
