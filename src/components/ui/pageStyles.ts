import { Platform, StyleSheet } from 'react-native';
import { theme } from '../../theme';

export const pageStyles = StyleSheet.create({
  content: { gap: theme.space.xl, padding: theme.space.lg },
});

/** In a browser, an area of plain text scrolls by keyboard only if it takes the focus. */
export const KEYBOARD_SCROLLABLE = Platform.select({
  web: { tabIndex: 0 as const },
});
