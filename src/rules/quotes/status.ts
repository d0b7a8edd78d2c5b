import type { Quote, QuoteStatus } from '../../types/quotes';
import type { Day } from '../../types/time';
import { daysBetween, formatDay } from '../days';
import { countOf } from '../text';

export const DEFAULT_VALIDITY_DAYS = 30;
export const VALIDITY_SHORTCUTS = [14, DEFAULT_VALIDITY_DAYS, 60];
export const LAPSING_WITHIN_DAYS = 7;

const TRANSITIONS: Record<QuoteStatus, QuoteStatus[]> = {
  draft: ['sent'],
  sent: ['approved', 'declined', 'draft'],
  approved: ['draft'],
  declined: ['draft'],
  expired: ['draft'],
};

export function nextStatuses(status: QuoteStatus): QuoteStatus[] {
  return TRANSITIONS[status];
}

/** Open quotes expire, and so cannot be saved with a past date. */
export function isOpen(status: QuoteStatus): boolean {
  return status === 'draft' || status === 'sent';
}

export function needsNewDate(
  status: QuoteStatus,
  validUntil: Day,
  today: Day,
): boolean {
  return isOpen(status) && validUntil < today;
}

export function wasEverSent({
  status,
  log,
}: Pick<Quote, 'status' | 'log'>): boolean {
  return (
    status === 'sent' ||
    log.some(
      event =>
        event.kind === 'status' && [event.from, event.to].includes('sent'),
    )
  );
}

export type Validity = { state: 'valid' | 'lapsing' | 'passed'; text: string };

export function validityOf(
  { status, validUntil }: Pick<Quote, 'status' | 'validUntil'>,
  today: Day,
): Validity {
  const daysLeft = daysBetween(today, validUntil);
  const date = formatDay(validUntil);
  if (daysLeft < 0) {
    return { state: 'passed', text: `Was valid until ${date}` };
  }
  if (isOpen(status) && daysLeft <= LAPSING_WITHIN_DAYS) {
    const when = daysLeft === 0 ? 'today' : `in ${countOf(daysLeft, 'day')}`;
    return { state: 'lapsing', text: `Expires ${when} · ${date}` };
  }
  return { state: 'valid', text: `Valid until ${date}` };
}
