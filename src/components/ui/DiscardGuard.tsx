import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { CheckedForm } from '../../hooks/forms';
import { confirm } from '../../hooks/openSheet';

const DISCARD_QUESTION = {
  icon: 'pencil-off-outline',
  title: 'Discard changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
} as const;

export type DiscardGuardProps<Values extends FieldValues> = {
  form: CheckedForm<Values>;
  /** Asks even if nothing has been typed since the form opened. */
  startsUnsaved?: boolean;
};

/** A component of its own, so that the first keystroke does not re-render the form. */
export default function DiscardGuard<Values extends FieldValues>({
  form,
  startsUnsaved = false,
}: DiscardGuardProps<Values>): null {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty || startsUnsaved, async ({ data }) => {
    if (form.isSettled.current || (await confirm(DISCARD_QUESTION))) {
      form.isSettled.current = true;
      navigation.dispatch(data.action);
    }
  });
  return null;
}
