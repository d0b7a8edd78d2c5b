import type { ReactElement } from 'react';
import { canShareText } from '../../device/share';
import { usePdfSharing } from '../../hooks/documents';
import { composeMail, copyText, shareText } from '../../hooks/handoffs';
import { subjectOf, type OutgoingDocument } from '../../rules/documents/model';
import { plainTextOf } from '../../rules/documents/plainText';
import Button from '../ui/Button';
import Columns from '../ui/Columns';

export type DocumentActionsProps = {
  document: OutgoingDocument;
  /** The mail's recipient. */
  to: string | null;
  isPrintable: boolean;
  isDisabled?: boolean;
  /** After any action, even a failed one: its toast offers another way out. */
  onOffered?: () => void;
};

export default function DocumentActions({
  document,
  to,
  isPrintable,
  isDisabled,
  onOffered,
}: DocumentActionsProps): ReactElement {
  const pdf = usePdfSharing();
  const subject = subjectOf(document);
  const withText = (handOver: (text: string) => Promise<boolean>) => () =>
    handOver(plainTextOf(document)).then(onOffered);

  return (
    <>
      {!isPrintable && canShareText ? (
        <Button
          label="Share as text"
          icon="share-variant"
          isDisabled={isDisabled}
          onPress={withText(text => shareText({ subject, text }))}
        />
      ) : (
        <Button
          label="Share PDF"
          icon="share-variant"
          isBusy={pdf.isBusy}
          isDisabled={isDisabled || !isPrintable}
          onPress={() => pdf.share(document, onOffered)}
        />
      )}
      <Columns>
        <Button
          label="Send by e-mail"
          look="outline"
          isDisabled={isDisabled}
          onPress={withText(body => composeMail({ to, subject, body }))}
        />
        <Button
          label="Copy text"
          look="outline"
          isDisabled={isDisabled}
          onPress={withText(copyText)}
        />
      </Columns>
    </>
  );
}
