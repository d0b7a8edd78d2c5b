import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '../../hooks/today';
import type { Day } from '../../types/time';
import DayField from './DayField';
import DayShortcuts from './DayShortcuts';
import type { FormFieldProps } from './FormText';

type Props<Values extends FieldValues> = FormFieldProps<Values> & {
  label: string;
  hint?: string;
  /** One-tap choices, in days from today. */
  shortcuts?: number[];
};

export default function FormDay<Values extends FieldValues>({
  control,
  name,
  shortcuts,
  ...labelled
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();

  function change(day: Day): void {
    field.onChange(day);
    field.onBlur();
  }

  return (
    <>
      <DayField
        {...labelled}
        value={field.value}
        earliest={today}
        error={fieldState.error?.message}
        onChange={change}
      />
      {shortcuts && (
        <DayShortcuts
          dayCounts={shortcuts}
          from={today}
          value={field.value}
          onChange={change}
        />
      )}
    </>
  );
}
