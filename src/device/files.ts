import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { validate as isUuid } from 'uuid';
import type { SharedFile } from '../types/handoffs';

const EXPORTS = 'exports';

/** In the cache, the one private place that Android's share sheet can read. */
function exportsFolder(): string {
  return `${CachesDirectoryPath}/${EXPORTS}`;
}

/** Resolves with the file's percent-encoded `file://` URL. */
export async function writeTemporaryExport({
  name,
  content,
}: Pick<SharedFile, 'name' | 'content'>): Promise<string> {
  const path = `${exportsFolder()}/${name}`;
  await mkdir(exportsFolder());
  await (typeof content === 'string'
    ? writeFile(path, content, 'utf8')
    : writeFile(path, fromByteArray(content), 'base64'));
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function sweep(
  folder: string,
  isLeftover: (name: string) => boolean,
): Promise<void> {
  const entries = await readDir(folder);
  await Promise.allSettled(
    entries
      .filter(({ name }) => isLeftover(name))
      .map(({ path }) => unlink(path)),
  );
}

/**
 * Removes shared files, and the document picker's copies: it keeps each in a
 * cache folder named by a UUID, and iOS first puts it in an inbox. Never
 * rejects, since the next launch sweeps again.
 */
export async function clearTemporaryExports(): Promise<void> {
  await Promise.allSettled([
    sweep(CachesDirectoryPath, name => name === EXPORTS || isUuid(name)),
    sweep(TemporaryDirectoryPath, name => name.endsWith('-Inbox')),
  ]);
}
