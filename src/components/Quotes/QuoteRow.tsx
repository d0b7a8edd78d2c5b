import { memo, type ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import { formatMoney } from '../../rules/money';
import type { QuoteSummary } from '../../types/quotes';
import Inline from '../ui/Inline';
import RecordRow from '../ui/RecordRow';
import Typography from '../ui/Typography';
import QuoteStanding from './QuoteStanding';

type Props = { quote: QuoteSummary; onOpen: (quoteId: string) => void };

function QuoteRow({ quote, onOpen }: Props): ReactElement {
  return (
    <RecordRow onPress={() => onOpen(quote.id)}>
      <Inline spread>
        <Typography variant="rowTitle" numberOfLines={2}>
          {quote.clientCompany}
        </Typography>
        <Typography variant="strong">
          {formatMoney(quote.totalCents, quote.currency, deviceMarks)}
        </Typography>
      </Inline>
      <Typography variant="meta">
        {quote.isSample ? `${quote.number} · Sample` : quote.number}
      </Typography>
      <QuoteStanding quote={quote} />
    </RecordRow>
  );
}

export default memo(QuoteRow);
