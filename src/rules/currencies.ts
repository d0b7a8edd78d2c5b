import isoTable from 'currency-codes/data';
import { searchTextOf, searchWordsOf } from './search';

export type Currency = { code: string; name: string; digits: number };

export const DEFAULT_CURRENCY = 'USD';

// ISO 4217 also lists metals, accounting units and test codes, all under X.
const SPENDABLE_X_CODES = ['XAF', 'XCD', 'XOF', 'XPF'];

export const CURRENCIES: Currency[] = isoTable
  .filter(
    ({ code }) => !code.startsWith('X') || SPENDABLE_X_CODES.includes(code),
  )
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

/** Every other currency is shown by its code, so that no sign is in doubt. */
const SHOWN_SIGNS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  INR: '₹',
};

/** Each sign that people type, and the currencies it can mean. */
const TYPED_SIGNS: Record<string, string> = {
  $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD UYU JMD TTD BBD BSD BZD BMD KYD FJD NAD XCD DOP',
  US$: 'USD',
  CA$: 'CAD',
  C$: 'CAD NIO',
  AU$: 'AUD',
  A$: 'AUD',
  NZ$: 'NZD',
  S$: 'SGD',
  HK$: 'HKD',
  NT$: 'TWD',
  R$: 'BRL',
  '€': 'EUR',
  '£': 'GBP EGP GIP',
  '¥': 'JPY CNY',
  円: 'JPY',
  元: 'CNY TWD',
  '₹': 'INR',
  'RS.': 'INR PKR LKR NPR',
  RS: 'INR PKR LKR NPR',
  'KR.': 'DKK ISK',
  KR: 'SEK NOK DKK ISK',
  'FR.': 'CHF',
  ZŁ: 'PLN',
  KČ: 'CZK',
  FT: 'HUF',
  R: 'ZAR',
  RM: 'MYR',
  RP: 'IDR',
  '₩': 'KRW',
  '₺': 'TRY',
  '₽': 'RUB',
  '₴': 'UAH',
  '₪': 'ILS',
  '₦': 'NGN',
  '₱': 'PHP',
  '₫': 'VND',
  '฿': 'THB',
};

export function isCurrency(code: string): boolean {
  return DIGITS.has(code);
}

export function digitsOf(currency: string): number {
  const digits = DIGITS.get(currency);
  if (digits === undefined) {
    throw new RangeError(`${currency} is not an ISO 4217 currency`);
  }
  return digits;
}

export function prefixOf(currency: string): string {
  return SHOWN_SIGNS[currency] ?? `${currency}\u00A0`;
}

/** The currencies that a typed sign or code can mean; none for other text. */
export function currenciesMeantBy(sign: string): string[] {
  const upper = sign.toUpperCase();
  return isCurrency(upper) ? [upper] : (TYPED_SIGNS[upper]?.split(' ') ?? []);
}

const COMMON = 'USD EUR GBP CAD AUD CHF JPY INR SGD AED NZD SEK'.split(' ');

/** Currencies matching a search: an exact code, then the current one, then common ones. */
export function findCurrencies(search: string, current: string): Currency[] {
  const words = searchWordsOf(search);
  const favoured = [search.trim().toUpperCase(), current, ...COMMON];
  const rank = ({ code }: Currency): number =>
    favoured.includes(code) ? favoured.indexOf(code) : favoured.length;
  return CURRENCIES.filter(({ code, name }) =>
    words.every(word => searchTextOf(code, name).includes(word)),
  ).sort((first, second) => rank(first) - rank(second));
}
