import type { NumberMarks } from '../../types/locale';
import { formatMoney, priceRule, toMinorUnits } from '../money';
import { readNumber } from '../typedNumbers';
import { discountToFit } from './totals';

export type Fit =
  | { discountPct: number; discountCents: number; problem?: undefined }
  | { problem: string };

/** The discount that brings a subtotal down to a typed budget. */
export function fitBudget(
  typed: string,
  subtotalCents: number,
  currency: string,
  marks: NumberMarks,
): Fit {
  const { value, problem } = readNumber(
    typed,
    priceRule('Budget', currency),
    marks,
  );
  if (value === undefined) {
    return { problem };
  }
  const budgetCents = toMinorUnits(value, currency);
  return budgetCents > subtotalCents
    ? {
        problem: `Budget is above the subtotal of ${formatMoney(subtotalCents, currency, marks)}.`,
      }
    : {
        discountPct: discountToFit(subtotalCents, budgetCents),
        discountCents: subtotalCents - budgetCents,
      };
}
