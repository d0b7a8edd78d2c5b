import { toByteArray } from 'base64-js';
import archivo from '../assets/fonts/Archivo-SemiBold.ttf?inline';
import latoBold from '../assets/fonts/Lato-Bold.ttf?inline';
import lato from '../assets/fonts/Lato-Regular.ttf?inline';
import type { PdfFace } from '../types/fonts';

const DATA_URLS: Record<PdfFace, string> = {
  nameStrong: archivo,
  content: lato,
  contentStrong: latoBold,
};

/** The fonts are part of this module, so import it on first use. */
export async function readFont(face: PdfFace): Promise<Uint8Array> {
  const url = DATA_URLS[face];
  return toByteArray(url.slice(url.indexOf(',') + 1));
}
