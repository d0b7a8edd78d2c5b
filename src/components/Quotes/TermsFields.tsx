import { memo, type ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import type { CheckedForm } from '../../hooks/forms';
import { openSheet } from '../../hooks/openSheet';
import { showToast } from '../../hooks/toasts';
import { liveTotals, readLine } from '../../rules/quotes/form';
import { VALIDITY_SHORTCUTS } from '../../rules/quotes/status';
import { DISCOUNT_RULE } from '../../rules/quotes/totals';
import { fieldText } from '../../rules/typedNumbers';
import type { TypedQuote } from '../../types/quotes';
import Button from '../ui/Button';
import FormDay from '../ui/FormDay';
import FormNumber from '../ui/FormNumber';
import FormText from '../ui/FormText';
import Group from '../ui/Group';

function TermsFields({
  form,
}: {
  form: CheckedForm<TypedQuote>;
}): ReactElement {
  const { control } = form;

  async function fitToTotal(): Promise<void> {
    const { lines, currency } = form.getValues();
    const { totals, problem } = liveTotals(
      lines.map(line => readLine(line, currency, deviceMarks)),
      '',
      currency,
      deviceMarks,
    );
    if (!totals?.subtotalCents) {
      showToast({
        kind: 'failure',
        title: 'Price the lines first',
        description: problem,
      });
      return;
    }
    const fit = await openSheet('fit-total', {
      subtotalCents: totals.subtotalCents,
      currency,
    });
    if (fit) {
      form.setValue(
        'discountPct',
        fieldText(fit.discountPct, DISCOUNT_RULE, deviceMarks),
        { shouldDirty: true, shouldValidate: true },
      );
    }
  }

  return (
    <Group caption="Terms">
      <FormNumber
        control={control}
        name="discountPct"
        rule={DISCOUNT_RULE}
        label="Discount %"
        placeholder="0"
        accessory={
          <Button label="Fit to total" look="outline" onPress={fitToTotal} />
        }
      />
      <FormDay
        control={control}
        name="validUntil"
        label="Valid until"
        shortcuts={VALIDITY_SHORTCUTS}
      />
      <FormText
        control={control}
        name="notes"
        label="Notes"
        kind="paragraphs"
        hint="The client sees these only if you include them when sending."
      />
    </Group>
  );
}

export default memo(TermsFields);
