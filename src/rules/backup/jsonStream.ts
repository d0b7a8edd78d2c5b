import { LONGEST_RECORD_CHARACTERS } from './format';

/** A member of the outer object, or one item of a member that is a list. */
export type JsonListener = {
  /** A list is announced empty, and its items follow. */
  onMember(name: string, value: unknown): void;
  onItem(name: string, value: unknown): void;
};

export type JsonStream = {
  /** Throws a SyntaxError at text that is not JSON. */
  push(text: string): void;
  /** Says whether the outer object was closed. */
  finish(): boolean;
};

type Place =
  | 'start'
  | 'firstName'
  | 'name'
  | 'afterName'
  | 'value'
  | 'afterValue'
  | 'firstItem'
  | 'item'
  | 'afterItem'
  | 'end';

/** Where each punctuation mark, or a whole value, leads from each place. */
const GRAMMAR: Record<Place, Record<string, Place>> = {
  start: { '{': 'firstName' },
  firstName: { '}': 'end', value: 'afterName' },
  name: { value: 'afterName' },
  afterName: { ':': 'value' },
  value: { '[': 'firstItem', value: 'afterValue' },
  afterValue: { ',': 'name', '}': 'end' },
  firstItem: { ']': 'afterValue', value: 'afterItem' },
  item: { value: 'afterItem' },
  afterItem: { ',': 'item', ']': 'afterValue' },
  end: {},
};

const STRING = '"[^"\\\\]*(?:\\\\[^][^"\\\\]*)*"';
const NOT_STRING_OR_BRACKET = '[^"{}[\\]]*';
// To JavaScript, a byte-order mark is white space.
const SPACE = /\s*/y;
const SCALAR = new RegExp(`${STRING}|[^",}\\]]*`, 'y');
const UP_TO_BRACKET = new RegExp(
  `${NOT_STRING_OR_BRACKET}(?:${STRING}${NOT_STRING_OR_BRACKET})*`,
  'y',
);

function skip(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  pattern.test(text);
  return pattern.lastIndex;
}

/** Where the value at `from` ends, or null if the text ends first. */
function endOfValue(text: string, from: number): number | null {
  if (text[from] !== '{' && text[from] !== '[') {
    const end = skip(SCALAR, text, from);
    const isOpenString = end === from && text[from] === '"';
    return isOpenString || end === text.length ? null : end;
  }
  let end = from;
  let depth = 0;
  do {
    end = skip(UP_TO_BRACKET, text, end);
    const bracket = text[end++];
    if (bracket === undefined || bracket === '"') {
      return null;
    }
    depth += bracket === '{' || bracket === '[' ? 1 : -1;
  } while (depth > 0);
  return end;
}

/**
 * Reads a JSON object that is too large to hold, however it is laid out. This
 * only finds where each record ends, and leaves the rest to `JSON.parse`:
 * Hermes has no JIT, so a parser that visits each character is far slower.
 */
export function jsonStream({ onMember, onItem }: JsonListener): JsonStream {
  let place: Place = 'start';
  let name = '';
  let text = '';
  let unfinishedLength = 0;

  function take(value: unknown, next: Place): void {
    if (next === 'afterItem') {
      onItem(name, value);
    } else if (next === 'afterValue') {
      onMember(name, value);
    } else if (typeof value === 'string') {
      name = value;
    } else {
      throw new SyntaxError('Expected a name');
    }
  }

  function drain(): void {
    let at = skip(SPACE, text, 0);
    while (at < text.length) {
      const afterMark: Place | undefined = GRAMMAR[place][text.charAt(at)];
      const next: Place | undefined = afterMark ?? GRAMMAR[place].value;
      if (!next) {
        throw new SyntaxError('Unexpected text');
      }
      const end = afterMark ? at + 1 : endOfValue(text, at);
      if (end === null) {
        break;
      }
      if (!afterMark) {
        take(JSON.parse(text.slice(at, end)), next);
      } else if (next === 'firstItem') {
        onMember(name, []);
      }
      place = next;
      at = skip(SPACE, text, end);
    }
    text = text.slice(at);
    unfinishedLength = text.length;
    if (unfinishedLength > LONGEST_RECORD_CHARACTERS) {
      throw new SyntaxError('A record never ends');
    }
  }

  return {
    push(more) {
      text += more;
      // Waiting for twice the text keeps the rescans of a long record linear.
      if (text.length >= 2 * unfinishedLength) {
        drain();
      }
    },
    finish() {
      drain();
      return place === 'end';
    },
  };
}
