import { string, type StringSchema, type TestContext } from 'yup';
import { LIMITS } from '../constants/limits';
import type { Day } from '../types/time';
import { isDay } from './days';
import { formatNumber } from './decimals';
import type { NumberMarks } from '../types/locale';
import { cleanEmail, isEmail } from './emailAddresses';
import { cleanLine, cleanParagraphs, isLongerThan } from './text';
import { readNumber, type NumberRule } from './typedNumbers';

/** What every form's schema is validated against. */
export type FormContext = { marks: NumberMarks; today: Day };

type Need = 'required' | 'optional';
type TextSchema = StringSchema<string>;
type Check<Values> = (
  typed: string,
  values: Values,
  context: FormContext,
) => string | undefined;

/** A field of text. `check` sees the whole form, and returns the problem if there is one. */
export function checkedField<Values>(check: Check<Values>): TextSchema {
  return string()
    .defined()
    .test((typed: string, test: TestContext) => {
      const form = test.from?.at(-1)?.value as Values;
      const problem = check(typed, form, test.options.context as FormContext);
      // A function, or yup would fill in any ${...} that the user typed.
      return !problem || test.createError({ message: () => problem });
    });
}

export function textProblem(
  text: string,
  label: string,
  need: Need,
  limit: number,
  marks: NumberMarks,
): string | undefined {
  if (text === '' && need === 'required') {
    return `${label} is required.`;
  }
  return isLongerThan(text, limit)
    ? `${label} can hold at most ${formatNumber(limit, marks)} characters.`
    : undefined;
}

export function lineField(label: string, need: Need): TextSchema {
  return checkedField((typed, _, { marks }) =>
    textProblem(cleanLine(typed), label, need, LIMITS.lineCharacters, marks),
  );
}

export function longField(label: string, need: Need): TextSchema {
  return checkedField((typed, _, { marks }) =>
    textProblem(
      cleanParagraphs(typed),
      label,
      need,
      LIMITS.longCharacters,
      marks,
    ),
  );
}

export function emailField(need: Need): TextSchema {
  return checkedField((typed, _, { marks }) => {
    const address = cleanEmail(typed);
    return (
      textProblem(address, 'E-mail', need, LIMITS.lineCharacters, marks) ??
      (address === '' || isEmail(address)
        ? undefined
        : 'E-mail must look like name@example.com.')
    );
  });
}

export function numberField(rule: NumberRule): TextSchema {
  return checkedField(
    (typed, _, { marks }) => readNumber(typed, rule, marks).problem,
  );
}

export function dayProblem(
  day: string,
  label: string,
  earliest: Day | null,
): string | undefined {
  if (!isDay(day)) {
    return day === ''
      ? `${label} is required.`
      : `${label} must be a date in the years 1000 to 9999.`;
  }
  return earliest && day < earliest
    ? `${label} must be today or later.`
    : undefined;
}
