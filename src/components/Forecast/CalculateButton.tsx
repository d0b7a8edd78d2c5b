import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { GoalForm } from '../../hooks/goalForm';
import Button from '../ui/Button';

type Props = { form: GoalForm; hasResult: boolean; onPress: () => void };

/** Disabled while a field shows an error. With fields merely empty, a tap says which. */
export default function CalculateButton({
  form,
  hasResult,
  onPress,
}: Props): ReactElement {
  const { errors } = useFormState({ control: form.control });
  return (
    <Button
      label="Calculate"
      look={hasResult ? 'outline' : 'primary'}
      isDisabled={Object.keys(errors).length > 0}
      onPress={onPress}
    />
  );
}
