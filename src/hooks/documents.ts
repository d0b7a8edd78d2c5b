import { useRef, useState } from 'react';
import { getRemembered, saveRemembered } from '../api/remembered';
import { subjectOf, type OutgoingDocument } from '../rules/documents/model';
import { plainTextOf } from '../rules/documents/plainText';
import { copyText, shareFile } from './handoffs';
import { useFirstValues } from './reads';
import { showToast } from './toasts';
import { useWrite } from './writes';

async function pdfOrToast(
  document: OutgoingDocument,
): Promise<Uint8Array | undefined> {
  try {
    const { pdfOf } = await import('../device/pdf');
    return await pdfOf(document);
  } catch {
    showToast({
      kind: 'failure',
      title: 'Could not make the PDF',
      description: 'Restart the app and try again, or send the text instead.',
      actions: [
        { label: 'Copy text', onPress: () => copyText(plainTextOf(document)) },
      ],
    });
  }
}

export type PdfSharing = {
  /** A second tap while the PDF is being made is ignored. */
  share: (document: OutgoingDocument, onOffered?: () => void) => Promise<void>;
  isBusy: boolean;
};

export function usePdfSharing(): PdfSharing {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    share: async (document, onOffered) => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsBusy(true);
      const content = await pdfOrToast(document);
      isRunning.current = false;
      setIsBusy(false);
      if (content) {
        // No message goes with it: some apps would then send that and drop the file.
        await shareFile(
          {
            name: `${document.fileName}.pdf`,
            mimeType: 'application/pdf',
            content,
            subject: subjectOf(document),
          },
          plainTextOf(document),
        );
      }
      onOffered?.();
    },
  };
}

/** The last name used, which is `undefined` until read, and a way to replace it. */
export function usePreparedBy(): [string | undefined, (name: string) => void] {
  const name = useFirstValues(
    'preparedBy',
    async () => (await getRemembered('preparedBy')) ?? '',
  );
  const { run } = useWrite({
    write: (next: string) => saveRemembered('preparedBy', next),
    stale: ['remembered'],
  });
  return [name, run];
}
