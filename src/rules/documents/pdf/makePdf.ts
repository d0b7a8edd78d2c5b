import {
  beginText,
  endText,
  LineJoinStyle,
  moveText,
  PDFDocument,
  PDFName,
  rgb,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  showText,
  waitForTick,
  type Color,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';
import type { FontReader, PdfFace } from '../../../types/fonts';
import type { OutgoingDocument } from '../model';
import type { Paper } from '../paper';
import { plainTextOf } from '../plainText';
import { unprintableIn } from '../printable';
import { openFontsFor, type OpenFonts } from './fonts';
import { layOutPages } from './pages';
import type { Mark } from './strips';
import { typesetterFor } from './typesetter';

/** Screen pens look heavy on paper. */
const PEN_SCALE = 0.7;

function colorOf(hex: string): Color {
  const channel = (at: number) => parseInt(hex.slice(at, at + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}

function draw(
  mark: Mark,
  page: PDFPage,
  fonts: Record<PdfFace, PDFFont>,
): void {
  const { x } = mark;
  const y = page.getHeight() - mark.y;
  switch (mark.kind) {
    case 'text': {
      const { text, face, size, color } = mark.line;
      // `drawText` would add the font to the page again for every line.
      return page.pushOperators(
        beginText(),
        setFillingColor(colorOf(color)),
        setFontAndSize(face, size),
        moveText(x, y),
        showText(fonts[face].encodeText(text)),
        endText(),
      );
    }
    case 'box': {
      const { width, height, color } = mark;
      return page.drawRectangle({
        x,
        y: y - height,
        width,
        height,
        color: colorOf(color),
      });
    }
    case 'dot':
      return page.drawCircle({
        x,
        y,
        size: mark.radius * PEN_SCALE,
        color: colorOf(mark.color),
      });
    case 'stroke':
      return page.drawSvgPath(mark.path, {
        x,
        y,
        borderColor: colorOf(mark.color),
        borderWidth: mark.width * PEN_SCALE,
        borderDashArray: mark.dashes,
      });
  }
}

async function embed(
  { nameStrong, content, contentStrong }: OpenFonts,
  pdf: PDFDocument,
): Promise<Record<PdfFace, PDFFont>> {
  // pdf-lib is handed each font as it is, so that none is parsed twice.
  const subsetOf = (font: typeof content) => {
    pdf.registerFontkit({ create: () => font });
    return pdf.embedFont(new Uint8Array(), { subset: true });
  };
  const archivo = await subsetOf(nameStrong);
  return {
    nameStrong: archivo,
    content: await subsetOf(content),
    contentStrong:
      contentStrong === nameStrong ? archivo : await subsetOf(contentStrong),
  };
}

/** This module and its libraries are large: import it on first use. */
export async function makePdf(
  document: OutgoingDocument,
  paper: Paper,
  readFont: FontReader,
): Promise<Uint8Array> {
  // A missing glyph would print as a box, with no error.
  if (unprintableIn(document).length > 0) {
    throw new RangeError('The document has characters that cannot be printed');
  }
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(document.title, { showInWindowTitleBar: true });
  pdf.setAuthor(document.letterhead.name);
  pdf.setLanguage('en');
  const opened = await openFontsFor(plainTextOf(document), readFont);
  const fonts = await embed(opened, pdf);

  for (const marks of layOutPages(document, paper, typesetterFor(opened))) {
    const page = pdf.addPage([paper.width, paper.height]);
    for (const [face, font] of Object.entries(fonts)) {
      page.node.setFontDictionary(PDFName.of(face), font.ref);
    }
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
    marks.forEach(mark => draw(mark, page, fonts));
    await waitForTick();
  }
  return pdf.save({ useObjectStreams: false });
}
