import { STATUS_LABELS } from '../../constants/labels';
import type { NumberMarks } from '../../types/locale';
import type {
  Quote,
  QuoteChange,
  QuoteInput,
  QuoteStatus,
} from '../../types/quotes';
import { formatMoney } from '../money';
import { nextStatuses } from './status';
import { totalsOf } from './totals';

/** The log entry that saving `input` over a quote earns, if its price changes. */
export function priceChangeOf(
  stored: Quote,
  input: QuoteInput,
): QuoteChange | null {
  const from = { cents: stored.totalCents, currency: stored.currency };
  const to = {
    cents: totalsOf(input.lines, input.discountPct).totalCents,
    currency: input.currency,
  };
  return from.cents === to.cents && from.currency === to.currency
    ? null
    : { kind: 'price', from, to };
}

/** Throws unless the transition is allowed. */
export function statusChangeOf(
  from: QuoteStatus,
  to: QuoteStatus,
): QuoteChange {
  if (!nextStatuses(from).includes(to)) {
    throw new RangeError(`A quote cannot go from ${from} to ${to}`);
  }
  return { kind: 'status', from, to };
}

/** An entry of the log, in words. */
export function describeChange(
  change: QuoteChange,
  marks: NumberMarks,
): string {
  switch (change.kind) {
    case 'created':
      return 'Created';
    case 'expired':
      return 'Expired';
    case 'status':
      return `Status changed from ${STATUS_LABELS[change.from].label} to ${STATUS_LABELS[change.to].label}`;
    case 'price': {
      const [from, to] = [change.from, change.to].map(({ cents, currency }) =>
        formatMoney(cents, currency, marks),
      );
      return `Price changed from ${from} to ${to}`;
    }
  }
}

function figuresOf({ currency, discountPct, lines }: QuoteInput): string {
  return [
    currency,
    discountPct,
    ...lines.map(line => `${line.quantity}×${line.unitPriceCents}`).sort(),
  ].join();
}

/** Any figure that a client would notice, even if the total stays. */
export function hasOtherFigures(one: QuoteInput, other: QuoteInput): boolean {
  return figuresOf(one) !== figuresOf(other);
}

const EDITED_FIELDS =
  'clientName clientCompany clientEmail clientPhone currency discountPct validUntil notes lines programId description quantity unitPriceCents'.split(
    ' ',
  );

/** Everything that the form edits, as one text to compare. */
export function contentOf(quote: QuoteInput): string {
  return JSON.stringify(quote, EDITED_FIELDS);
}
