import { LIMITS } from '../../constants/limits';
import type { NumberMarks } from '../../types/locale';
import type { Day, Instant } from '../../types/time';
import { isCurrency } from '../currencies';
import { isDay } from '../days';
import { isEmail } from '../emailAddresses';
import { textProblem } from '../fieldSchemas';
import { cleanLine, cleanParagraphs } from '../text';
import { numberProblem, type NumberRule } from '../typedNumbers';
import { BackupRefusal } from './format';

/** Returns a field's value as it is stored, or throws what is wrong with it. */
export type Field<Value> = (value: unknown, name: string) => Value;

const MARKS: NumberMarks = { decimal: '.', grouping: ',' };
const ID = /^[\w.:-]{1,64}$/;
const STORED_INSTANT = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;
const OTHER_INSTANT =
  /^(.{10})[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(?:Z|([+-]\d\d):?(\d\d))$/;
/** Most text is this, and cleaning it would change nothing. */
const PLAIN_WORDS = /^(?:[!-~]+(?: [!-~]+)*)?$/;

export function refuseIf(problem: string | false | undefined): void {
  if (problem) {
    throw new BackupRefusal(problem);
  }
}

/** Says where in the file a refusal arose. */
export function within(place: string, error: unknown): unknown {
  return error instanceof BackupRefusal
    ? new BackupRefusal(`${place}: ${error.message}`)
    : error;
}

function fitting<Value>(
  expected: string,
  fits: (value: unknown) => boolean,
): Field<Value> {
  return (value, name) => {
    if (!fits(value)) {
      refuseIf(value === undefined && `${name} is missing.`);
      refuseIf(`${name} must be ${expected}.`);
    }
    return value as Value;
  };
}

export function textLike(
  expected: string,
  fits: (text: string) => boolean,
): Field<string> {
  return fitting(expected, value => typeof value === 'string' && fits(value));
}

export function oneOf<Choice>(choices: readonly Choice[]): Field<Choice> {
  return fitting(`one of: ${choices.join(', ')}`, value =>
    choices.includes(value as Choice),
  );
}

export const anyText = textLike('text', () => true);
export const id = textLike('an id, such as a UUID', text => ID.test(text));
export const currency = textLike('an ISO 4217 code, such as USD', isCurrency);
export const flag = oneOf([true, false]);

// The same few hundred days recur throughout a file.
const knownDays = new Set<string>();

function isKnownDay(text: string): boolean {
  return knownDays.has(text) || (isDay(text) && knownDays.add(text).size > 0);
}

export const day: Field<Day> = textLike('a day, as YYYY-MM-DD', isKnownDay);

const storedInstant = textLike(
  'a time, as YYYY-MM-DDThh:mm:ss.sssZ',
  text => STORED_INSTANT.test(text) && isKnownDay(text.slice(0, 10)),
);

/** Other tools write the same time in other ways, which would not sort as text. */
function inStoredForm(text: string): string | null {
  const [, date = '', time, hours = '+00', minutes = '00'] =
    OTHER_INSTANT.exec(text) ?? [];
  return isKnownDay(date)
    ? new Date(`${date}T${time}${hours}:${minutes}`).toJSON()
    : null;
}

export const instant: Field<Instant> = (value, name) => {
  const text = anyText(value, name);
  const stored = STORED_INSTANT.test(text) ? text : inStoredForm(text);
  return storedInstant(stored, name);
};

function cleanText(clean: (text: string) => string, limit: number) {
  return (need: 'required' | 'optional'): Field<string> =>
    (value, name) => {
      const found = anyText(value, name);
      const isPlain = found.length <= limit && PLAIN_WORDS.test(found);
      const text = isPlain ? found : clean(found);
      refuseIf(textProblem(text, name, need, limit, MARKS));
      return text;
    };
}

export const line = cleanText(cleanLine, LIMITS.lineCharacters);
export const paragraphs = cleanText(cleanParagraphs, LIMITS.longCharacters);

const requiredLine = line('required');

export const email: Field<string> = (value, name) => {
  const address = requiredLine(value, name);
  refuseIf(!isEmail(address) && `${name} must look like name@example.com.`);
  return address;
};

const anyNumber = fitting<number>('a number', Number.isFinite);

export function number(rule: Omit<NumberRule, 'label'>): Field<number> {
  let labelled: NumberRule | undefined;
  return (value, name) => {
    if (labelled?.label !== name) {
      labelled = { ...rule, label: name };
    }
    refuseIf(numberProblem(anyNumber(value, name), labelled, MARKS));
    return value as number;
  };
}

/** Absent, null and empty all mean that there is none. */
export function optional<Value>(field: Field<Value>): Field<Value | null> {
  return (value, name) =>
    value === undefined || value === null || value === ''
      ? null
      : field(value, name);
}

export const anyList = fitting<unknown[]>('a list', Array.isArray);

export function listOf<Item>(noun: string, field: Field<Item>): Field<Item[]> {
  return (value, name) =>
    anyList(value, name).map((item, index) => {
      try {
        return field(item, 'it');
      } catch (error) {
        throw within(`${noun} ${index + 1}`, error);
      }
    });
}

const anyObject = fitting<Record<string, unknown>>(
  'an object',
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
);

export type Fields<Shape> = { [Name in keyof Shape]-?: Field<Shape[Name]> };

/** Keeps the named fields alone, in the order given. */
export function shape<Shape>(fields: Fields<Shape>): Field<Shape> {
  const names = Object.keys(fields) as (keyof Shape & string)[];
  return (value, name) => {
    const source = anyObject(value, name);
    const result = {} as Shape;
    names.forEach(field => {
      result[field] = fields[field](source[field], field);
    });
    return result;
  };
}
