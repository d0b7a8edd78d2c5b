import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORY_OPTIONS } from '../../constants/labels';
import { deviceMarks } from '../../device/locale';
import { useCheckedForm } from '../../hooks/forms';
import {
  useQuoteCountOf,
  useSaveProgram,
  type ProgramFormStart,
} from '../../hooks/programs';
import {
  DURATION_RULE,
  priceRangeRules,
  programInputOf,
  programSchema,
  SESSIONS_RULE,
} from '../../rules/programForm';
import { countOf } from '../../rules/text';
import { refigured } from '../../rules/typedNumbers';
import Columns from '../ui/Columns';
import CurrencyField from '../ui/CurrencyField';
import FormNumber from '../ui/FormNumber';
import FormScreen from '../ui/FormScreen';
import FormText from '../ui/FormText';
import Group from '../ui/Group';
import Labelled from '../ui/Labelled';
import Notice from '../ui/Notice';
import SaveOrCancel from '../ui/SaveOrCancel';
import Segments from '../ui/Segments';

type Props = {
  start: ProgramFormStart;
  isDeleted: boolean;
  onSaved: () => void;
};

export default function ProgramForm({
  start,
  isDeleted,
  onSaved,
}: Props): ReactElement {
  const form = useCheckedForm(programSchema, start.values);
  const { control } = form;
  const [category, currency] = useWatch({
    control,
    name: ['category', 'currency'],
  });
  const quoteCount = useQuoteCountOf(start.id) ?? 0;
  const save = useSaveProgram(start.id);
  const prices = priceRangeRules(currency);

  const submit = (): void =>
    form.submit(typed => {
      save.run(programInputOf(typed, deviceMarks), () => {
        form.isSettled.current = true;
        onSaved();
      });
    });

  function changeCurrency(next: string): void {
    form.setValue('currency', next, { shouldDirty: true });
    for (const name of ['priceMin', 'priceMax'] as const) {
      const typed = form.getValues(name);
      form.setValue(
        name,
        refigured(typed, prices.min, priceRangeRules(next).min, deviceMarks),
        { shouldValidate: typed !== '' },
      );
    }
  }

  function checkMaximum(): void {
    if (form.getFieldState('priceMax').invalid) {
      void form.trigger('priceMax');
    }
  }

  // A quote made in another tab can lock the currency after it was changed here.
  const isLocked = quoteCount > 0 && currency === start.values.currency;

  return (
    <FormScreen
      title={start.isNew ? 'New program' : 'Edit program'}
      form={form}
      footer={<SaveOrCancel onSave={submit} isBusy={save.isBusy} />}
    >
      {isDeleted && (
        <Notice
          tone="caution"
          icon="delete-empty-outline"
          text="This program was deleted. Saving makes a new one."
        />
      )}
      <Group caption="About">
        <FormText control={control} name="title" label="Title" />
        <Labelled label="Category">
          <Segments
            name="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={next =>
              form.setValue('category', next, { shouldDirty: true })
            }
          />
        </Labelled>
        <FormText
          control={control}
          name="summary"
          label="Summary"
          kind="paragraphs"
        />
        <FormText
          control={control}
          name="outcomes"
          label="Outcomes"
          kind="paragraphs"
          hint="One per line."
        />
        <Columns>
          <FormNumber
            control={control}
            name="durationWeeks"
            rule={DURATION_RULE}
          />
          <FormNumber control={control} name="sessions" rule={SESSIONS_RULE} />
        </Columns>
      </Group>
      <Group caption="Price">
        <CurrencyField
          value={currency}
          onChange={changeCurrency}
          lockedBecause={
            isLocked
              ? `${countOf(quoteCount, 'quote refers', 'quotes refer')} to this program.`
              : undefined
          }
        />
        <Columns minWidth={140}>
          <FormNumber
            control={control}
            name="priceMin"
            rule={prices.min}
            onChangeText={checkMaximum}
          />
          <FormNumber control={control} name="priceMax" rule={prices.max} />
        </Columns>
      </Group>
    </FormScreen>
  );
}
