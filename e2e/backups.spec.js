import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { chooseBackup, downloadBy } from './support/backups';
import { createQuote, startEmptyQuote, startQuoteFrom } from './support/quotes';

const FIRST_RELEASE = readFileSync(
  '__tests__/fixtures/version-1/backup.json',
  'utf8',
);

const listsOf = text => ({ ...JSON.parse(text), createdAt: undefined });

async function openSettings(app) {
  await app.openTab('Momentum');
  await app.tap('Settings');
}

async function restore(app, content) {
  await chooseBackup(app, content);
  await app.answer('Replace all');
  await expect(app.alert('Backup restored')).toBeVisible();
}

test('back up, delete all and restore brings everything back', async ({
  app,
}) => {
  await app.tap('Settings');
  await expect(app.button('Back up')).toContainText('Last backup: never');
  await restore(app, FIRST_RELEASE);
  await app.tap('Back');
  await createQuote(app, { Company: 'Café Müller 😀' });
  await openSettings(app);
  const backup = await downloadBy(app, 'Back up');
  expect(backup.name).toBe('coaching-backup-2027-03-01.json');
  await expect(app.alert('not encrypted')).toBeVisible();
  expect(listsOf(backup.text)).toMatchObject({
    ...listsOf(FIRST_RELEASE),
    quotes: [
      ...listsOf(FIRST_RELEASE).quotes,
      { clientCompany: 'Café Müller 😀' },
    ],
  });

  await app.tap('Delete all my data');
  await app.fill({ 'Type DELETE to confirm': 'delete' });
  await app.answer('Delete');
  await expect(app.button('Back up')).toContainText('Last backup: never');
  await restore(app, `\uFEFF${backup.text.replaceAll('\n', '\r\n')}`);
  await expect(app.button('Back up')).toContainText('Last backup: 1 Mar 2027');

  await app.launch();
  await app.tap('Settings');
  const again = await downloadBy(app, 'Back up');
  expect(listsOf(again.text)).toEqual(listsOf(backup.text));
});

test('a restore shows what it replaces, offers a backup first, and can be called off', async ({
  app,
}) => {
  await app.tap('Settings');
  await app.expectAccessible();
  await chooseBackup(app, FIRST_RELEASE);
  await expect(app.sheet).toContainText('made on 1 Mar 2027');
  await expect(app.group('Quotes: 2 now, 14 in the backup')).toBeVisible();
  await app.expectAccessible();

  const present = await downloadBy(app, 'Back up present data first');
  expect(JSON.parse(present.text).quotes).toHaveLength(2);
  await app.answer('Cancel');
  const after = await downloadBy(app, 'Back up');
  expect(listsOf(after.text)).toEqual(listsOf(present.text));
});

test('no open form, search or old list survives a restore, and lapsed quotes expire', async ({
  app,
}) => {
  await app.tap('Settings');
  const { text } = await downloadBy(app, 'Back up');
  await app.launch('2027-06-01T09:00:00Z');
  await createQuote(app, { Company: 'Later Ltd' });
  await app.tap('Back');
  await app.fill({ 'Search quotes': 'later' });
  await startEmptyQuote(app);
  await app.fill({ Company: 'Half typed' });
  await openSettings(app);
  await restore(app, text);

  await app.openTab('Quotes');
  await expect(app.field('Search quotes')).toHaveValue('');
  await expect(app.row('Q-2027')).toHaveText([/Expired/, /Expired/]);
  await expect(app.text(/Half typed|Later Ltd/)).toHaveCount(0);
});

test('a quote left half typed is in the backup, and is offered again after a restore', async ({
  app,
  page,
}) => {
  await startQuoteFrom(app);
  await app.fill({ Company: 'Half typed', Quantity: '1,2,' });
  await page.clock.runFor(1000);
  await openSettings(app);
  const { text } = await downloadBy(app, 'Back up');
  await restore(app, text);

  await app.openTab('Quotes');
  await app.tap('Resume');
  await expect(app.field('Company')).toHaveValue('Half typed');
  await expect(app.field('Quantity')).toHaveValue('1,2,');
});

test('a bad file is refused with its cause, and changes nothing', async ({
  app,
}) => {
  await app.tap('Settings');
  const before = await downloadBy(app, 'Back up');
  for (const [content, cause] of [
    [FIRST_RELEASE.slice(0, 9000), 'cut short'],
    ['Name,Company\nAnn,Acme\n', 'not a backup from this app'],
    [FIRST_RELEASE.replace('"version": 1', '"version": 99'), 'newer version'],
    [Buffer.from(`\uFEFF${FIRST_RELEASE}`, 'utf16le'), 'other than UTF-8'],
    [
      FIRST_RELEASE.replace(/"quantity":\d+/, '"quantity":0'),
      'line 1: quantity must be at least 1',
    ],
  ]) {
    await chooseBackup(app, content);
    await expect(app.alert(cause)).toBeVisible();
  }
  await app.expectAccessible();
  const after = await downloadBy(app, 'Back up');
  expect(listsOf(after.text)).toEqual(listsOf(before.text));
});

test('quotes and forecasts are exported as CSV', async ({ app }) => {
  await createQuote(app, { Company: '=1+1', 'Client name': 'Zoë Müller' });
  await openSettings(app);
  const quotes = await downloadBy(app, 'Export quotes');
  expect(quotes.name).toBe('quotes-2027-03-01.csv');
  expect(quotes.text).toMatch(/^\uFEFFQuote number,/);
  expect(quotes.text).toContain(
    "Q-2027-0003,Draft,'=1+1,Zoë Müller,,,2027-03-01,2027-03-31,USD,2000,0,0,2000,",
  );

  await app.tap('Export forecasts');
  await expect(app.alert('There are no forecasts to export')).toBeVisible();
  await restore(app, FIRST_RELEASE);
  const forecasts = await downloadBy(app, 'Export forecasts');
  expect(forecasts.text.trim().split('\r\n')).toHaveLength(1 + 6);
});
