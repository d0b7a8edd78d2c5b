import { useMemo, useState, type ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import { COMPANY } from '../../constants/company';
import { LIMITS } from '../../constants/limits';
import { deviceMarks } from '../../device/locale';
import { usePreparedBy } from '../../hooks/documents';
import { useQuote } from '../../hooks/quotes';
import { quoteDocument } from '../../rules/documents/quoteDocument';
import { textProblem } from '../../rules/fieldSchemas';
import { cleanLine } from '../../rules/text';
import type { Quote } from '../../types/quotes';
import DocumentSheet from '../Documents/DocumentSheet';
import ActionRow from '../ui/ActionRow';
import Button from '../ui/Button';
import Inline from '../ui/Inline';
import Notice from '../ui/Notice';
import TextField from '../ui/TextField';
import Typography from '../ui/Typography';

type Props = { payload: { quote: Quote } };

/** Answers with "sent" only if the user says that it was. */
export default function SendQuoteSheet({ payload }: Props): ReactElement {
  // A write may still have been under way when the sheet was opened.
  const quote = useQuote(payload.quote.id) ?? payload.quote;
  const sheet = useSheetRef<'send-quote'>();
  const [rememberedName, rememberName] = usePreparedBy();
  const [typedName, setTypedName] = useState<string>();
  const [includeNotes, setIncludeNotes] = useState(false);
  const [wasOffered, setWasOffered] = useState(false);

  const name = typedName ?? rememberedName ?? '';
  const preparedBy = cleanLine(name);
  const problem = textProblem(
    preparedBy,
    'Prepared by',
    'optional',
    LIMITS.lineCharacters,
    deviceMarks,
  );
  const document = useMemo(
    () =>
      quoteDocument(quote, {
        company: COMPANY,
        marks: deviceMarks,
        includeNotes,
        preparedBy,
      }),
    [quote, includeNotes, preparedBy],
  );

  function keepName(): void {
    if (typedName !== undefined && !problem) {
      rememberName(preparedBy);
    }
  }

  return (
    <DocumentSheet
      title="Send quote"
      document={document}
      to={quote.clientEmail}
      isDisabled={Boolean(problem)}
      onOffered={() => {
        keepName();
        setWasOffered(true);
      }}
      followUp={
        wasOffered &&
        quote.status === 'draft' && (
          <Inline spread>
            <Typography>Did it go out?</Typography>
            <Button
              label="Mark as sent"
              look="outline"
              icon="check"
              onPress={() => sheet.current.hide('sent')}
            />
          </Inline>
        )
      }
    >
      {quote.status === 'expired' && (
        <Notice
          tone="caution"
          icon="calendar-alert"
          text="This quote has expired. Renew it first if the offer still stands."
        />
      )}
      <TextField
        label="Prepared by"
        placeholder="Your name (optional)"
        value={name}
        error={problem}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setTypedName}
        onBlur={keepName}
      />
      {quote.notes !== '' && (
        <ActionRow
          label="Include notes"
          isChecked={includeNotes}
          onPress={() => setIncludeNotes(!includeNotes)}
        />
      )}
    </DocumentSheet>
  );
}
