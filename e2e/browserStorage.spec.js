import { appOn, expect, test } from './support/app';
import { downloadBy } from './support/backups';
import { createQuote, startEmptyQuote } from './support/quotes';
import { storedFiles } from './support/storage';

async function storedData(app) {
  await app.openTab('Momentum');
  await app.tap('Settings');
  const { programs, quotes } = JSON.parse(
    (await downloadBy(app, 'Back up')).text,
  );
  await app.tap('Back');
  return { programs, quotes };
}

/** Runs in the worker. Once it starts on a quote's commit, it writes so many pages and never returns. */
function hangAfterPages(pageCount) {
  const { prototype } = self.FileSystemSyncAccessHandle;
  const { write } = prototype;
  const decoder = new TextDecoder();
  const databases = new Set();
  let left = pageCount;
  prototype.write = function (bytes, options) {
    const written = write.call(this, bytes, options);
    if (decoder.decode(bytes).includes('Q-2027-0003')) {
      databases.add(this);
    }
    if (databases.has(this) && --left === 0) {
      this.flush();
      console.log('Hanging');
      for (;;);
    }
    return written;
  };
}

for (const pageCount of [1, 6]) {
  test(`a tab that dies at page ${pageCount} of a commit leaves no trace of it`, async ({
    app,
    page,
  }) => {
    const before = await storedData(app);
    await page.workers()[0].evaluate(hangAfterPages, pageCount);
    await startEmptyQuote(app);
    await app.fill({ Company: 'Acme', Description: 'Talk', 'Unit price': '9' });
    const hanging = page.waitForEvent(
      'console',
      line => line.text() === 'Hanging',
    );
    await app.tap('Save');
    await hanging;

    // The old worker still holds the files for a while.
    await app.launch();
    expect(await storedData(app)).toEqual(before);
    await createQuote(app);
    await expect(app.text('Q-2027-0003')).toBeVisible();
  });
}

/** Runs in the worker, before SQLite starts. The file that it tries the browser with still opens. */
function failToOpenStoredFiles() {
  const { prototype } = self.FileSystemFileHandle;
  const { createSyncAccessHandle } = prototype;
  prototype.createSyncAccessHandle = function () {
    return this.name.includes('check')
      ? createSyncAccessHandle.call(this)
      : Promise.reject(new DOMException('Disk error', 'UnknownError'));
  };
}

test('a start that cannot open the files deletes none, and can be tried again', async ({
  app,
  page,
  context,
}) => {
  await createQuote(app);
  const before = await storedData(app);
  await context.route(
    /sqliteWorker/,
    async route => {
      const response = await route.fetch();
      const body = `(${failToOpenStoredFiles})();${await response.text()}`;
      await route.fulfill({ response, body });
    },
    { times: 1 },
  );

  await page.reload();
  await expect(app.text('Your data could not be opened')).toBeVisible();
  await app.tap('Try again');
  expect(await storedData(app)).toEqual(before);
});

test('a second tab waits its turn, and harms nothing', async ({
  app,
  page,
  context,
}) => {
  await createQuote(app);
  const before = await storedData(app);
  const second = appOn(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('Already open in another tab')).toBeVisible();
  await page.close();
  await second.tap('Try again');
  expect(await storedData(second)).toEqual(before);
});

test('reloads at any moment of start-up lose nothing, and leave no stray file', async ({
  app,
  page,
}) => {
  await createQuote(app);
  const before = await storedData(app);
  const names = Object.keys(await storedFiles(page)).sort();
  await app.launch();
  expect(Object.keys(await storedFiles(page)).sort()).toEqual(names);

  for (let pause = 0; pause < 400; pause += 40) {
    await page.goto('/');
    await page.waitForTimeout(pause);
  }
  await app.launch();
  expect(await storedData(app)).toEqual(before);
});

test('a deleted quote’s text is in none of the browser’s files', async ({
  app,
  page,
}) => {
  const storedText = async () => Object.values(await storedFiles(page)).join();
  await createQuote(app, { Company: 'Zebrafish', Notes: 'Zebrafish notes' });
  expect(await storedText()).toMatch('Zebrafish');

  await app.launch();
  await app.openTab('Quotes');
  await app.row('Zebrafish').click();
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.alert(/deleted/)).toBeVisible();
  expect(await storedText()).not.toMatch(/zebrafish/i);
});
