import { useState, type ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import { deviceMarks } from '../../device/locale';
import { formatNumber } from '../../rules/decimals';
import { formatMoney } from '../../rules/money';
import { fitBudget } from '../../rules/quotes/budget';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';
import Typography from '../ui/Typography';

type Props = { payload: { subtotalCents: number; currency: string } };

export default function FitTotalSheet({
  payload: { subtotalCents, currency },
}: Props): ReactElement {
  const sheet = useSheetRef<'fit-total'>();
  const [budget, setBudget] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const fit = fitBudget(budget, subtotalCents, currency, deviceMarks);
  const money = (cents: number): string =>
    formatMoney(cents, currency, deviceMarks);

  function apply(): void {
    setWasTried(true);
    if (fit.problem === undefined) {
      sheet.current.hide({ discountPct: fit.discountPct });
    }
  }

  return (
    <Sheet
      title="Fit to total"
      footer={<Button label="Apply discount" onPress={apply} />}
    >
      <Typography>{`The subtotal is ${money(subtotalCents)}. Type what the client can spend.`}</Typography>
      <TextField
        label="Budget"
        value={budget}
        onChangeText={setBudget}
        onSubmitEditing={apply}
        inputMode="decimal"
        enterKeyHint="done"
        error={budget !== '' || wasTried ? fit.problem : undefined}
        hint={
          fit.problem === undefined
            ? `${formatNumber(fit.discountPct, deviceMarks)}% takes off ${money(fit.discountCents)}, for a total of ${money(subtotalCents - fit.discountCents)}.`
            : 'The total will match it exactly.'
        }
      />
    </Sheet>
  );
}
