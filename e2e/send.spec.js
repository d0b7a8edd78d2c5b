import { expect, test } from './support/app';
import { copiedText, sharePdf } from './support/documents';
import {
  changeStatus,
  createQuote,
  FOUNDATIONS,
  saveQuote,
} from './support/quotes';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const PDF_CODE = /\/assets\/(pdf|Lato|Archivo)[^/]*\.js$/;

test('six taps and no typing take a program to a returning client', async ({
  app,
  page,
}) => {
  await app.openTab('Programs');
  await page.evaluate(() => {
    window.touches = [];
    for (const type of ['pointerdown', 'keydown']) {
      document.addEventListener(type, () => window.touches.push(type), true);
    }
  });

  await app.row(FOUNDATIONS).click();
  await app.tap('Start quote');
  await app.tap(/^Birch & Vale/);
  await saveQuote(app);
  await app.tap('Send');
  await expect(app.group('Preview')).toContainText(/Total \(USD\)\$2,000\.00/);
  await expect(app.button('Mark as sent')).toHaveCount(0);
  const pdf = await sharePdf(app);

  expect(await page.evaluate(() => window.touches)).toEqual(
    Array(6).fill('pointerdown'),
  );
  expect(pdf.name).toBe('Q-2027-0003-Birch-Vale.pdf');
  expect(pdf.pages).toMatchObject([{ width: 612, height: 792 }]);
  expect(pdf.text).toContain('Birch & Vale\nDana Whitfield\ndana@example.com');
  expect(pdf.text).toContain(`${FOUNDATIONS} 1 $2,000.00 $2,000.00`);
  expect(pdf.text).toContain('Valid until\n31 Mar 2027');
  expect(pdf.text).toContain('Total (USD) $2,000.00');

  await app.expectAccessible();
  await app.answer('Mark as sent');
  await expect(app.text('Sent')).toBeVisible();
});

test('sharing never marks a quote as sent, and only a draft is asked', async ({
  app,
}) => {
  await createQuote(app);
  await app.tap('Send');
  await sharePdf(app);
  await expect(app.button('Mark as sent')).toBeVisible();
  await app.answer('Close');
  await expect(app.text('Draft')).toBeVisible();

  await changeStatus(app, 'Sent');
  await app.tap('Send');
  await sharePdf(app);
  await expect(app.button('Mark as sent')).toHaveCount(0);
});

test('the e-mail goes to the client, and says what Copy text does', async ({
  app,
  page,
}) => {
  await createQuote(app, {
    'E-mail': 'ann@example.com',
    Quantity: '2',
    'Discount %': '10',
  });
  await page.evaluate(() => {
    window.open = url => {
      window.opened = url;
      return {};
    };
  });
  await app.tap('Send');
  await app.tap('Send by e-mail');
  await expect(app.button('Mark as sent')).toBeVisible();

  const mail = new URL(await page.evaluate(() => window.opened));
  const text = await copiedText(app);
  expect(mail.protocol + mail.pathname).toBe('mailto:ann@example.com');
  expect(mail.searchParams.get('subject')).toMatch(/^Quote Q-2027-0003 from /);
  expect(mail.searchParams.get('body').replaceAll('\r', '')).toBe(text);
  expect(text).toContain('Discount (10%): −$400.00\nTotal (USD): $3,600.00');
});

test('notes leave only while Include notes is ticked', async ({ app }) => {
  const notes = 'Would go to 15%';
  await createQuote(app, { Notes: notes });
  await app.tap('Send');
  await expect(app.group('Preview')).not.toContainText(notes);
  expect((await sharePdf(app)).text).not.toContain(notes);
  expect(await copiedText(app)).not.toContain(notes);

  await app.checkbox('Include notes').click();
  await expect(app.group('Preview')).toContainText(notes);
  expect((await sharePdf(app)).text).toContain(notes);

  await app.answer('Close');
  await app.tap('Send');
  await expect(app.checkbox('Include notes')).not.toBeChecked();
});

test('Prepared by is checked, printed and remembered', async ({ app }) => {
  await createQuote(app);
  await app.tap('Send');
  await expect(app.checkbox('Include notes')).toHaveCount(0);
  await app.fill({ 'Prepared by': 'x'.repeat(201) });
  await expect(app.alert('at most 200 characters')).toBeVisible();
  await expect(app.button('Share PDF')).toBeDisabled();
  await app.fill({ 'Prepared by': ' Zoë Łukasz ' });
  expect((await sharePdf(app)).text).toContain('Prepared by\nZoë Łukasz');

  await app.launch();
  await createQuote(app);
  await app.tap('Send');
  await expect(app.field('Prepared by')).toHaveValue('Zoë Łukasz');
  await expect(app.group('Preview')).toContainText('Zoë Łukasz');
});

test('characters that a PDF cannot show are named, and the text keeps them', async ({
  app,
}) => {
  await createQuote(app, { Company: '株式会社 Acme' });
  await app.tap('Send');
  await expect(app.text(/A PDF cannot show “株式会社”/)).toBeVisible();
  await expect(
    app.button('Share PDF').and(app.page.locator(':enabled')),
  ).toHaveCount(0);
  expect(await copiedText(app)).toContain('株式会社 Acme');
});

test.describe('on a small phone in Germany', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

  test('every action is in view, and the PDF is A4', async ({ app }) => {
    await createQuote(app, { Company: 'Ωμέγα Київ', Notes: 'On site' });
    await app.tap('Send');
    const pdf = await sharePdf(app);
    for (const name of [
      'Close',
      'Mark as sent',
      'Share PDF',
      'Send by e-mail',
      'Copy text',
    ]) {
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    }
    expect(pdf.pages).toMatchObject([{ width: 595.28, height: 841.89 }]);
    expect(pdf.text).toContain('Ωμέγα Київ');
    expect(pdf.text).toContain('Total (USD) $2.000,00');
  });
});

test('PDF code is no part of start-up, and is cached in time to work offline', async ({
  app,
  page,
  context,
}) => {
  const cached = [];
  page.on('requestfinished', request => {
    if (PDF_CODE.test(request.url())) {
      cached.push(request.resourceType());
    }
  });
  await app.launch();
  // The writer and three fonts, all by prefetch: none was requested as a script.
  await expect
    .poll(() => cached, { timeout: 30_000 })
    .toEqual(Array(4).fill('other'));

  await context.setOffline(true);
  await createQuote(app, { Company: 'Київ' });
  await app.tap('Send');
  expect((await sharePdf(app)).text).toContain('Київ');
});

test('if the PDF writer cannot load, the text is offered', async ({
  app,
  context,
}) => {
  await context.route(PDF_CODE, route => route.abort());
  await createQuote(app);
  await app.tap('Send');
  await app.tap('Share PDF');
  await expect(
    app.button('Copy text', app.alert('Could not make the PDF')),
  ).toBeVisible();
});
