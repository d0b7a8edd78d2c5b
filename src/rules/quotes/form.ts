import { array, lazy, object, string, type AnyObjectSchema } from 'yup';
import { LIMITS } from '../../constants/limits';
import type { NumberMarks } from '../../types/locale';
import type {
  Client,
  QuoteInput,
  QuoteLineInput,
  TypedLine,
  TypedQuote,
} from '../../types/quotes';
import type { Day } from '../../types/time';
import { daysAfter } from '../days';
import { cleanEmail } from '../emailAddresses';
import {
  checkedField,
  dayProblem,
  emailField,
  lineField,
  longField,
  numberField,
  type FormContext,
} from '../fieldSchemas';
import { formatMoney, priceRule, toMajorUnits, toMinorUnits } from '../money';
import { cleanLine, cleanParagraphs } from '../text';
import {
  fieldText,
  readNumber,
  tidyNumber,
  validNumber,
  type NumberRule,
} from '../typedNumbers';
import { DEFAULT_VALIDITY_DAYS } from './status';
import {
  DISCOUNT_RULE,
  QUANTITY_RULE,
  subtotalOf,
  totalsOf,
  type PricedLine,
  type Totals,
} from './totals';

export const BLANK_LINE: TypedLine = {
  programId: null,
  programTerms: null,
  description: '',
  quantity: '1',
  unitPrice: '',
};

export function unitPriceRule(currency: string): NumberRule {
  return priceRule('Unit price', currency);
}

export function isPriced({ programId, unitPrice }: TypedLine): boolean {
  return programId !== null || unitPrice.trim() !== '';
}

export function isBlank(line: TypedLine): boolean {
  return !isPriced(line) && line.description.trim() === '';
}

/** A line that was added and left blank is dropped, unless the quote has no other. */
function isSpare(line: TypedLine, lines: TypedLine[]): boolean {
  return isBlank(line) && !lines.every(isBlank);
}

export function typedClient(client: Client): Pick<TypedQuote, keyof Client> {
  const { clientName, clientCompany, clientEmail, clientPhone } = client;
  return {
    clientName,
    clientCompany,
    clientEmail: clientEmail ?? '',
    clientPhone: clientPhone ?? '',
  };
}

export function typedLine(
  line: QuoteLineInput,
  currency: string,
  marks: NumberMarks,
): TypedLine {
  return {
    programId: line.programId,
    programTerms: line.programTerms,
    description: line.description,
    quantity: fieldText(line.quantity, QUANTITY_RULE, marks),
    unitPrice: fieldText(
      toMajorUnits(line.unitPriceCents, currency),
      unitPriceRule(currency),
      marks,
    ),
  };
}

export function typedQuote(quote: QuoteInput, marks: NumberMarks): TypedQuote {
  const { currency, lines, discountPct, validUntil, notes } = quote;
  return {
    ...typedClient(quote),
    currency,
    lines:
      lines.length > 0
        ? lines.map(line => typedLine(line, currency, marks))
        : [BLANK_LINE],
    discountPct:
      discountPct === 0 ? '' : fieldText(discountPct, DISCOUNT_RULE, marks),
    validUntil,
    notes,
  };
}

export function emptyQuote(currency: string, today: Day): QuoteInput {
  return {
    clientName: '',
    clientCompany: '',
    clientEmail: null,
    clientPhone: null,
    currency,
    lines: [],
    discountPct: 0,
    validUntil: daysAfter(today, DEFAULT_VALIDITY_DAYS),
    notes: '',
  };
}

/** Figures typed under other marks, written so that they mean the same under these. */
export function retypedQuote(
  typed: TypedQuote,
  typedWith: NumberMarks,
  marks: NumberMarks,
): TypedQuote {
  return {
    ...typed,
    discountPct: tidyNumber(typed.discountPct, DISCOUNT_RULE, marks, typedWith),
    lines: typed.lines.map(line => ({
      ...line,
      quantity: tidyNumber(line.quantity, QUANTITY_RULE, marks, typedWith),
      unitPrice: tidyNumber(
        line.unitPrice,
        unitPriceRule(typed.currency),
        marks,
        typedWith,
      ),
    })),
  };
}

