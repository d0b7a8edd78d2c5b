import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { confirm } from '../../hooks/openSheet';
import {
  useDiscardUnfinishedQuote,
  useUnfinishedQuote,
} from '../../hooks/unfinishedQuotes';
import { cleanLine } from '../../rules/text';
import Button from '../ui/Button';
import Columns from '../ui/Columns';
import Notice from '../ui/Notice';

export default function UnfinishedQuoteOffer(): ReactElement | null {
  const navigation = useNavigation();
  const unfinished = useUnfinishedQuote();
  const discard = useDiscardUnfinishedQuote();
  if (!unfinished) {
    return null;
  }

  const { id, form } = unfinished;
  const client =
    cleanLine(form.values.clientCompany) || cleanLine(form.values.clientName);

  async function askToDiscard(): Promise<void> {
    if (
      await confirm({
        title: 'Discard it?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
      })
    ) {
      discard.run(id);
    }
  }

  return (
    <Notice
      tone="info"
      icon="file-edit-outline"
      text={
        client
          ? `You have an unfinished quote for ${client}.`
          : 'You have an unfinished quote.'
      }
    >
      <Columns>
        <Button label="Discard" look="outline" onPress={askToDiscard} />
        <Button
          label="Resume"
          onPress={() => navigation.navigate('QuoteEdit', { unfinishedId: id })}
        />
      </Columns>
    </Notice>
  );
}
