// eslint-disable-next-line no-control-regex -- a phone's SQLite cuts text at NUL
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u007F\uFEFF]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

function storable(typed: string): string {
  return typed
    .replace(CONTROL_CHARACTERS, '')
    .replace(SURROGATES, found => (found.length === 2 ? found : '\uFFFD'))
    .normalize('NFC');
}

/** A one-line field as it is stored. */
export function cleanLine(typed: string): string {
  return storable(typed).replace(/\s+/g, ' ').trim();
}

/** A long field as it is stored. */
export function cleanParagraphs(typed: string): string {
  return storable(typed)
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .trim();
}

/** Counts an emoji as one character, as people do. */
export function isLongerThan(text: string, characters: number): boolean {
  return (
    text.length > characters &&
    text.replace(SURROGATES, '_').length > characters
  );
}

/** "1 day", "3 days" */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Of the first and the last word: "Émile van Dijk" gives "ÉD". */
export function initialsOf(name: string): string {
  const [first, ...others] = name.split(' ').map(([letter]) => letter);
  return [first, others.pop()].join('').toUpperCase();
}
