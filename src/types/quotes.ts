import type { NumberMarks } from './locale';
import type { ProgramInput } from './programs';
import type { Day, Instant } from './time';

export const QUOTE_STATUSES = [
  'draft',
  'sent',
  'approved',
  'declined',
  'expired',
] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export type Client = {
  clientName: string;
  clientCompany: string;
  clientEmail: string | null;
  clientPhone: string | null;
};

/** A line's own copy, so that editing the program never alters a quote. */
export type ProgramTerms = Pick<
  ProgramInput,
  'durationWeeks' | 'sessions' | 'outcomes'
>;

export type QuoteLine = {
  id: string;
  programId: string | null;
  programTerms: ProgramTerms | null;
  description: string;
  quantity: number;
  unitPriceCents: number;
};

export type QuoteLineInput = Omit<QuoteLine, 'id'>;

export type QuoteInput = Client & {
  currency: string;
  lines: QuoteLineInput[];
  discountPct: number;
  validUntil: Day;
  notes: string;
};

export type QuoteChange =
  | { kind: 'created' | 'expired' }
  | { kind: 'status'; from: QuoteStatus; to: QuoteStatus }
  | { kind: 'price'; from: Money; to: Money };

export type QuoteEvent = QuoteChange & { day: Day };

export type Money = { cents: number; currency: string };

export type Quote = Omit<QuoteInput, 'lines'> & {
  id: string;
  number: string;
  status: QuoteStatus;
  /** In `sortOrder`. */
  lines: QuoteLine[];
  /** Oldest first. */
  log: QuoteEvent[];
  totalCents: number;
  issuedOn: Day;
  isSample: boolean;
  createdAt: Instant;
  updatedAt: Instant;
};

export type QuoteSummary = Pick<
  Quote,
  | 'id'
  | 'number'
  | 'clientCompany'
  | 'status'
  | 'validUntil'
  | 'currency'
  | 'totalCents'
  | 'isSample'
>;

/** `lapsing` is every draft or sent quote in its last week. */
export type QuoteView = QuoteStatus | 'all' | 'lapsing';
export type QuoteFilter = { search: string; view: QuoteView };

export type TypedLine = Pick<QuoteLine, 'programId' | 'programTerms'> &
  Record<'description' | 'quantity' | 'unitPrice', string>;

/** Quote Edit's fields, as typed. */
export type TypedQuote = Record<
  keyof Client | 'currency' | 'discountPct' | 'validUntil' | 'notes',
  string
> & {
  lines: TypedLine[];
};

/** A form that was never saved or discarded, kept in case the app is killed. */
export type UnfinishedQuote = {
  /** The id that the quote has, or will have once saved. */
  id: string;
  /** Set when the form edits a stored quote. */
  quoteId: string | null;
  /** The marks are those in force when the figures were typed. */
  form: { values: TypedQuote; marks: NumberMarks };
  updatedAt: Instant;
};
