import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { GoalForm } from '../../hooks/goalForm';
import { MINUS, withSignSwitched } from '../../rules/forecasts/form';
import { FORECAST_RULES } from '../../rules/forecasts/inputs';
import Button from '../ui/Button';
import FormNumber from '../ui/FormNumber';

const name = 'efficiencyPct';

/** A phone's number keypad has no minus key, so the field has its own. */
export default function EfficiencyField({
  form,
}: {
  form: GoalForm;
}): ReactElement {
  const typed = useWatch({ control: form.control, name });

  function switchSign(): void {
    const switched = withSignSwitched(typed);
    form.setValue(name, switched, { shouldDirty: true });
    if (switched === MINUS) {
      form.setFocus(name);
    }
  }

  return (
    <FormNumber
      control={form.control}
      name={name}
      rule={FORECAST_RULES[name]}
      label="Efficiency adjustment %"
      hint="From −50 (slower than usual) to +50 (faster)."
      selectTextOnFocus={typed !== MINUS}
      accessory={
        <Button
          label="+/−"
          name="+/− Switch sign"
          look="outline"
          onPress={switchSign}
        />
      }
    />
  );
}
