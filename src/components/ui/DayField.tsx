import type { ReactElement } from 'react';
import { openSheet } from '../../hooks/openSheet';
import { formatDay } from '../../rules/days';
import type { DayProps } from './dayProps';
import PickerField from './PickerField';

export default function DayField({
  value,
  earliest,
  onChange,
  ...labelled
}: DayProps): ReactElement {
  async function pick(): Promise<void> {
    const day = await openSheet('pick-day', {
      title: labelled.label,
      label: labelled.label,
      day: value,
      earliest,
      confirmLabel: 'Done',
    });
    if (day) {
      onChange(day);
    }
  }

  return (
    <PickerField
      {...labelled}
      icon="calendar-blank-outline"
      value={value ? formatDay(value) : 'Choose a date'}
      onPress={pick}
    />
  );
}
