import Share from 'react-native-share';
import type { SharedFile, SharedText } from '../types/handoffs';
import { writeTemporaryExport } from './files';

export const canShareText: boolean = true;

/** Closing the share sheet is not a failure. */
export async function offerText({ subject, text }: SharedText): Promise<void> {
  await Share.open({ subject, message: text, failOnCancel: false });
}

export async function offerFile(file: SharedFile): Promise<void> {
  await Share.open({
    url: await writeTemporaryExport(file),
    type: file.mimeType,
    subject: file.subject,
    message: file.message,
    failOnCancel: false,
  });
}
