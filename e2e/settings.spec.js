import { appOn, expect, test } from './support/app';
import {
  FOUNDATIONS,
  saveQuote,
  startEmptyQuote,
  startQuoteFrom,
} from './support/quotes';

async function openSettings(app) {
  await app.openTab('Momentum');
  await app.tap('Settings');
}

async function expectEmptyLists(app) {
  await app.openTab('Programs');
  await expect(app.heading('No programs yet')).toBeVisible();
  await expect(app.button('Add program')).toBeVisible();
  await app.expectAccessible();
  await app.openTab('Quotes');
  await expect(
    app.heading('No quotes. Create one or start from a program.'),
  ).toBeVisible();
  await app.expectAccessible();
}

test('acceptance 1: samples come on a fresh install, and once removed never return', async ({
  app,
}) => {
  await expect(app.button('Programs: 8')).toBeVisible();
  await app.openTab('Programs');
  await expect(app.row(FOUNDATIONS)).toContainText('Sample');
  await app.openTab('Quotes');
  await expect(app.row('Sample')).toHaveCount(2);

  await openSettings(app);
  await expect(app.text(/stored unencrypted/)).toBeVisible();
  await app.expectAccessible();
  await app.tap('Remove sample records');
  await app.answer('Remove');
  await expectEmptyLists(app);
  await app.launch();
  await expectEmptyLists(app);
});

test('removing samples keeps the program on the user’s own quote, and says so', async ({
  app,
}) => {
  await startQuoteFrom(app);
  await app.fill({ Company: 'Acme' });
  await saveQuote(app);
  await openSettings(app);
  await app.tap('Remove sample records');
  await app.answer('Remove');
  await expect(app.alert('Kept 1 program')).toBeVisible();
});

test('deleting all data needs the typed word, drops open forms, and does not seed again', async ({
  app,
  page,
}) => {
  await startEmptyQuote(app);
  await app.fill({ Company: 'Acme' });
  await page.waitForTimeout(1000);
  await openSettings(app);
  await app.tap('Delete all my data');
  await app.fill({ 'Type DELETE to confirm': 'delet' });
  await expect(app.button('Delete')).toBeDisabled();
  await app.expectAccessible();
  await app.fill({ 'Type DELETE to confirm': 'Delete ' });
  await app.answer('Delete');
  await expect(app.alert('All your data was deleted')).toBeVisible();
  await expectEmptyLists(app);
  await expect(app.sheet).toBeHidden();
  await app.launch();
  await expect(app.button('Resume')).toBeHidden();
  await expectEmptyLists(app);
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  context,
  page,
}) => {
  const second = appOn(await context.newPage());
  await second.page.goto('/');
  await expect(second.heading('Already open in another tab')).toBeVisible();
  await second.expectAccessible();
  await page.close();
  await second.tap('Try again');
  await expect(second.button('Programs: 8')).toBeVisible();
});
