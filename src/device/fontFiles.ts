import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { theme } from '../theme';
import type { PdfFace } from '../types/fonts';

/** The same files that the system draws the app's text with. */
export async function readFont(face: PdfFace): Promise<Uint8Array> {
  const file = `${theme.fonts[face]}.ttf`;
  return toByteArray(
    await (Platform.OS === 'android'
      ? readFileAssets(`fonts/${file}`, 'base64')
      : readFile(`${MainBundlePath}/${file}`, 'base64')),
  );
}
