import { expect, test } from './support/app';
import { saveQuote, startQuoteFrom } from './support/quotes';

for (const [tab, add, field, tile] of [
  ['Programs', 'New program', 'Title', /^Programs:/],
  ['Quotes', 'New quote', 'Company', /^Approved quotes:/],
  ['Forecast', 'New forecast', 'Goal title', /^Saved forecasts:/],
]) {
  test(`a tile asks before it closes a form in ${tab}`, async ({ app }) => {
    await app.openTab(tab);
    await app.tap(add);
    await app.fill({ [field]: 'Half done' });
    for (const [answer, fieldsLeft] of [
      ['Keep editing', 1],
      ['Discard', 0],
    ]) {
      await app.openTab('Momentum');
      await app.tap(tile);
      await app.answer(answer);
      await expect(app.field(field)).toHaveCount(fieldsLeft);
    }
  });
}

test('a form asks before it replaces what another tab saved', async ({
  app,
}) => {
  await startQuoteFrom(app);
  await app.fill({ Company: 'Acme' });
  await saveQuote(app);
  await app.tap('Edit');
  await expect(app.field('Company')).toHaveValue('Acme');

  await app.openTab('Quotes');
  await app.row('Acme').click();
  await app.tap('Edit');
  await app.fill({ 'Unit price': '2600' });
  await saveQuote(app);

  await app.openTab('Programs');
  await app.tap('Save');
  await expect(app.heading('Replace newer changes?')).toBeVisible();
  await app.answer('Cancel');
  await app.tap('Back');
  await expect(app.text('$2,600.00').first()).toBeVisible();
});

test('what was typed outlives its quote being deleted, and a sample saved unchanged is still a sample', async ({
  app,
}) => {
  await app.openTab('Quotes');
  await app.row('Harbourline').click();
  await app.tap('Edit');
  await saveQuote(app);
  await app.tap('Edit');
  await app.fill({ Company: 'A real client' });

  await app.openTab('Momentum');
  await app.tap('Settings');
  await app.tap('Remove sample records');
  await app.answer('Remove');
  await app.openTab('Quotes');
  await expect(
    app.text('This quote was deleted. Saving makes a new one.'),
  ).toBeVisible();
  await saveQuote(app);
  await app.tap('Back');
  await expect(app.row('Q-2027')).toHaveText([/^A real client/]);
});

test('a form whose quote was deleted still keeps what is typed next', async ({
  app,
  page,
}) => {
  await app.openTab('Quotes');
  await app.row('Harbourline').click();
  await app.tap('Edit');
  await app.openTab('Momentum');
  await app.tap('Settings');
  await app.tap('Remove sample records');
  await app.answer('Remove');
  await app.openTab('Quotes');
  await app.fill({ Company: 'A real client' });
  await page.waitForTimeout(1500);
  await app.launch();
  await expect(
    app.text('You have an unfinished quote for A real client.'),
  ).toBeVisible();
});
