import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 300;
const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'box-only' },
});

/**
 * A style for controls that arrive under the finger that summoned them, so that
 * the second half of a double tap does not press one.
 */
export function useArrivalGuard(): ViewStyle | undefined {
  const navigation = useNavigation();
  const [isArriving, setIsArriving] = useState(true);
  useEffect(
    () => navigation.addListener('focus', () => setIsArriving(true)),
    [navigation],
  );
  useEffect(() => {
    if (isArriving) {
      const timer = setTimeout(() => setIsArriving(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isArriving]);
  return isArriving ? styles.untouchable : undefined;
}
