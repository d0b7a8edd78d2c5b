import type { ReactElement } from 'react';
import { fieldStyles } from './fieldStyles';
import Icon, { type IconName } from './Icon';
import Labelled, { type LabelledProps } from './Labelled';
import Tappable from './Tappable';
import Typography from './Typography';

type Props = LabelledProps & {
  value: string;
  onPress: () => void;
  icon?: IconName;
  isLocked?: boolean;
};

/** A field whose value is picked in a sheet. */
export default function PickerField({
  value,
  onPress,
  icon = 'chevron-down',
  isLocked,
  ...labelled
}: Props): ReactElement {
  return (
    <Labelled {...labelled}>
      <Tappable
        aria-label={`${labelled.label}, ${value}`}
        accessibilityHint={labelled.error ?? labelled.hint}
        disabled={isLocked}
        onPress={onPress}
        style={[
          fieldStyles.box,
          fieldStyles.row,
          Boolean(labelled.error) && fieldStyles.invalid,
        ]}
      >
        <Typography style={fieldStyles.input}>{value}</Typography>
        <Icon name={isLocked ? 'lock-outline' : icon} />
      </Tappable>
    </Labelled>
  );
}
