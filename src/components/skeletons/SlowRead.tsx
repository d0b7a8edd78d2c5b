import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { theme } from '../../theme';

/** Most reads finish sooner, and a skeleton would only flicker. */
const PATIENCE_MS = 250;

export default function SlowRead(): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(0.5)]), {
      resetBeforeIteration: false,
    });
    const timer = setTimeout(() => pulse.start(), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      style={[styles.blocks, { opacity }]}
    >
      <View style={styles.block} />
      <View style={styles.block} />
      <View style={styles.block} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: theme.space.md, padding: theme.space.lg },
  block: {
    height: 84,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.track,
  },
});
