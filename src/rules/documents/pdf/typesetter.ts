import type { Font } from '@pdf-lib/fontkit';
import type { PdfFace } from '../../../types/fonts';
import { forPrint } from '../printable';
import { covers, type OpenFonts } from './fonts';

export type TextStyle = { face: PdfFace; size: number; color: string };
/** One line, ready to draw. */
export type SetLine = TextStyle & { text: string; width: number };

export type Typesetter = {
  line: (text: string, style: TextStyle) => SetLine;
  wrap: (text: string, style: TextStyle, width: number) => SetLine[];
};

/** A character's width in ems, from its code. */
type Ruler = (code: number) => number;

function rulerFor(font: Font): Ruler {
  const widths: number[] = [];
  return code =>
    (widths[code] ??=
      font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm);
}

/** Breaks at a space or after a hyphen, and inside a word only if it must. */
function breakParagraph(
  paragraph: string,
  ruler: Ruler,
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
      const width = ruler(paragraph.charCodeAt(end));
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

export function typesetterFor(fonts: OpenFonts): Typesetter {
  const rulers: Record<PdfFace, Ruler> = {
    nameStrong: rulerFor(fonts.nameStrong),
    content: rulerFor(fonts.content),
    contentStrong: rulerFor(fonts.contentStrong),
  };

  const wrap: Typesetter['wrap'] = (
    typed,
    { face: wanted, size, color },
    width,
  ) => {
    const text = forPrint(typed);
    // The whole text changes face, so that a name never mixes two.
    const face =
      wanted === 'nameStrong' && !covers(fonts.nameStrong, text)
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
