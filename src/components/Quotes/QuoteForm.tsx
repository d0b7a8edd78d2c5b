import { useMemo, type ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import { useCheckedForm } from '../../hooks/forms';
import type { QuoteFormStart } from '../../hooks/quoteFormStart';
import { useSaveQuote } from '../../hooks/quotes';
import { useKeptWhileTyping } from '../../hooks/unfinishedQuotes';
import { quoteInputOf, quoteSchema } from '../../rules/quotes/form';
import { isOpen } from '../../rules/quotes/status';
import type { Quote } from '../../types/quotes';
import FormScreen from '../ui/FormScreen';
import Notice from '../ui/Notice';
import SaveOrCancel from '../ui/SaveOrCancel';
import ClientFields from './ClientFields';
import LinesGroup from './LinesGroup';
import LiveTotal from './LiveTotal';
import TermsFields from './TermsFields';

type Props = {
  start: QuoteFormStart;
  /** The quote as it is stored now; none for a new or deleted one. */
  stored?: Quote;
  onSaved: () => void;
};

export default function QuoteForm({
  start,
  stored,
  onSaved,
}: Props): ReactElement {
  const mustBeCurrent = isOpen(stored?.status ?? 'draft');
  const schema = useMemo(() => quoteSchema(mustBeCurrent), [mustBeCurrent]);
  const form = useCheckedForm(schema, start.values);
  const save = useSaveQuote(start.id, stored);
  useKeptWhileTyping(form, start);

  const submit = (): void =>
    form.submit(typed => {
      save.run(quoteInputOf(typed, deviceMarks), () => {
        form.isSettled.current = true;
        onSaved();
      });
    });

  return (
    <FormScreen
      title={stored ? `Edit ${stored.number}` : 'New quote'}
      form={form}
      startsUnsaved={start.isResumed}
      footer={
        <>
          <LiveTotal control={form.control} />
          <SaveOrCancel onSave={submit} isBusy={save.isBusy} />
        </>
      }
    >
      {!start.isNew && !stored && (
        <Notice
          tone="caution"
          icon="delete-empty-outline"
          text="This quote was deleted. Saving makes a new one."
        />
      )}
      {start.isResumed && (
        <Notice
          tone="info"
          icon="history"
          text="This is what you had typed and not yet saved."
        />
      )}
      <ClientFields form={form} />
      <LinesGroup form={form} />
      <TermsFields form={form} />
    </FormScreen>
  );
}
