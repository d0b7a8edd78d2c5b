import {
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnnouncement } from '../../hooks/announcements';
import { unprintableWarning } from '../../rules/documents/printable';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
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
      <DocumentPreview document={shown} />
    </Sheet>
  );
}
