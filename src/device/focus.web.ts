import { Keyboard } from 'react-native';
import type * as Phone from './focus';

export const focusNextField: typeof Phone.focusNextField = () => {
  const fields = [
    ...document.querySelectorAll<HTMLElement>('input, textarea'),
  ].filter(field => field.checkVisibility());
  fields[fields.indexOf(document.activeElement as HTMLElement) + 1]?.focus();
};

/** A browser honours `selectTextOnFocus` by itself. */
export const selectFocusedText: typeof Phone.selectFocusedText = () => {};

export const closeKeyboard: typeof Phone.closeKeyboard = async () =>
  Keyboard.dismiss();

// A sheet makes the page inert, which drops its focus before the sheet mounts.
let lastFocusedOnPage: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => {
  if (
    target instanceof HTMLElement &&
    target.closest('main') &&
    !target.matches('input, textarea')
  ) {
    lastFocusedOnPage = target;
  }
});

export const enterDialog: typeof Phone.enterDialog = (dialog, dismiss) => {
  const onKey = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') {
      dismiss();
    }
  };
  (dialog as unknown as HTMLElement).focus({ preventScroll: true });
  document.addEventListener('keyup', onKey);
  return () => {
    document.removeEventListener('keyup', onKey);
    requestAnimationFrame(() => {
      if (document.activeElement === document.body) {
        lastFocusedOnPage?.focus({ preventScroll: true });
      }
    });
  };
};
