import { cleanLine } from './text';

// Latin, Greek, Cyrillic, Hebrew and Arabic accents, and the soft hyphen.
const ACCENTS =
  /[\u0300-\u036F\u0483-\u0489\u0591-\u05BD\u05BF-\u05C7\u064B-\u065F\u0670\u1AB0-\u1AFF\u1DC0-\u1DFF\u00AD]/g;

/** Letters that Unicode does not decompose, and look-alike punctuation. */
const PLAIN_FORMS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Fields as one text without case or accents. SQLite folds ASCII only. */
export function searchTextOf(...fields: (string | null)[]): string {
  return fields
    .join(' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(NOT_PLAIN, letter => PLAIN_FORMS[letter] ?? letter);
}

/** The words that a record's search text must all contain. */
export function searchWordsOf(typed: string): string[] {
  // "Birch&Vale" and "#0003" mean what they would with a space and without the sign.
  const spaced = cleanLine(typed).replace(/&|#(?=\d)/g, sign =>
    sign === '&' ? ' & ' : '',
  );
  return [...new Set(searchTextOf(spaced).split(' '))].filter(Boolean);
}
