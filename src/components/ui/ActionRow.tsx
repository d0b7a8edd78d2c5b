import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Typography from './Typography';

export type ActionRowProps = {
  label: string;
  onPress: () => void;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Ticks the row as the current choice. */
  isCurrent?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
};

/** A white row that does or picks something: in sheets and in Settings. */
export default function ActionRow({
  label,
  onPress,
  hint,
  icon,
  tone,
  isCurrent,
  isChecked,
  isDisabled,
}: ActionRowProps): ReactElement {
  const isCheckbox = isChecked !== undefined;
  const leading = isCheckbox
    ? isChecked
      ? 'checkbox-marked'
      : 'checkbox-blank-outline'
    : icon;
  return (
    <Tappable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={isCurrent ? `${label}, selected` : label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {leading && (
        <Icon
          name={leading}
          size={22}
          color={tone ? theme.tones[tone].text : theme.colors.accent}
        />
      )}
      <View style={styles.words}>
        <Typography variant="rowTitle" tone={tone}>
          {label}
        </Typography>
        {hint !== undefined && (
          <Typography variant="secondary">{hint}</Typography>
        )}
      </View>
      {isCurrent && <Icon name="check" color={theme.colors.accent} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: 14,
    paddingVertical: theme.space.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.surface,
  },
  words: { flex: 1 },
});
