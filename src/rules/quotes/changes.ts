import type {
  Quote,
  QuoteChange,
  QuoteInput,
  QuoteStatus,
} from '../../types/quotes';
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
