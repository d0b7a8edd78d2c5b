import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QuoteTallies } from '../../api/quoteLists';
import { deviceMarks } from '../../device/locale';
import { formatMoney } from '../../rules/money';
import { LAPSING_WITHIN_DAYS } from '../../rules/quotes/status';
import { countOf } from '../../rules/text';
import { theme } from '../../theme';
import type { QuoteView } from '../../types/quotes';
import ActionRow from '../ui/ActionRow';
import Inline from '../ui/Inline';
import Typography from '../ui/Typography';
import UnfinishedQuoteOffer from './UnfinishedQuoteOffer';

type Props = {
  tallies: QuoteTallies;
  view: QuoteView;
  onShowLapsing: () => void;
};

/** Above the list: what needs attention, and what the listed quotes are worth. */
export default function QuoteListHeader({
  tallies,
  view,
  onShowLapsing,
}: Props): ReactElement {
  const listed = tallies[view];
  const { lapsing } = tallies;
  return (
    <View style={styles.header}>
      <UnfinishedQuoteOffer />
      {lapsing && view === 'all' && (
        <ActionRow
          icon="clock-alert-outline"
          tone="caution"
          label={`${countOf(lapsing.count, 'quote expires', 'quotes expire')} within ${LAPSING_WITHIN_DAYS} days`}
          onPress={onShowLapsing}
        />
      )}
      {listed && (
        <View role="status">
          <Inline>
            <Typography variant="secondary">{`${countOf(listed.count, 'quote')} worth`}</Typography>
            {Object.entries(listed.centsByCurrency).map(
              ([currency, cents], index) => (
                <Typography key={currency} variant="strong">
                  {(index > 0 ? '+\u00A0' : '') +
                    formatMoney(cents, currency, deviceMarks)}
                </Typography>
              ),
            )}
          </Inline>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: theme.space.md, paddingBottom: theme.space.md },
});
