import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useFontScale } from '../../device/textSize';
import DiscardGuard, { type DiscardGuardProps } from './DiscardGuard';
import Footer from './Footer';
import { pageStyles } from './pageStyles';
import Screen, { type ScreenFrame } from './Screen';

/** Keeps the error under the focused field in sight too. */
const ROOM_BELOW_FIELD = 48;

/** On a lower window, a footer above the keyboard would leave no room for the field. */
const HEIGHT_FOR_BOTH = 640;

type Props<Values extends FieldValues> = ScreenFrame &
  DiscardGuardProps<Values> & {
    footer: ReactNode;
    scrollRef?: Ref<KeyboardAwareScrollViewRef>;
    children: ReactNode;
  };

/** Stays clear of the keyboard, and asks before typed values are lost. */
export default function FormScreen<Values extends FieldValues>({
  form,
  startsUnsaved,
  footer,
  scrollRef,
  children,
  ...frame
}: Props<Values>): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarHeight = useBottomTabBarHeight();
  // Such as the strip that comes with a hardware keyboard.
  const isBehindTabs = useKeyboardState(
    ({ height }) => height > 0 && height < tabBarHeight,
  );
  const heightInText = useWindowDimensions().height / useFontScale();
  const ridesKeyboard = !isBehindTabs && heightInText >= HEIGHT_FOR_BOTH;
  return (
    <Screen {...frame}>
      <DiscardGuard form={form} startsUnsaved={startsUnsaved} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(ridesKeyboard ? footerHeight : 0) + ROOM_BELOW_FIELD}
        extraKeyboardSpace={isBehindTabs ? 0 : -tabBarHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={ridesKeyboard}
        offset={{ opened: tabBarHeight }}
        onLayout={({ nativeEvent }) =>
          setFooterHeight(nativeEvent.layout.height)
        }
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
