import { expect, test } from './support/app';
import { copiedText, sharePdf } from './support/documents';
import {
  checkIn,
  createGoal,
  LATE,
  openHistory,
  reopenGoal,
} from './support/forecasts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('one goal leaves as a PDF or as text, with the day of its figures and its burn-down', async ({
  app,
}) => {
  await createGoal(app, LATE);
  await reopenGoal(app, '2027-03-08T09:00:00Z');
  await checkIn(app, '58', '5');
  await reopenGoal(app, '2027-03-10T09:00:00Z');
  await app.tap('Share report');
  const pdf = await sharePdf(app);
  const text = await copiedText(app);

  expect(pdf.name).toBe('Forecast-2027-03-10-Launch-the-academy.pdf');
  expect(pdf.pages).toHaveLength(1);
  for (const words of [
    /Forecast report, 10 Mar 2027/,
    /Worked out on 8 Mar 2027/,
    /Lands 18 Apr 2027, 13 days late/,
    /50\.0%/,
    /\+13 days/,
    /Slipped 6 days/,
    /2 a week since 1 Mar 2027/,
    /Remaining work units/,
    /Projection/,
  ]) {
    await expect(app.group('Preview')).toContainText(words);
    expect(pdf.text).toMatch(words);
    expect(text).toMatch(words);
  }
  await app.expectAccessible();
});

test('a report holds only the goals that were ticked, late ones first', async ({
  app,
  page,
}) => {
  await createGoal(app, { 'Goal title': 'Acme hiring', ...LATE });
  await createGoal(app, { 'Goal title': 'Acme academy' });
  await createGoal(app, { 'Goal title': 'Birch merger' });
  await openHistory(app);
  await app.tap('Share report');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveText([
    /Acme hiring/,
    /Birch merger/,
    /Acme academy/,
  ]);
  await expect(app.button('Preview report')).toBeDisabled();

  await app.checkbox('Acme academy').click();
  await app.field('Search goals').fill('hiring');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await app.checkbox('Acme hiring').click();
  await expect(app.text('2 goals ticked')).toBeVisible();
  await app.expectAccessible();

  await app.tap('Preview report');
  await expect(app.group('Preview')).toContainText(
    /Acme hiring.*Acme academy/s,
  );
  const { text } = await sharePdf(app);
  expect(text).toMatch(
    /1 late, 1 on time.*Acme hiring.*Focus 25 hours a week.*Acme academy/s,
  );
  expect(text).not.toContain('Birch');
});
