import type { SharedFile, SharedText } from '../types/handoffs';
import { download } from './download.web';

export const canShareText: boolean = 'share' in navigator;

/** Closing the share sheet is not a failure. */
export async function offerText({ subject, text }: SharedText): Promise<void> {
  try {
    await navigator.share({ title: subject, text });
  } catch (error) {
    if ((error as Error).name !== 'AbortError') {
      throw error;
    }
  }
}

export async function offerFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  download(name, new Blob([content as BlobPart], { type: mimeType }));
}
