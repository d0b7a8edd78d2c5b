import { object, string, type InferType } from 'yup';
import type { NumberMarks } from '../types/locale';
import { PROGRAM_CATEGORIES, type ProgramInput } from '../types/programs';
import {
  checkedField,
  lineField,
  longField,
  numberField,
} from './fieldSchemas';
import { priceRule, toMajorUnits, toMinorUnits } from './money';
import { cleanLine, cleanParagraphs } from './text';
import {
  fieldText,
  readNumber,
  validNumber,
  type NumberRule,
} from './typedNumbers';

export const DURATION_RULE: NumberRule = {
  label: 'Duration weeks',
  decimals: 0,
  min: 1,
  max: 104,
};
export const SESSIONS_RULE: NumberRule = {
  label: 'Sessions',
  decimals: 0,
  min: 0,
  max: 10_000,
};

export function priceRangeRules(currency: string): {
  min: NumberRule;
  max: NumberRule;
} {
  return {
    min: priceRule('Minimum price', currency),
    max: priceRule('Maximum price', currency),
  };
}

type TypedPrices = Record<'currency' | 'priceMin', string>;

export const programSchema = object({
  title: lineField('Title', 'required'),
  category: string().oneOf(PROGRAM_CATEGORIES).defined(),
  summary: longField('Summary', 'optional'),
  outcomes: longField('Outcomes', 'optional'),
  durationWeeks: numberField(DURATION_RULE),
  sessions: numberField(SESSIONS_RULE),
  currency: string().defined(),
  priceMin: checkedField<TypedPrices>(
    (typed, { currency }, { marks }) =>
      readNumber(typed, priceRangeRules(currency).min, marks).problem,
  ),
  priceMax: checkedField<TypedPrices>(
    (typed, { currency, priceMin }, { marks }) => {
      const rules = priceRangeRules(currency);
      const { value: max, problem } = readNumber(typed, rules.max, marks);
      const { value: min = 0 } = readNumber(priceMin, rules.min, marks);
      return max !== undefined && max < min
        ? 'Maximum price cannot be below the minimum price.'
        : problem;
    },
  ),
});

export type TypedProgram = InferType<typeof programSchema>;

export function emptyProgram(currency: string): TypedProgram {
  return {
    title: '',
    category: 'coaching',
    summary: '',
    outcomes: '',
    durationWeeks: '',
    sessions: '',
    currency,
    priceMin: '',
    priceMax: '',
  };
}

export function typedProgram(
  program: ProgramInput,
  marks: NumberMarks,
): TypedProgram {
  const { title, category, summary, currency } = program;
  const rules = priceRangeRules(currency);
  return {
    title,
    category,
    summary,
    currency,
    outcomes: program.outcomes.join('\n'),
    durationWeeks: fieldText(program.durationWeeks, DURATION_RULE, marks),
    sessions: fieldText(program.sessions, SESSIONS_RULE, marks),
    priceMin: fieldText(
      toMajorUnits(program.priceMinCents, currency),
      rules.min,
      marks,
    ),
    priceMax: fieldText(
      toMajorUnits(program.priceMaxCents, currency),
      rules.max,
      marks,
    ),
  };
}

/** For values that have passed `programSchema`. */
export function programInputOf(
  typed: TypedProgram,
  marks: NumberMarks,
): ProgramInput {
  const { category, currency } = typed;
  const rules = priceRangeRules(currency);
  return {
    title: cleanLine(typed.title),
    category,
    summary: cleanParagraphs(typed.summary),
    // Outcomes get bullets wherever they are shown, so pasted ones are dropped.
    outcomes: cleanParagraphs(typed.outcomes)
      .split('\n')
      .map(line => cleanLine(line).replace(/^([-*•–] )+/, ''))
      .filter(Boolean),
    durationWeeks: validNumber(typed.durationWeeks, DURATION_RULE, marks),
    sessions: validNumber(typed.sessions, SESSIONS_RULE, marks),
    currency,
    priceMinCents: toMinorUnits(
      validNumber(typed.priceMin, rules.min, marks),
      currency,
    ),
    priceMaxCents: toMinorUnits(
      validNumber(typed.priceMax, rules.max, marks),
      currency,
    ),
  };
}
