import { LIMITS } from '../../constants/limits';
import {
  QUOTE_STATUSES,
  type Money,
  type ProgramTerms,
  type Quote,
  type QuoteEvent,
  type QuoteLine,
  type TypedLine,
  type TypedQuote,
  type UnfinishedQuote,
} from '../../types/quotes';
import { numberOfSerial, serialOfNumber } from '../quotes/numbering';
import { nextStatuses } from '../quotes/status';
import {
  afterDiscount,
  DISCOUNT_RULE,
  QUANTITY_RULE,
  subtotalOf,
} from '../quotes/totals';
import {
  anyText,
  currency,
  day,
  email,
  flag,
  id,
  instant,
  line,
  listOf,
  number,
  oneOf,
  optional,
  paragraphs,
  refuseIf,
  shape,
  textLike,
  type Field,
} from './fields';
import { cents, TERMS_FIELDS } from './records';

type FiledLine = QuoteLine & { quoteId: string; sortOrder: number };
type FiledQuote = Omit<Quote, 'lines'> & { lines: FiledLine[] };

const status = oneOf(QUOTE_STATUSES);
const programTerms = optional(shape<ProgramTerms>(TERMS_FIELDS));
const money = shape<Money>({ cents, currency });

const quoteNumber = textLike(
  'like Q-2027-0001',
  text =>
    /^Q-[1-9]\d{3}-\d{4,9}$/.test(text) &&
    numberOfSerial(serialOfNumber(text)) === text,
);

const anyEvent = shape({
  kind: oneOf(['created', 'expired', 'status', 'price'] as const),
  day,
});
const statusChange = shape({ from: status, to: status });
const priceChange = shape({ from: money, to: money });

const event: Field<QuoteEvent> = (value, name) => {
  const { kind, day: on } = anyEvent(value, name);
  if (kind === 'status') {
    const { from, to } = statusChange(value, name);
    refuseIf(
      !nextStatuses(from).includes(to) &&
        `a quote cannot go from ${from} to ${to}.`,
    );
    return { kind, from, to, day: on };
  }
  return kind === 'price'
    ? { kind, ...priceChange(value, name), day: on }
    : { kind, day: on };
};

const filedQuote = shape<FiledQuote>({
  id,
  number: quoteNumber,
  clientName: line('optional'),
  clientCompany: line('required'),
  clientEmail: optional(email),
  clientPhone: optional(line('optional')),
  status,
  validUntil: day,
  currency,
  discountPct: number(DISCOUNT_RULE),
  totalCents: cents,
  notes: paragraphs('optional'),
  issuedOn: day,
  isSample: flag,
  createdAt: instant,
  updatedAt: instant,
  lines: listOf(
    'line',
    shape<FiledLine>({
      id,
      quoteId: id,
      sortOrder: number({ decimals: 0, min: 0, max: LIMITS.quantity }),
      programId: optional(id),
      programTerms,
      description: paragraphs('required'),
      quantity: number(QUANTITY_RULE),
      unitPriceCents: cents,
    }),
  ),
  log: listOf('log entry', event),
});

/** In a file, each line names its quote and its place. */
export function quoteAsFiled(stored: Quote): FiledQuote {
  return {
    ...stored,
    lines: stored.lines.map((each, sortOrder) => ({
      ...each,
      quoteId: stored.id,
      sortOrder,
    })),
  };
}

export const quote: Field<FiledQuote> = (value, name) => {
  const filed = filedQuote(value, name);
  const { lines, discountPct, totalCents } = filed;
  refuseIf(
    (lines.length === 0 || lines.length > LIMITS.quoteLines) &&
      `a quote has between 1 and ${LIMITS.quoteLines} lines.`,
  );
  lines.sort((one, other) => one.sortOrder - other.sortOrder);
  lines.forEach(({ quoteId, sortOrder }, index) => {
    refuseIf(quoteId !== filed.id && 'a line has another quote’s quoteId.');
    refuseIf(
      sortOrder === lines[index - 1]?.sortOrder &&
        'two lines have the same sortOrder.',
    );
  });
  const subtotal = subtotalOf(lines);
  refuseIf(subtotal > LIMITS.amount && 'the subtotal is above the limit.');
  const total = afterDiscount(subtotal, discountPct);
  refuseIf(
    total !== totalCents &&
      `totalCents is ${totalCents}, but the lines come to ${total}.`,
  );
  return filed;
};

/** What was typed need not be valid: the form checks it when it is saved. */
export const unfinishedQuote = shape<UnfinishedQuote>({
  id,
  quoteId: optional(id),
  updatedAt: instant,
  form: shape<UnfinishedQuote['form']>({
    marks: shape({
      decimal: oneOf(['.', ',']),
      grouping: oneOf([',', '.', '\u00A0', '’']),
    }),
    values: shape<TypedQuote>({
      clientName: anyText,
      clientCompany: anyText,
      clientEmail: anyText,
      clientPhone: anyText,
      currency,
      discountPct: anyText,
      validUntil: anyText,
      notes: anyText,
      lines: listOf(
        'line',
        shape<TypedLine>({
          programId: optional(id),
          programTerms,
          description: anyText,
          quantity: anyText,
          unitPrice: anyText,
        }),
      ),
    }),
  }),
});
