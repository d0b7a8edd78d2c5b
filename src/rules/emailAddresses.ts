import { cleanLine } from './text';

const LETTER = 'a-z0-9\\u00C0-\\u1FFF\\u3040-\\uD7A3';
const WORD = `[${LETTER}!#$%&'*+/=?^_\`{|}~-]+`;
const LABEL = `[${LETTER}]([${LETTER}-]*[${LETTER}])?`;
const ADDRESS = new RegExp(
  `^${WORD}(\\.${WORD})*@(${LABEL}\\.)+(?=\\D.)${LABEL}$`,
  'i',
);

/** The bare address, also from a pasted "Ann <ann@example.com>;" or mail link. */
export function cleanEmail(typed: string): string {
  return cleanLine(typed)
    .replace(/[ ,;.]+$/, '')
    .replace(/^[^<>@]*<\s?([^<>]*?)\s?>$/, '$1')
    .replace(/^mailto:/i, '')
    .replace(/’/g, "'");
}

export function isEmail(address: string): boolean {
  return ADDRESS.test(address);
}
