import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Footer from './Footer';
import { KEYBOARD_SCROLLABLE, pageStyles } from './pageStyles';
import Screen, { type ScreenFrame } from './Screen';

type Props = ScreenFrame & { footer?: ReactNode; children: ReactNode };

export default function ScrollScreen({
  footer,
  children,
  ...frame
}: Props): ReactElement {
  return (
    <Screen {...frame}>
      <ScrollView
        {...KEYBOARD_SCROLLABLE}
        contentContainerStyle={pageStyles.content}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}
