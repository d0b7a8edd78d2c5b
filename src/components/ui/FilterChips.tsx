import type { ReactElement } from 'react';
import Chip from './Chip';
import ChipStrip from './ChipStrip';
import type { ChoiceProps } from './choices';

export default function FilterChips<Value extends string>({
  name,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipStrip role="radiogroup" name={name}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipStrip>
  );
}
