import { StyleSheet } from 'react-native';
import { atUserSize } from '../../device/textSize';
import { theme } from '../../theme';

const { fontFamily, color } = theme.type.body;

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: theme.target,
    paddingHorizontal: theme.space.md,
    borderWidth: 1,
    borderColor: theme.colors.fieldEdge,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.field,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space.sm,
  },
  // No line height: on iOS it pushes a one-line input's text off centre.
  input: {
    fontFamily,
    color,
    fontSize: atUserSize(theme.type.subtitle.fontSize),
    outlineWidth: 0,
  },
  focused: {
    borderColor: theme.colors.accent,
    boxShadow: `0 0 0 1px ${theme.colors.accent}`,
    backgroundColor: theme.colors.surface,
  },
  invalid: { borderColor: theme.colors.destructive },
});
