import {
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnnouncement } from '../../hooks/announcements';
import { unprintableWarning } from '../../rules/documents/printable';
import { theme } from '../../theme';
import Divider from '../ui/Divider';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import Typography from '../ui/Typography';
import DocumentActions, { type DocumentActionsProps } from './DocumentActions';
import DocumentPreview from './DocumentPreview';

type Props = Omit<DocumentActionsProps, 'isPrintable'> & {
  title: string;
  /** Controls that change the document, above its preview. */
  children?: ReactNode;
  /** Pinned above the actions. */
  followUp?: ReactNode;
};

/** Shows a document and hands it over. Pass a memoised `document`. */
export default function DocumentSheet({
  title,
  children,
  followUp,
  ...actions
}: Props): ReactElement {
  // The preview may trail the typing. What leaves is always the latest.
  const shown = useDeferredValue(actions.document);
  const warning = useMemo(() => unprintableWarning(shown), [shown]);
  useAnnouncement(warning);
  // On a small phone the keyboard leaves room for a field or the actions, not both.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);

  return (
    <Sheet
      title={title}
      footer={
        !isTyping && (
          <>
            <View style={styles.edge}>
              <Divider />
            </View>
            {followUp}
            <DocumentActions {...actions} isPrintable={!warning} />
          </>
        )
      }
    >
      {warning !== undefined && (
        <Notice tone="caution" icon="alert-outline" text={warning} />
      )}
      {children}
      <Typography variant="caption" aria-hidden style={styles.caption}>
        Preview
      </Typography>
      <DocumentPreview document={shown} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: theme.space.sm },
  edge: { marginHorizontal: -theme.space.xl, marginBottom: theme.space.xs },
});
