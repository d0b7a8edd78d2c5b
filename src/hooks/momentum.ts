import { countMomentum } from '../api/momentum';
import type { MomentumCounts } from '../types/momentum';
import { useRead } from './reads';

export function useMomentumCounts(): MomentumCounts | undefined {
  return useRead(['momentum', 'counts'], countMomentum);
}
