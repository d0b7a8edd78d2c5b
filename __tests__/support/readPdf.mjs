// Prints what a PDF reader finds in the PDF on standard input.
import { buffer } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)));
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  pages.push({
    width,
    height,
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    pieces: items
      .filter(item => item.str.trim())
      .map(({ str, transform: [, , , size, left, baseline], ...item }) => ({
        text: str,
        left,
        right: left + item.width,
        top: height - baseline - size * 0.75,
        bottom: height - baseline + size * 0.2,
      })),
  });
}
const { info } = await pdf.getMetadata();
process.stdout.write(JSON.stringify({ title: info.Title, pages }));