/** A line's figures while it is being typed: an empty field counts as 0, and a bad one gives null. */
export function readLine(
  line: Pick<TypedLine, 'quantity' | 'unitPrice'>,
  currency: string,
  marks: NumberMarks,
): PricedLine | null {
  const quantity = readNumber(
    line.quantity,
    { ...QUANTITY_RULE, whenEmpty: 0 },
    marks,
  ).value;
  const price = readNumber(
    line.unitPrice,
    { ...unitPriceRule(currency), whenEmpty: 0 },
    marks,
  ).value;
  return quantity === undefined || price === undefined
    ? null
    : { quantity, unitPriceCents: toMinorUnits(price, currency) };
}

function subtotalProblem(
  lines: (PricedLine | null)[],
  currency: string,
  marks: NumberMarks,
): string | undefined {
  return subtotalOf(lines.filter(line => line !== null)) > LIMITS.amount
    ? `The subtotal can be at most ${formatMoney(LIMITS.amount, currency, marks)}.`
    : undefined;
}

export type LiveTotals =
  | { totals: Totals; problem?: undefined }
  | { totals?: undefined; problem: string };

export function liveTotals(
  lines: (PricedLine | null)[],
  typedDiscount: string,
  currency: string,
  marks: NumberMarks,
): LiveTotals {
  const discountPct = readNumber(typedDiscount, DISCOUNT_RULE, marks).value;
  const unreadable = lines.indexOf(null);
  if (unreadable >= 0 || discountPct === undefined) {
    return {
      problem:
        unreadable >= 0
          ? `Check the figures on line ${unreadable + 1}.`
          : 'Check the discount.',
    };
  }
  const problem = subtotalProblem(lines, currency, marks);
  return problem
    ? { problem }
    : { totals: totalsOf(lines as PricedLine[], discountPct) };
}

export const TOO_MANY_LINES = `A quote can have at most ${LIMITS.quoteLines} lines.`;

/** `isOpen` quotes need a date of today or later. */
export function quoteSchema(isOpen: boolean): AnyObjectSchema {
  const line = object({
    description: longField('Description', 'required'),
    quantity: numberField(QUANTITY_RULE),
    unitPrice: checkedField<TypedQuote>(
      (typed, { currency }, { marks }) =>
        readNumber(typed, unitPriceRule(currency), marks).problem,
    ),
  });
  const spareLine = object({
    description: string(),
    quantity: string(),
    unitPrice: string(),
  });
  return object({
    clientName: lineField('Client name', 'optional'),
    clientCompany: lineField('Company', 'required'),
    clientEmail: emailField('optional'),
    clientPhone: lineField('Phone', 'optional'),
    lines: array(
      lazy((typed: TypedLine, { parent }) =>
        isSpare(typed, parent) ? spareLine : line,
      ),
    )
      .min(1, 'A quote needs at least one line.')
      .max(LIMITS.quoteLines, TOO_MANY_LINES)
      .test((_, { parent, options, createError }) => {
        const { lines, currency } = parent as TypedQuote;
        const { marks } = options.context as FormContext;
        const message = subtotalProblem(
          lines.map(typed => readLine(typed, currency, marks)),
          currency,
          marks,
        );
        return !message || createError({ message });
      }),
    discountPct: numberField(DISCOUNT_RULE),
    validUntil: checkedField((day, _, { today }) =>
      dayProblem(day, 'Valid until', isOpen ? today : null),
    ),
    notes: longField('Notes', 'optional'),
  });
}

/** For values that have passed `quoteSchema`. */
export function quoteInputOf(
  typed: TypedQuote,
  marks: NumberMarks,
): QuoteInput {
  const { currency } = typed;
  return {
    clientName: cleanLine(typed.clientName),
    clientCompany: cleanLine(typed.clientCompany),
    clientEmail: cleanEmail(typed.clientEmail) || null,
    clientPhone: cleanLine(typed.clientPhone) || null,
    currency,
    lines: typed.lines
      .filter(line => !isBlank(line))
      .map(line => ({
        programId: line.programId,
        programTerms: line.programTerms,
        description: cleanParagraphs(line.description),
        quantity: validNumber(line.quantity, QUANTITY_RULE, marks),
        unitPriceCents: toMinorUnits(
          validNumber(line.unitPrice, unitPriceRule(currency), marks),
          currency,
        ),
      })),
    discountPct: validNumber(typed.discountPct, DISCOUNT_RULE, marks),
    validUntil: typed.validUntil,
    notes: cleanParagraphs(typed.notes),
  };
}
