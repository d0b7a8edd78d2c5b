import { readFile } from 'node:fs/promises';

/** Taps a button, and resolves with the file that it downloads. */
export async function downloadBy(app, name) {
  const downloading = app.page.waitForEvent('download');
  await app.tap(name);
  const download = await downloading;
  const text = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), text };
}

/** In Settings, taps Restore and picks a file of this text or these bytes. */
export async function chooseBackup(app, content) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('Restore');
  await (
    await choosing
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
