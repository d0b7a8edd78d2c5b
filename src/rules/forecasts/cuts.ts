import Big, { type BigSource } from 'big.js';

/** Work that suggestions have cut in an open check-in, and the figure that it came off. */
export type Cut = { units: number; from: number };

export const NO_CUT: Cut = { units: 0, from: 0 };

/** No more can have been cut than the work fell, so a figure typed back up takes the cut back. */
export function cutWithin(
  units: BigSource,
  from: BigSource,
  left: number,
): number {
  const fall = Big(from).minus(left);
  return Math.max(0, Math.min(Big(units).toNumber(), fall.toNumber()));
}

/** Adds a suggestion, which takes the work from `before` to `after`. */
export function withCut(cut: Cut, before: number, after: number): Cut {
  const from = Big(before).plus(cutWithin(cut.units, cut.from, before));
  return { units: from.minus(after).toNumber(), from: from.toNumber() };
}
