import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { deviceMarks } from '../../device/locale';
import { tidyNumber, type NumberRule } from '../../rules/typedNumbers';
import FormText, { type FormTextProps } from './FormText';

type Props<Values extends FieldValues> = Omit<
  FormTextProps<Values>,
  'label' | 'kind' | 'tidy'
> & {
  rule: NumberRule;
  /** The rule's label unless given. */
  label?: string;
};

/** On being left, it shows the figure as it was read. */
export default function FormNumber<Values extends FieldValues>({
  rule,
  label = rule.label,
  ...rest
}: Props<Values>): ReactElement {
  return (
    <FormText
      label={label}
      inputMode={rule.decimals > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      tidy={typed => tidyNumber(typed, rule, deviceMarks)}
      {...rest}
    />
  );
}
