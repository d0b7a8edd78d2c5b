import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  TextInput,
  type View,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

export function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}

/** iOS honours `selectTextOnFocus` only for some ways of getting the focus, and not for Next. */
export function selectFocusedText(length: number): void {
  if (Platform.OS === 'ios') {
    (TextInput.State.currentlyFocusedInput() as TextInput | null)?.setSelection(
      0,
      length,
    );
  }
}

/** Resolves once the keyboard has gone, and with it any scrolling that it causes. */
export function closeKeyboard(): Promise<void> {
  return KeyboardController.dismiss();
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
