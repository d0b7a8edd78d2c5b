import type { OutgoingFile, PickedFile } from '../types/backups';
import { download } from './download.web';

const PIECE_BYTES = 256 * 1024;

/** A browser does not say whether the user kept a download. */
export async function saveUserFile(file: OutgoingFile): Promise<boolean> {
  const pieces: Blob[] = [];
  let size = 0;
  await file.write(async text => {
    const piece = new Blob([text]);
    pieces.push(piece);
    return (size += piece.size);
  });
  download(file.name, new Blob(pieces, { type: file.mimeType }));
  return true;
}

function pickedFile(file: File): PickedFile {
  return {
    size: file.size,
    async read(visit) {
      const decoder = new TextDecoder('utf-8', { fatal: true });
      for (let start = 0; start < file.size; start += PIECE_BYTES) {
        const end = Math.min(start + PIECE_BYTES, file.size);
        const bytes = await file.slice(start, end).arrayBuffer();
        let text: string;
        try {
          text = decoder.decode(bytes, { stream: true });
        } catch {
          return false;
        }
        await visit(text, end);
      }
      return true;
    },
  };
}

/** Resolves with null if the user cancels. */
export function pickUserFile(
  _largestBytes: number,
): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Outside the page, it could be collected while the user is choosing.
  document.body.append(input);
  return new Promise<PickedFile | null>(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? pickedFile(file) : null);
    };
    input.click();
  }).finally(() => input.remove());
}
