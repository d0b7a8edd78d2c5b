/**
 * Every file in the browser's private file system, as Latin-1 text. It leaves
 * the app first, since the app holds those files.
 */
export async function storedFiles(page) {
  await page.goto('/icon.svg');
  return page.evaluate(async () => {
    const files = {};
    async function visit(folder, path) {
      for await (const [name, entry] of folder) {
        if (entry.kind === 'directory') {
          await visit(entry, `${path}${name}/`);
        } else {
          const bytes = await (await entry.getFile()).arrayBuffer();
          files[path + name] = new TextDecoder('latin1').decode(bytes);
        }
      }
    }
    await visit(await navigator.storage.getDirectory(), '');
    return files;
  });
}
