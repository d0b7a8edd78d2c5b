import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { atUserSize } from '../../device/textSize';
import { formatDay, isDay, LAST_DAY } from '../../rules/days';
import { theme } from '../../theme';
import type { DayProps } from './dayProps';
import { fieldStyles } from './fieldStyles';
import Icon from './Icon';
import Labelled from './Labelled';
import Typography from './Typography';

/** The browser's date input, which shows its own format only while it has the focus. */
export default function DayField({
  value,
  earliest,
  onChange,
  ...labelled
}: DayProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Labelled {...labelled}>
      <View
        style={[
          fieldStyles.box,
          fieldStyles.row,
          isFocused && fieldStyles.focused,
          Boolean(labelled.error) && fieldStyles.invalid,
        ]}
      >
        <Typography aria-hidden style={fieldStyles.input}>
          {isDay(value) ? formatDay(value) : 'Choose a date'}
        </Typography>
        <Icon name="calendar-blank-outline" />
        <input
          type="date"
          aria-label={labelled.label}
          aria-invalid={Boolean(labelled.error)}
          value={value}
          min={earliest}
          max={LAST_DAY}
          onChange={event => onChange(event.target.value)}
          onClick={event => event.currentTarget.showPicker()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={isFocused ? shownInput : hiddenInput}
        />
      </View>
    </Labelled>
  );
}

const shownInput = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  padding: `0 ${theme.space.md}px`,
  border: 0,
  outline: 0,
  borderRadius: theme.radius.control,
  background: theme.colors.surface,
  color: theme.colors.body,
  font: `${atUserSize(theme.type.subtitle.fontSize)}px ${theme.fonts.content}`,
} as const;

const hiddenInput = { ...shownInput, opacity: 0 };
