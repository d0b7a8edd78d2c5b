import { AccessibilityInfo, BackHandler, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

export function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}

/**
 * Gives a sheet the screen reader's focus and the system's back action, until
 * the returned function is called.
 */
export function enterDialog(dialog: View, dismiss: () => void): () => void {
  AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => back.remove();
}
