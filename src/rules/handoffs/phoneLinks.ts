import { toPlainText } from '../typedNumbers';

/** `number` is digits, after a `+` if it has a country code. */
export type Dialable = { number: string; extension: string | null };

const FEWEST_DIGITS = 3;
/** E.164's limit. */
const MOST_DIGITS = 15;

// "Mobile: " before the number, and " (office)" after it. Capitals
// after it may spell out digits, as in 1 800 FLOWERS, so they are no label.
const LABEL_BEFORE = /^[^\d+(]*[ :.]/;
const LABEL_AFTER = / (?:\([^\d()]+\)|[A-Z]?[a-z]+)$/;
// So may any word after too few digits, as in 1 800 Flowers.
const SPELLED_OUT = /^\D*1?(?:\D*\d){1,6}\)? [a-z]+$/i;
const EXTENSION =
  /[ ,;(-]*(?:(?:extension|extn?|x|poste|durchwahl|dw)[.:= ]*#?|[#,;]) ?(\d{1,6})[#)]?$/i;
const ONE_NUMBER = /^\(?\+?[\d ().·/-]+$/;
// A slash follows an area code. Any later, and it sets off a second number.
const SECOND_NUMBER = /^(?:\(?\+\D*\d)?(?:[^\d+]*\d){7}.*\//;
// So does a space with seven digits on each side, unless a country's prefix explains the length.
const SPACED_NUMBERS =
  /^(?!\(?(?:\+|00|01[01]|8\D*10))(?:\D*\d){7,} (?:\D*\d){7}/;
const LOCAL_NUMBERS = /\d{3}[.-]\d{4} \d{3}[.-]\d{4}/;
const TWO_NUMBERS = [SECOND_NUMBER, SPACED_NUMBERS, LOCAL_NUMBERS];
const BRACKETED_ZERO = /^(\(?(?:\+|00) ?(\d{1,3})\)?[ .-]*)\( ?0/;
// Without brackets, three digits may be a code and more, as in +336 01.
const BARE_ZERO = /^(\(?\+ ?([2-689]\d)\)?[ .-]+)0/;
/** In +38 (067) the zero ends Ukraine's code, 380. So it does after each of these. */
const CODE_LACKS_ITS_ZERO =
  /^(?:[23469]|2[2-69]|3[578]|42|5[09]|6[7-9]|8[578]|9[67])$/;
/** Italy, San Marino, the Vatican, Ivory Coast, Benin, Gabon and Congo. */
const ZERO_IS_DIALLED = ['39', '378', '379', '225', '229', '241', '242'];

/** In "+44 (0)20", the zero is dialled only from inside the country. */
function withoutTrunkZero(text: string): string {
  return text.replace(
    BRACKETED_ZERO.test(text) ? BRACKETED_ZERO : BARE_ZERO,
    (whole, start: string, code: string) =>
      ZERO_IS_DIALLED.includes(code) || CODE_LACKS_ITS_ZERO.test(code)
        ? whole
        : start,
  );
}

/** Null unless the text holds exactly one number, so that none is misdialled. */
export function readPhone(typed: string): Dialable | null {
  const labelled = toPlainText(typed).replace(LABEL_BEFORE, '');
  const text = SPELLED_OUT.test(labelled)
    ? labelled
    : labelled.replace(LABEL_AFTER, '');
  const written = text.replace(EXTENSION, '');
  if (
    !ONE_NUMBER.test(written) ||
    TWO_NUMBERS.some(pattern => pattern.test(written))
  ) {
    return null;
  }
  const plus = written.includes('+') ? '+' : '';
  const digits = withoutTrunkZero(written).replace(/\D/g, '');
  const { length } = digits.replace(/^(?:00|011)/, '');
  return digits.length < FEWEST_DIGITS || length > MOST_DIGITS
    ? null
    : { number: plus + digits, extension: EXTENSION.exec(text)?.[1] ?? null };
}

/** RFC 3966. A local number gets no `phone-context`, which a dialer would dial. */
export function phoneLink({ number, extension }: Dialable): string {
  return `tel:${number}${extension ? `;ext=${extension}` : ''}`;
}
