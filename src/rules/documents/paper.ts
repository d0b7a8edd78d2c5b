/** In points. */
export type Paper = { name: string; width: number; height: number };

const A4: Paper = { name: 'A4', width: 595.28, height: 841.89 };
const LETTER: Paper = { name: 'Letter', width: 612, height: 792 };

const LETTER_COUNTRIES =
  'US CA MX PR GU VI AS MP BZ CL CO CR DO GT NI PA PH SV VE'.split(' ');

/** `country` is an ISO 3166 code. */
export function paperFor(country: string): Paper {
  return LETTER_COUNTRIES.includes(country) ? LETTER : A4;
}
