import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { theme } from '../../theme';

export const pageStyles = StyleSheet.create({
  content: { gap: theme.space.xl, padding: theme.space.lg },
});

/** In a browser, an area of plain text scrolls by keyboard only if it takes the focus. */
export const KEYBOARD_SCROLLABLE = Platform.select({
  web: { tabIndex: 0 as const },
});

/** A browser draws every part of a long page on each keystroke, unless it may skip those out of sight. */
export const SKIPPED_OUT_OF_SIGHT = Platform.select({
  web: {
    contentVisibility: 'auto',
    containIntrinsicHeight: 'auto 240px',
    overflowClipMargin: `${theme.space.lg}px`,
  } as ViewStyle,
});
