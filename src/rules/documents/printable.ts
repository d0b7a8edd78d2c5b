import type { OutgoingDocument } from './model';
import { plainTextOf } from './plainText';

/** What both Lato faces can draw. Listed here so that checking loads no font. */
const LATO_RANGES = [
  // Latin with its accents
  '\u0020-\u007E\u00A0-\u036F\u1E00-\u1E9B\u1E9E\u1EA0-\u1EF9\uFB00-\uFB04',
  // Greek
  '\u0374\u0375\u037A-\u037E\u0384-\u038A\u038C\u038E-\u03A1\u03A3-\u03CE\u03D0-\u03FF',
  '\u1F00-\u1F15\u1F18-\u1F1D\u1F20-\u1F45\u1F48-\u1F4D\u1F50-\u1F57\u1F59\u1F5B\u1F5D',
  '\u1F5F-\u1F7D\u1F80-\u1FB4\u1FB6-\u1FC4\u1FC6-\u1FD3\u1FD6-\u1FDB\u1FDD-\u1FEF',
  '\u1FF2-\u1FF4\u1FF6-\u1FFE',
  // Cyrillic
  '\u0400-\u0486\u0488-\u0513',
  // Punctuation, currency signs and symbols
  '\u2000-\u200A\u2010\u2012-\u2022\u2026\u202F\u2030\u2032-\u2034\u2039\u203A\u203C-\u203E',
  '\u2044\u2070\u2071\u2074-\u2094\u0E3F\u20A0-\u20B5\u20B8-\u20BA\u2105\u2113\u2116\u2117',
  '\u2120\u2122\u2153-\u215F\u2190-\u2199\u2206\u2211\u2212\u2219\u221A\u221E\u2248\u2260',
  '\u2264\u2265\u2460-\u2473\u25A1\u25AA\u25AB\u25CA\u25CB\u25CF\u25E6\u2776-\u277F',
];
const UNPRINTABLE_RUN = new RegExp(`[^\n${LATO_RANGES.join('')}]+`, 'g');

// Pasted text carries these unseen, so nobody could be asked to remove them.
const INVISIBLE =
  /[\u0080-\u009F\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]|[\uFE00-\uFE0F]/g;
const OTHER_SPACES = /[\t\u1680\u205F\u3000]/g;
const UNBREAKING_HYPHEN = /\u2011/g;

const PLACES_NAMED = 4;
const CHARACTERS_AROUND = 30;
const CHARACTERS_NAMED = 12;

/** The text as a PDF sets it. Nothing that a reader could see is dropped. */
export function forPrint(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(OTHER_SPACES, ' ')
    .replace(UNBREAKING_HYPHEN, '-');
}

/** Each run of characters that the PDF's fonts lack, once, in reading order. */
export function unprintableIn(document: OutgoingDocument): string[] {
  return [...new Set(forPrint(plainTextOf(document)).match(UNPRINTABLE_RUN))];
}

function startOf(text: string, length: number): string {
  const start = [...text].slice(0, length).join('');
  return start === text ? text : `${start.trimEnd()}…`;
}

/** A line's unprintable characters, and the words around the first of them. */
function placeIn(line: string): string[] {
  const runs = line.match(UNPRINTABLE_RUN);
  if (!runs) {
    return [];
  }
  const named = startOf([...new Set(runs)].join(' '), CHARACTERS_NAMED);
  const at = line.indexOf(runs[0]);
  // Without its bullet and what follows a colon, a title in a list is the same place as its heading.
  const lead = line.slice(0, at).replace(/^\s*(• )?/, '');
  const [rest = ''] = line.slice(at).split(': ');
  const before =
    lead.length > CHARACTERS_AROUND
      ? `…${lead.slice(-CHARACTERS_AROUND).replace(/^\S* /, '')}`
      : lead;
  const words = before + startOf(rest, CHARACTERS_AROUND);
  return [words === named ? `“${named}”` : `“${named}” in “${words}”`];
}

/** Says where the first few are, or gives nothing if all can be printed. */
export function unprintableWarning(
  document: OutgoingDocument,
): string | undefined {
  const lines = forPrint(plainTextOf(document)).split('\n');
  const places = [...new Set(lines.flatMap(placeIn))];
  if (places.length === 0) {
    return undefined;
  }
  const others = places.length - PLACES_NAMED;
  const more = others > 0 ? `, and ${others} more` : '';
  return `A PDF cannot show ${places.slice(0, PLACES_NAMED).join(', ')}${more}. Send the text version instead, or remove these characters.`;
}
