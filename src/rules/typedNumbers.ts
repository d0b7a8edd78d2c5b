import Big, { type BigSource } from 'big.js';
import { currenciesMeantBy } from './currencies';
import { formatNumber } from './decimals';
import type { NumberMarks } from '../types/locale';
import { countOf } from './text';

/** What one number field accepts. */
export type NumberRule = {
  label: string;
  decimals: number;
  min: number;
  max: number;
  /** What an empty field means. Without it, the field is required. */
  whenEmpty?: number;
  isPercent?: boolean;
  currency?: string;
};

export type Reading =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: string };

type Digits = { whole: string; fraction: string };

// Full-width, Arabic-Indic, Persian, Devanagari and Bengali.
const ZEROS = [0xff10, 0x0660, 0x06f0, 0x0966, 0x09e6];
const SIGN_BODY_SIGN =
  /^([+-]?) ?([a-z]+\.|[^\d\s.,\u066B+-]*) ?([+-]?) ?([.,\u066B]?\d[\d.,\u066B' ]*)(\D*)$/i;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?(\D)(\d\d\1)+\d{3}$/;

function toPlainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(first => code >= first && code <= first + 9);
  if (zero) {
    return String(code - zero);
  }
  return code >= 0xff01 && code <= 0xffe6
    ? character.normalize('NFKC')
    : character;
}

/** ASCII digits, signs and spaces, whatever keyboard or app the text came from. */
export function toPlainText(typed: string): string {
  return typed
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u0660-\uFFE6]/g, toPlainCharacter)
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/[\u2019\u02BC\u066C]/g, "'")
    .replace(/\u066A/g, '%')
    .replace(/\s+/g, ' ')
    .trim();
}

function unitProblem(unit: string, rule: NumberRule): string | undefined {
  const meant = currenciesMeantBy(unit);
  const fits = rule.currency
    ? meant.includes(rule.currency)
    : rule.isPercent && unit === '%';
  if (!unit || fits) {
    return undefined;
  }
  return rule.currency && meant.length > 0
    ? `This amount is in ${rule.currency}, not ${unit}.`
    : `${rule.label} must be a number. Remove “${unit}”.`;
}

/** Finds the decimal point, or says why it cannot be sure. */
function splitDigits(
  body: string,
  rule: NumberRule,
  marks: NumberMarks,
): Digits | string {
  const [, before = '', mark = '', after = ''] =
    /^(.*)([.,\u066B])(\d*)$/.exec(body) ?? [];
  let isDecimal = mark !== '' && !before.includes(mark);
  if (THOUSANDS_OR_DECIMAL.test(body) && mark !== marks.decimal) {
    if (mark !== marks.grouping) {
      return `Is ${body} thousands or a decimal? Type ${before}${after} or ${before}${marks.decimal}${after}.`;
    }
    isDecimal = false;
  }
  const whole = isDecimal ? before : body;
  if (
    /\D/.test(whole) &&
    !WESTERN_GROUPS.test(whole) &&
    !INDIAN_GROUPS.test(whole)
  ) {
    return `${rule.label} has a separator in the wrong place.`;
  }
  return {
    whole: whole.replace(/\D/g, '') || '0',
    fraction: isDecimal ? after : '',
  };
}

function decimalsProblem({ label, decimals, currency }: NumberRule): string {
  const where = currency ? ` in ${currency}` : '';
  return decimals === 0
    ? `${label} must be a whole number${where}.`
    : `${label} can have at most ${countOf(decimals, 'decimal')}${where}.`;
}

/** Why a number breaks its rule, if it does. */
export function numberProblem(
  value: number,
  rule: NumberRule,
  marks: NumberMarks,
): string | undefined {
  if (!(value >= rule.min && value <= rule.max)) {
    const [min, max] = [rule.min, rule.max].map(bound =>
      formatNumber(bound, marks),
    );
    // A huge maximum is a safety limit, worth naming only when it is passed.
    return value < rule.min && rule.max > 1000
      ? `${rule.label} must be at least ${min}.`
      : `${rule.label} must be between ${min} and ${max}.`;
  }
  const fits =
    Number.isInteger(value) || Big(value).round(rule.decimals).eq(value);
  return fits ? undefined : decimalsProblem(rule);
}

/** The one parser. It never guesses a figure a thousand times too large or small. */
export function readNumber(
  typed: string,
  rule: NumberRule,
  marks: NumberMarks,
): Reading {
  const text = toPlainText(typed);
  if (text === '') {
    return rule.whenEmpty === undefined
      ? { problem: `${rule.label} is required.` }
      : { value: rule.whenEmpty };
  }
  const [, signFirst, prefix = '', signSecond, body, suffix = ''] =
    SIGN_BODY_SIGN.exec(text) ?? [];
  if (body === undefined || (signFirst && signSecond)) {
    return { problem: `${rule.label} must be a number, in digits only.` };
  }
  const digits =
    unitProblem(prefix, rule) ??
    unitProblem(suffix.trim(), rule) ??
    splitDigits(body.trim(), rule, marks);
  if (typeof digits === 'string') {
    return { problem: digits };
  }
  // "2.00" is surely 2, but the zeros of "2.000" may be a mistyped thousand.
  if (digits.fraction.length > Math.max(rule.decimals, 2)) {
    return { problem: decimalsProblem(rule) };
  }
  const size = Number(`${digits.whole}.${digits.fraction}`);
  const value = size > 0 && (signFirst || signSecond) === '-' ? -size : size;
  const problem = numberProblem(value, rule, marks);
  return problem ? { problem } : { value };
}

/** For text that a form has already validated. */
export function validNumber(
  typed: string,
  rule: NumberRule,
  marks: NumberMarks,
): number {
  const { value, problem } = readNumber(typed, rule, marks);
  if (value === undefined) {
    throw new RangeError(problem);
  }
  return value;
}

/** A figure as its field shows it. `readNumber` reads it back unchanged. */
export function fieldText(
  value: BigSource,
  rule: NumberRule,
  marks: NumberMarks,
): string {
  return formatNumber(value, marks, rule.currency ? rule.decimals : undefined);
}

/** The figure as it was read. Text that is empty or cannot be read stays as typed. */
export function tidyNumber(
  typed: string,
  rule: NumberRule,
  marks: NumberMarks,
  typedWith = marks,
): string {
  const { value } = readNumber(typed, rule, typedWith);
  return value === undefined || typed === ''
    ? typed
    : fieldText(value, rule, marks);
}

/** The same figure under a new rule, such as another currency's. One that no longer fits stays as typed. */
export function refigured(
  typed: string,
  from: NumberRule,
  to: NumberRule,
  marks: NumberMarks,
): string {
  const { value } = readNumber(typed, from, marks);
  return value === undefined || numberProblem(value, to, marks)
    ? typed
    : fieldText(value, to, marks);
}
