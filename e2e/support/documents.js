import { readFileSync } from 'node:fs';
import { readPdf } from '../../__tests__/support/pdfs';
import { expect } from './app';

export async function sharePdf(app) {
  const downloading = app.page.waitForEvent('download');
  await app.tap('Share PDF');
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    ...readPdf(readFileSync(await download.path())),
  };
}

export async function copiedText(app) {
  await app.page.evaluate(() => navigator.clipboard.writeText(''));
  await app.tap('Copy text');
  const read = () => app.page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(read).not.toBe('');
  return read();
}
