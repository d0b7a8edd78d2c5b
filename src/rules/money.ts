import Big, { type BigSource } from 'big.js';
import { LIMITS } from '../constants/limits';
import { digitsOf, prefixOf } from './currencies';
import { formatNumber } from './decimals';
import type { NumberMarks } from '../types/locale';
import type { NumberRule } from './typedNumbers';

export function toMinorUnits(amount: BigSource, currency: string): number {
  return Big(amount)
    .times(10 ** digitsOf(currency))
    .toNumber();
}

export function toMajorUnits(cents: BigSource, currency: string): Big {
  return Big(cents).times(`1e-${digitsOf(currency)}`);
}

/** "$3,600.00" */
export function formatMoney(
  cents: BigSource,
  currency: string,
  marks: NumberMarks,
): string {
  return (
    prefixOf(currency) +
    formatNumber(toMajorUnits(cents, currency), marks, digitsOf(currency))
  );
}

export function formatPriceRange(
  range: { priceMinCents: number; priceMaxCents: number; currency: string },
  marks: NumberMarks,
): string {
  const min = formatMoney(range.priceMinCents, range.currency, marks);
  const max = formatMoney(range.priceMaxCents, range.currency, marks);
  return min === max ? min : `${min} – ${max}`;
}

export function priceRule(label: string, currency: string): NumberRule {
  const decimals = digitsOf(currency);
  return {
    label,
    decimals,
    min: 0,
    max: LIMITS.amount / 10 ** decimals,
    currency,
  };
}
