import { appendFile, read, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { OutgoingFile, PickedFile } from '../types/backups';
import { writeTemporaryExport } from './files';

/** Little enough that a phone handles it between two frames. */
const PIECE_BYTES = 64 * 1024;
const UNFINISHED_CHARACTER =
  /(?:[\xC2-\xF4]|[\xE0-\xF4][\x80-\xBF]|[\xF0-\xF4][\x80-\xBF]{2})$/;

// These are all native to Hermes. The file library converts UTF-8 in
// JavaScript, byte by byte, and garbles a character that two pieces share.
const toUtf8 = (text: string): string => unescape(encodeURIComponent(text));
const fromUtf8 = (bytes: string): string => decodeURIComponent(escape(bytes));

const pathOf = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/*/, '/'));

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Resolves with false if the user cancels. */
export async function saveUserFile(file: OutgoingFile): Promise<boolean> {
  const { name, mimeType } = file;
  const uri = await writeTemporaryExport({ name, content: '' });
  try {
    let size = 0;
    await file.write(async text => {
      const bytes = toUtf8(text);
      await appendFile(pathOf(uri), btoa(bytes), 'base64');
      return (size += bytes.length);
    });
    const saved = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType,
      copy: true,
    }).catch(nullIfCancelled);
    if (saved?.[0].error) {
      throw new Error('The file could not be written');
    }
    return saved !== null;
  } finally {
    // Not a sweep, which would take a picked backup too. The next launch does that.
    await unlink(pathOf(uri)).catch(() => {});
  }
}

function localFile(uri: string, size: number): PickedFile {
  return {
    size,
    async read(visit) {
      let carried = '';
      for (let start = 0; start < size; start += PIECE_BYTES) {
        const length = Math.min(PIECE_BYTES, size - start);
        const bytes =
          carried + atob(await read(pathOf(uri), length, start, 'base64'));
        carried = UNFINISHED_CHARACTER.exec(bytes.slice(-3))?.[0] ?? '';
        let text: string;
        try {
          text = fromUtf8(bytes.slice(0, bytes.length - carried.length));
        } catch {
          return false;
        }
        await visit(text, start + length);
      }
      return true;
    },
  };
}

/**
 * Resolves with null if the user cancels. It reads from a copy, which
 * `clearTemporaryExports` removes. A file that is empty or above
 * `largestBytes` is not copied, so only its size can be used.
 */
export async function pickUserFile(
  largestBytes: number,
): Promise<PickedFile | null> {
  // Any type, since providers label JSON as text or as plain bytes too.
  const [picked] = (await pick().catch(nullIfCancelled)) ?? [];
  if (!picked) {
    return null;
  }
  if (picked.size === 0 || (picked.size && picked.size > largestBytes)) {
    return localFile(picked.uri, picked.size);
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('The file could not be copied');
  }
  return localFile(copy.localUri, (await stat(pathOf(copy.localUri))).size);
}
