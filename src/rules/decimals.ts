import Big, { type BigSource } from 'big.js';
import type { NumberMarks } from '../types/locale';

const Quotient = Big();

/** Rounds once, from the exact quotient. Half up unless told otherwise. */
export function divide(
  dividend: BigSource,
  divisor: BigSource,
  places: number,
  rounding: Big.RoundingMode = Big.roundHalfUp,
): Big {
  Quotient.DP = places;
  Quotient.RM = rounding;
  return Big(Quotient(dividend).div(divisor));
}

/**
 * Writes a number with the device's marks: with exactly `places` decimals, or
 * without trailing zeros if none is given.
 */
export function formatNumber(
  value: BigSource,
  marks: NumberMarks,
  places?: number,
): string {
  const [whole = '', fraction] = Big(value).toFixed(places).split('.');
  const grouped = whole
    .replace(/\B(?=(\d{3})+$)/g, marks.grouping)
    .replace('-', '−');
  return fraction ? grouped + marks.decimal + fraction : grouped;
}

/** Narrows a system's separators to the marks that the parser and fonts know. */
export function numberMarksOf(decimal: string, grouping: string): NumberMarks {
  const point = decimal === ',' ? ',' : '.';
  const usual = point === ',' ? '.' : ',';
  if (/^\s$/.test(grouping)) {
    return { decimal: point, grouping: '\u00A0' };
  }
  return { decimal: point, grouping: /^['’]$/.test(grouping) ? '’' : usual };
}
