import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { focusNextField, selectFocusedText } from '../../device/focus';
import { theme } from '../../theme';
import { fieldStyles } from './fieldStyles';
import Labelled, { type LabelledProps } from './Labelled';

export type TextFieldProps = LabelledProps &
  Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> & {
    ref?: Ref<TextInput>;
    onBlur?: () => void;
    onFocus?: () => void;
    /** A control that shares the field's row, such as a sign switch. */
    accessory?: ReactNode;
    /** Starts a multiline field at one line's height. */
    isShort?: boolean;
  };

export default function TextField({
  label,
  hint,
  error,
  accessory,
  isShort,
  onBlur,
  onFocus,
  ...input
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A browser knows only `blurOnSubmit`, and a phone prefers `submitBehavior`.
  const movesOn =
    !input.multiline &&
    input.enterKeyHint !== 'done' &&
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onSubmitEditing: focusNextField,
    } as const);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={fieldStyles.row}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          placeholderTextColor={theme.colors.muted}
          {...movesOn}
          {...input}
          onFocus={() => {
            setIsFocused(true);
            if (input.selectTextOnFocus) {
              selectFocusedText(input.value?.length ?? 0);
            }
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            fieldStyles.box,
            fieldStyles.input,
            styles.input,
            input.multiline && styles.paragraphs,
            input.multiline && !isShort && styles.tall,
            isFocused && fieldStyles.focused,
            Boolean(error) && fieldStyles.invalid,
          ]}
        />
        {accessory}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  paragraphs: {
    maxHeight: 220,
    paddingVertical: theme.space.md,
    verticalAlign: 'top',
  },
  tall: { minHeight: 104 },
});
