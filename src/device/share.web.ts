import type { SharedFile, SharedText } from '../types/handoffs';

/** Long enough for the browser to have read the file. */
const DOWNLOAD_MILLISECONDS = 30_000;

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
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([content as BlobPart], { type: mimeType }),
  );
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MILLISECONDS);
}
