import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const fontFile = name =>
  new Uint8Array(readFileSync(`src/assets/fonts/${name}.ttf`));

export const fontFiles = () => ({
  nameStrong: fontFile('Archivo-SemiBold'),
  content: fontFile('Lato-Regular'),
  contentStrong: fontFile('Lato-Bold'),
});

export const fontsInBase64 = () =>
  Object.fromEntries(
    Object.entries(fontFiles()).map(([face, file]) => [
      face,
      Buffer.from(file).toString('base64'),
    ]),
  );

export const readFont = async face => fontFiles()[face];

/**
 * Reads a PDF with pdf.js, in a process of its own because Jest cannot load it.
 * Gives `{ title, text, pages: [{ width, height, text, pieces }] }`.
 */
export function readPdf(bytes) {
  const pdf = JSON.parse(
    execFileSync(process.execPath, ['__tests__/support/readPdf.mjs'], {
      input: bytes,
      maxBuffer: Infinity,
    }),
  );
  return { ...pdf, text: pdf.pages.map(page => page.text).join('\n') };
}
