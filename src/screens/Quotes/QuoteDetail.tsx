import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PreviewPrices from '../../components/Documents/PreviewPrices';
import ClientContactActions from '../../components/Quotes/ClientContactActions';
import QuoteLog from '../../components/Quotes/QuoteLog';
import QuoteStanding from '../../components/Quotes/QuoteStanding';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import Group from '../../components/ui/Group';
import MissingRecord from '../../components/ui/MissingRecord';
import ScrollScreen from '../../components/ui/ScrollScreen';
import Typography from '../../components/ui/Typography';
import { STATUS_LABELS } from '../../constants/labels';
import { deviceMarks } from '../../device/locale';
import { choose, confirm, openSheet } from '../../hooks/openSheet';
import { useDeleteQuote, useQuote, useStatusChange } from '../../hooks/quotes';
import { pricesOf } from '../../rules/documents/quoteDocument';
import { formatMoney } from '../../rules/money';
import { nextStatuses, wasEverSent } from '../../rules/quotes/status';
import { theme } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import type { QuoteStatus } from '../../types/quotes';

const STATUS_HINTS: Partial<Record<QuoteStatus, string>> = {
  draft: 'Take it back to revise it.',
  sent: 'The client has it.',
  approved: 'The client said yes.',
  declined: 'The client said no.',
};

export default function QuoteDetail({
  navigation,
  route: { params },
}: ScreenProps<'QuoteDetail'>): ReactElement {
  const quote = useQuote(params.quoteId);
  const changeStatus = useStatusChange();
  const deletion = useDeleteQuote();
  if (!quote) {
    return <MissingRecord title="Quote" noun="quote" record={quote} />;
  }

  const pickStatus = async (): Promise<void> => {
    const status = await choose({
      title: 'Change status',
      options: nextStatuses(quote.status).map(value => ({
        value,
        label: STATUS_LABELS[value].label,
        hint: STATUS_HINTS[value],
      })),
    });
    if (status) {
      await changeStatus(quote, status);
    }
  };

  const send = async (): Promise<void> => {
    if ((await openSheet('send-quote', { quote })) === 'sent') {
      await changeStatus(quote, 'sent');
    }
  };

  const askToDelete = async (): Promise<void> => {
    const reuse = wasEverSent(quote)
      ? ' It has been sent. If it has the year’s highest number, the next new quote will get that number again.'
      : '';
    if (
      await confirm({
        title: 'Delete this quote?',
        message: `${quote.number} goes, with its lines and its log. This cannot be undone.${reuse}`,
      })
    ) {
      deletion.run(quote.id, navigation.goBack);
    }
  };

  return (
    <ScrollScreen
      title={quote.number}
      action={
        <Button
          label="Edit"
          look="link"
          onPress={() =>
            navigation.navigate('QuoteEdit', { quoteId: quote.id })
          }
        />
      }
      footer={
        <Columns minWidth={84}>
          <Button label="Change status" look="outline" onPress={pickStatus} />
          {quote.status === 'expired' && (
            <Button
              label="Renew"
              onPress={() => changeStatus(quote, 'draft')}
            />
          )}
          <Button
            label="Send"
            icon="send"
            look={quote.status === 'expired' ? 'outline' : 'primary'}
            onPress={send}
          />
        </Columns>
      }
    >
      <View style={styles.summary}>
        <Typography variant="subtitle">{quote.clientCompany}</Typography>
        <Typography variant="display">
          {formatMoney(quote.totalCents, quote.currency, deviceMarks)}
        </Typography>
        <QuoteStanding quote={quote} />
      </View>
      <Group caption="Client">
        <ClientContactActions quote={quote} />
      </Group>
      <Group caption="Lines">
        <PreviewPrices {...pricesOf(quote, deviceMarks, 'coach')} />
      </Group>
      {quote.notes !== '' && (
        <Group caption="Notes">
          <Typography selectable>{quote.notes}</Typography>
        </Group>
      )}
      <Columns>
        <Button
          label="Duplicate"
          look="outline"
          icon="content-copy"
          onPress={() =>
            navigation.navigate('QuoteEdit', { copyOfId: quote.id })
          }
        />
        <Button
          label="Delete"
          look="dangerOutline"
          icon="trash-can-outline"
          onPress={askToDelete}
        />
      </Columns>
      <QuoteLog log={quote.log} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: theme.space.xs } });
