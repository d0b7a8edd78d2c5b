import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastMessage } from '../../hooks/toasts';
import { theme } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Inline from './Inline';
import Typography from './Typography';

const KINDS = {
  success: { icon: 'check-circle', tone: 'good' },
  failure: { icon: 'alert-circle', tone: 'bad' },
  info: { icon: 'information', tone: 'info' },
} as const;

function Banner({ message }: MessageComponentProps): ReactElement {
  const { toast } = message as ToastMessage;
  const { kind, title, description, actions = [] } = toast;
  const { icon, tone } = KINDS[kind];
  const { fill, text } = theme.tones[tone];
  const marginTop = useSafeAreaInsets().top + theme.space.xs;
  const [translateY] = useState(() => new Animated.Value(0));
  useEffect(() => {
    translateY.setValue(-theme.space.xl);
    Animated.timing(translateY, {
      toValue: 0,
      duration: 140,
      useNativeDriver: true,
    }).start();
  }, [toast, translateY]);

  return (
    <Animated.View
      role="alert"
      // It covers the header, so without buttons of its own it lets taps through.
      style={[
        styles.banner,
        actions.length === 0 && styles.untouchable,
        { marginTop, backgroundColor: fill, transform: [{ translateY }] },
      ]}
    >
      <View style={styles.message}>
        <Icon name={icon} color={text} />
        <View style={styles.words}>
          <Typography variant="rowTitle" tone={tone}>
            {title}
          </Typography>
          {description !== undefined && (
            <Typography variant="secondary" tone={tone}>
              {description}
            </Typography>
          )}
          {actions.length > 0 && (
            <View style={styles.actions}>
              <Inline>
                {actions.map(({ label, onPress }) => (
                  <Button
                    key={label}
                    label={label}
                    look="outline"
                    onPress={() => {
                      hideMessage();
                      onPress();
                    }}
                  />
                ))}
              </Inline>
            </View>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <IconButton icon="close" name="Dismiss" onPress={hideMessage} />
      )}
    </Animated.View>
  );
}

export default function ToastHost(): ReactElement {
  // The library's own animation drops a toast that arrives while the last one is leaving.
  return (
    <FlashMessage position="top" animated={false} MessageComponent={Banner} />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    alignSelf: 'center',
    width: '94%',
    maxWidth: theme.columnWidth,
    borderRadius: theme.radius.row,
    boxShadow: theme.shadow,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, flexDirection: 'row', gap: theme.space.sm, padding: 14 },
  words: { flex: 1 },
  actions: { marginTop: theme.space.sm },
});
