import { toByteArray } from 'base64-js';
import archivo from '../assets/fonts/Archivo-SemiBold.ttf?inline';
import latoBold from '../assets/fonts/Lato-Bold.ttf?inline';
import lato from '../assets/fonts/Lato-Regular.ttf?inline';
import type { FontFiles } from '../types/fonts';

function bytesOf(dataUrl: string): Uint8Array {
  return toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));
}

/** The fonts are part of this module, so import it on first use. */
export async function readFontFiles(): Promise<FontFiles> {
  return {
    nameStrong: bytesOf(archivo),
    content: bytesOf(lato),
    contentStrong: bytesOf(latoBold),
  };
}
