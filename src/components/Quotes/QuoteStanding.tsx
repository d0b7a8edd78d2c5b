import type { ReactElement } from 'react';
import { STATUS_LABELS } from '../../constants/labels';
import { useToday } from '../../hooks/today';
import { validityOf } from '../../rules/quotes/status';
import type { QuoteSummary } from '../../types/quotes';
import Badge from '../ui/Badge';
import IconText from '../ui/IconText';
import Inline from '../ui/Inline';

const TONES = { valid: 'neutral', lapsing: 'caution', passed: 'bad' } as const;

/** A quote's status, and how long it holds. */
export default function QuoteStanding({
  quote,
}: {
  quote: QuoteSummary;
}): ReactElement {
  const { state, text } = validityOf(quote, useToday());
  return (
    <Inline>
      <Badge {...STATUS_LABELS[quote.status]} />
      <IconText icon="calendar-blank-outline" text={text} tone={TONES[state]} />
    </Inline>
  );
}
