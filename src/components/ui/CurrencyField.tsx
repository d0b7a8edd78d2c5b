import type { ReactElement } from 'react';
import { openSheet } from '../../hooks/openSheet';
import PickerField from './PickerField';

type Props = {
  value: string;
  onChange: (currency: string) => void;
  /** Why it cannot be changed now. */
  lockedBecause?: string;
};

export default function CurrencyField({
  value,
  onChange,
  lockedBecause,
}: Props): ReactElement {
  async function pick(): Promise<void> {
    const currency = await openSheet('pick-currency', { current: value });
    if (currency) {
      onChange(currency);
    }
  }

  return (
    <PickerField
      label="Currency"
      value={value}
      hint={lockedBecause}
      isLocked={lockedBecause !== undefined}
      onPress={pick}
    />
  );
}
