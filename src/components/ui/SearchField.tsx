import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { theme } from '../../theme';
import { fieldStyles } from './fieldStyles';
import Icon from './Icon';
import IconButton from './IconButton';

type Props = {
  name: string;
  value: string;
  onChange: (search: string) => void;
};

export default function SearchField({
  name,
  value,
  onChange,
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        fieldStyles.row,
        styles.box,
        isFocused && fieldStyles.focused,
      ]}
    >
      <Icon name="magnify" />
      <TextInput
        aria-label={name}
        placeholder={name}
        placeholderTextColor={theme.colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={LIMITS.lineCharacters}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          name="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0, backgroundColor: theme.colors.surface },
  input: { flex: 1, minWidth: 0, minHeight: theme.target },
});
