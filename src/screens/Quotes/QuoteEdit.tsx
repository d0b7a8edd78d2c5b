import type { ReactElement } from 'react';
import QuoteForm from '../../components/Quotes/QuoteForm';
import MissingRecord from '../../components/ui/MissingRecord';
import { useQuoteFormStart } from '../../hooks/quoteFormStart';
import { useQuote } from '../../hooks/quotes';
import type { ScreenProps } from '../../types/navigation';

export default function QuoteEdit({
  navigation,
  route: { params },
}: ScreenProps<'QuoteEdit'>): ReactElement {
  const start = useQuoteFormStart(params);
  const stored = useQuote(
    params.quoteId ?? (start?.isNew === false ? start.id : undefined),
  );
  if (!start) {
    return <MissingRecord title="Quote" noun="quote" record={start} />;
  }
  if (!start.isNew && stored === undefined) {
    return <MissingRecord title="Quote" noun="quote" record={stored} />;
  }
  return (
    <QuoteForm
      start={start}
      stored={stored ?? undefined}
      onSaved={() =>
        params.quoteId
          ? navigation.goBack()
          : navigation.replace('QuoteDetail', { quoteId: start.id })
      }
    />
  );
}
