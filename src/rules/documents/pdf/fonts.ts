import fontkit, { type Font, type GlyphRun } from '@pdf-lib/fontkit';
import type { FontReader, PdfFace } from '../../../types/fonts';
import { forPrint } from '../printable';

export type OpenFonts = Record<PdfFace, Font>;

/**
 * Opens a font with one glyph to a character. Reading Lato's shaping tables
 * would double the time a PDF takes on a phone, for ligatures alone: pdf-lib
 * ignores kerning.
 */
export function openFont(file: Uint8Array): Font {
  // fontkit copies an array byte by byte, but takes a buffer as it is.
  const font = fontkit.create(file.slice().buffer as unknown as Uint8Array);
  font.layout = text => ({ glyphs: font.glyphsForString(text) }) as GlyphRun;
  return font;
}

export function covers(font: Font, text: string): boolean {
  return [...new Set(forPrint(text).replace(/\n/g, ''))].every(character =>
    font.hasGlyphForCodePoint(character.charCodeAt(0)),
  );
}

/**
 * Lato Bold only stands in where Archivo has no glyph, as for Greek and
 * Cyrillic. It is large, so it is not read unless `text` needs it.
 */
export async function openFontsFor(
  text: string,
  read: FontReader,
): Promise<OpenFonts> {
  const nameStrong = openFont(await read('nameStrong'));
  return {
    nameStrong,
    content: openFont(await read('content')),
    contentStrong: covers(nameStrong, text)
      ? nameStrong
      : openFont(await read('contentStrong')),
  };
}
