import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';

export type ToastAction = { label: string; onPress: () => void };

export type Toast = {
  kind: 'success' | 'failure' | 'info';
  title: string;
  description?: string;
  actions?: ToastAction[];
};

export type ToastMessage = MessageOptions & { toast: Toast };

function millisecondsToRead({ kind, description, actions }: Toast): number {
  if (actions?.length) {
    return 12_000;
  }
  return kind === 'failure' || description ? 6000 : 3000;
}

export function showToast(toast: Toast): void {
  const message: ToastMessage = {
    message: toast.title,
    duration: millisecondsToRead(toast),
    toast,
  };
  showMessage(message);
  const choices = toast.actions?.map(({ label }) => label).join(' or ');
  AccessibilityInfo.announceForAccessibility(
    [toast.title, toast.description, choices].filter(Boolean).join('. '),
  );
}
