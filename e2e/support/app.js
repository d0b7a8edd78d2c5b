import { test as base, expect } from '@playwright/test';
import { appOn } from './controls.mjs';

export { appOn, expect };

/** Monday 1 March 2027, mid-morning in Berlin. */
const MONDAY_MORNING = '2027-03-01T09:00:00Z';

export const test = base.extend({
  /** The clock at launch. Set it with `test.use({ now })`. */
  now: [MONDAY_MORNING, { option: true }],

  /** The launched app. Any outside request or uncaught error fails the test. */
  app: [
    async ({ page, context, baseURL, now }, use) => {
      const faults = [];
      context.on('request', request => {
        if (
          /^(http|ws)/.test(request.url()) &&
          !request.url().startsWith(`${baseURL}/`)
        ) {
          faults.push(`Requested ${request.url()}`);
        }
      });
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          faults.push(message.text());
        }
      });
      context.on('weberror', error => faults.push(error.error().stack));

      const app = appOn(page);
      await app.launch(now);
      await use(app);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
