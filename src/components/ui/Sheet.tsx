import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionSheet, { useSheetRef } from 'react-native-actions-sheet';
import { enterDialog } from '../../device/focus';
import { useArrivalGuard } from '../../hooks/arrival';
import { theme } from '../../theme';
import IconButton from './IconButton';
import { KEYBOARD_SCROLLABLE } from './pageStyles';
import Typography from './Typography';

type Props = {
  title: string;
  /** Before the title. */
  emblem?: ReactNode;
  /** Pinned between the title and the scrolling content. */
  tools?: ReactNode;
  footer?: ReactNode;
  /** False while work is under way that must not be walked away from. */
  canDismiss?: boolean;
  children?: ReactNode;
};

const OPENING = {
  damping: 60,
  stiffness: 900,
  mass: 1,
  overshootClamping: true,
};
const CLOSING = { duration: 120 };
const SILENT_BACKDROP = {
  'aria-hidden': true,
  accessible: false,
  tabIndex: -1,
} as const;

function Dialog({
  title,
  emblem,
  tools,
  footer,
  canDismiss = true,
  children,
}: Props): ReactElement {
  const sheet = useSheetRef();
  const heading = useRef<View>(null);
  const dismiss = useRef(() => {});
  dismiss.current = () => canDismiss && sheet.current.hide();
  useEffect(
    () =>
      heading.current
        ? enterDialog(heading.current, () => dismiss.current())
        : undefined,
    [],
  );

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={dismiss.current}
      style={[styles.dialog, useArrivalGuard()]}
    >
      <View style={styles.header}>
        {emblem}
        <View ref={heading} accessible tabIndex={-1} style={styles.title}>
          <Typography variant="title" level={1}>
            {title}
          </Typography>
        </View>
        {canDismiss && (
          <IconButton
            icon="close"
            name="Close"
            onPress={() => dismiss.current()}
          />
        )}
      </View>
      {tools && <View style={styles.pinned}>{tools}</View>}
      <ScrollView
        {...KEYBOARD_SCROLLABLE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.pinned}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.pinned}>{footer}</View>}
    </View>
  );
}

/**
 * The frame of every sheet. It is not a native modal, which would cover toasts
 * and stop iOS from presenting the share sheet.
 */
export default function Sheet(props: Props): ReactElement {
  return (
    <ActionSheet
      isModal={false}
      headerAlwaysVisible
      closeOnTouchBackdrop={props.canDismiss ?? true}
      // The library's own back handler outlives the sheet after a rotation.
      closeOnPressBack={false}
      backdropProps={SILENT_BACKDROP}
      openAnimationConfig={OPENING}
      closeAnimationConfig={CLOSING}
      disableElevation
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
    >
      <Dialog {...props} />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: theme.columnWidth,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.tint,
  },
  handle: {
    width: 40,
    height: 5,
    marginTop: theme.space.sm,
    marginBottom: 0,
    backgroundColor: theme.colors.handle,
  },
  dialog: { flexShrink: 1, paddingBottom: theme.space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.target,
    marginVertical: theme.space.xs,
    paddingLeft: theme.space.xl,
    paddingRight: theme.space.sm,
  },
  title: { flex: 1, outlineWidth: 0 },
  scroller: { flexGrow: 0, flexShrink: 1 },
  pinned: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.xl,
    paddingBottom: theme.space.md,
  },
});
