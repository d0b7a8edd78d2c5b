import Big from 'big.js';
import type { QuoteLine } from '../../types/quotes';
import { divide } from '../decimals';
import type { NumberRule } from '../typedNumbers';
import { LIMITS } from '../../constants/limits';

export type PricedLine = Pick<QuoteLine, 'quantity' | 'unitPriceCents'>;
export type Totals = {
  subtotalCents: number;
  discountCents: number;
  totalCents: number;
};

export const QUANTITY_RULE: NumberRule = {
  label: 'Quantity',
  decimals: 0,
  min: 1,
  max: LIMITS.quantity,
};

/** Twelve decimals reach every total, even on the largest subtotal. */
export const DISCOUNT_RULE: NumberRule = {
  label: 'Discount',
  decimals: 12,
  min: 0,
  max: 100,
  whenEmpty: 0,
  isPercent: true,
};

export function lineCents({ quantity, unitPriceCents }: PricedLine): number {
  return quantity * unitPriceCents;
}

/** Exact up to the subtotal limit, which is far below 2^53. */
export function subtotalOf(lines: PricedLine[]): number {
  return lines.reduce((sum, line) => sum + lineCents(line), 0);
}

export function afterDiscount(cents: number, discountPct: number): number {
  return Big(100)
    .minus(discountPct)
    .times(cents)
    .times('0.01')
    .round(0, Big.roundHalfUp)
    .toNumber();
}

export function totalsOf(lines: PricedLine[], discountPct: number): Totals {
  const subtotalCents = subtotalOf(lines);
  const totalCents = afterDiscount(subtotalCents, discountPct);
  return {
    subtotalCents,
    discountCents: subtotalCents - totalCents,
    totalCents,
  };
}

/**
 * The discount with the fewest decimals that gives exactly `budgetCents`, and
 * of those the nearest to the true ratio.
 */
export function discountToFit(
  subtotalCents: number,
  budgetCents: number,
): number {
  if (budgetCents === subtotalCents) {
    return 0;
  }
  const hundredfoldCut = Big(subtotalCents - budgetCents).times(100);
  for (let places = 0; places <= DISCOUNT_RULE.decimals; places++) {
    // The discounts that fit are centred on the ratio, so only its rounding can.
    const discount = divide(hundredfoldCut, subtotalCents, places).toNumber();
    if (
      discount >= 0 &&
      afterDiscount(subtotalCents, discount) === budgetCents
    ) {
      return discount;
    }
  }
  throw new RangeError('The budget is above the subtotal');
}
