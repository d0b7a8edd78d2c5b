import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** A coach's view of the app: controls are found by role and name. */
export function appOn(page) {
  const control = role => (name, scope) =>
    (scope ?? page)
      .getByRole(role, { name, exact: typeof name === 'string' })
      .filter({ visible: true });
  const sheet = page.getByRole('dialog');

  const app = {
    page,
    sheet,
    button: control('button'),
    radio: control('radio'),
    checkbox: control('checkbox'),
    heading: control('heading'),
    group: control('group'),
    field: (name, scope) =>
      (scope ?? page)
        .getByLabel(name, { exact: true })
        .filter({ visible: true }),
    text: (words, scope) =>
      (scope ?? page)
        .getByText(words, { exact: typeof words === 'string' })
        .filter({ visible: true }),
    /** A toast or an inline error. */
    alert: words => page.getByRole('alert').filter({ hasText: words }).first(),
    /** A list's row, by any part of its text. */
    row: words =>
      page
        .getByRole('main')
        .getByRole('button')
        .filter({ hasText: words, visible: true }),

    tap: (name, scope) => app.button(name, scope).click(),
    openTab: name => page.getByRole('tab', { name }).click(),

    /** Taps a button in the open sheet, and waits for that sheet to close. */
    async answer(name) {
      const closing = await sheet.last().elementHandle();
      await app.tap(name, sheet.last());
      await closing.waitForElementState('hidden');
    },

    /** Fills fields by label, leaving each as a user would. */
    async fill(values, scope) {
      for (const [label, value] of Object.entries(values)) {
        await app.field(label, scope).fill(value);
        await app.field(label, scope).blur();
      }
    },

    /** Opens the app, or restarts it, optionally with the clock moved. */
    async launch(instant) {
      if (instant) {
        await page.clock.setSystemTime(instant);
      }
      await page.goto('/');
      await expect(app.button(/^Programs: \d/)).toBeVisible();
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.map(
          ({ id, nodes }) =>
            `${id}: ${nodes.map(({ html }) => html.slice(0, 200))}`,
        ),
      ).toEqual([]);
    },
  };
  return app;
}
