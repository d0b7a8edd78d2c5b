import { trigger } from 'react-native-haptic-feedback';

const PATTERNS = {
  success: 'notificationSuccess',
  failure: 'notificationError',
  menu: 'impactMedium',
} as const;

export type Buzz = (occasion: keyof typeof PATTERNS) => void;

export const buzz: Buzz = occasion => trigger(PATTERNS[occasion]);
