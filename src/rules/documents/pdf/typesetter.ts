import fontkit, { type Font, type GlyphRun } from '@pdf-lib/fontkit';
import type { FontFiles, PdfFace } from '../../../types/fonts';
import { forPrint } from '../printable';

export type TextStyle = { face: PdfFace; size: number; color: string };
/** One line, ready to draw. */
export type SetLine = TextStyle & { text: string; width: number };

export type Typesetter = {
  line: (text: string, style: TextStyle) => SetLine;
  wrap: (text: string, style: TextStyle, width: number) => SetLine[];
};

/**
 * Opens a font with one glyph to a character. Reading Lato's shaping tables
 * would double the time a PDF takes on a phone, for ligatures alone: pdf-lib
 * ignores kerning.
 */
export function openFont(file: Uint8Array): Font {
  const font = fontkit.create(file);
  font.layout = text => ({ glyphs: font.glyphsForString(text) }) as GlyphRun;
  return font;
}

type Ruler = { covers: (text: string) => boolean; ems: (at: number) => number };

function rulerFor(file: Uint8Array): Ruler {
  const font = openFont(file);
  const widths = new Map<number, number>();
  return {
    covers: text =>
      [...new Set(text.replace(/\n/g, ''))].every(character =>
        font.hasGlyphForCodePoint(character.charCodeAt(0)),
      ),
    ems: code => {
      let width = widths.get(code);
      if (width === undefined) {
        width = font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm;
        widths.set(code, width);
      }
      return width;
    },
  };
}

/** Breaks at a space or after a hyphen, and inside a word only if it must. */
function breakParagraph(
  paragraph: string,
  { ems }: Ruler,
  room: number,
): { text: string; ems: number }[] {
  const lines = [];
  let start = 0;
  do {
    let end = start;
    let used = 0;
    let lastBreak: [end: number, used: number] | undefined;
    for (; end < paragraph.length; end++) {
      const endsWord = paragraph[end] === ' ' || paragraph[end - 1] === '-';
      if (endsWord && end > start && paragraph[end - 1] !== ' ') {
        lastBreak = [end, used];
      }
      const width = ems(paragraph.charCodeAt(end));
      if (used + width > room && end > start) {
        [end, used] = lastBreak ?? [end, used];
        break;
      }
      used += width;
    }
    lines.push({ text: paragraph.slice(start, end), ems: used });
    start = end;
    while (paragraph[start] === ' ') {
      start++;
    }
  } while (start < paragraph.length);
  return lines;
}

export function typesetterFor(files: FontFiles): Typesetter {
  const rulers: Record<PdfFace, Ruler> = {
    nameStrong: rulerFor(files.nameStrong),
    content: rulerFor(files.content),
    contentStrong: rulerFor(files.contentStrong),
  };

  const wrap: Typesetter['wrap'] = (
    typed,
    { face: wanted, size, color },
    width,
  ) => {
    const text = forPrint(typed);
    // Archivo has no Greek or Cyrillic, and a name should not mix two faces.
    const face =
      wanted === 'nameStrong' && !rulers.nameStrong.covers(text)
        ? 'contentStrong'
        : wanted;
    return text
      .split('\n')
      .flatMap(paragraph =>
        breakParagraph(paragraph, rulers[face], width / size),
      )
      .map(line => ({
        text: line.text,
        width: line.ems * size,
        face,
        size,
        color,
      }));
  };

  return { wrap, line: (text, style) => wrap(text, style, Infinity)[0]! };
}
