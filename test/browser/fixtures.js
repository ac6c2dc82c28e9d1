import { expect, test as baseTest } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { findDemoSalon } from '../../dev/demo/demoSalon.js';
import { APP_URL } from '../../dev/environment.js';
import { findMiddayTimezone } from '../../dev/middayTimezone.js';
import { getDay } from '../../functions/domain/time/zonedTime.js';
import { createAuthUsers, createTestSalon } from '../support/testSalon.js';
import { openSignedIn } from './appDriver.js';
import { PHONE_VIEWPORT } from './viewports.js';

const STOP_LISTENERS_TIMEOUT_MS = 1000;

async function expectNoUncaughtErrors(page, operation) {
  const uncaughtErrors = [];
  const recordError = (error) => uncaughtErrors.push(error);
  page.on('pageerror', recordError);
  await operation();
  page.off('pageerror', recordError);
  expect(uncaughtErrors).toEqual([]);
}

/**
 * The emulator keeps a closed page's listeners, and reruns their queries on later commits. A page that is offline or
 * has lost access cannot stop them, which is not a failure.
 */
async function stopListeners(page) {
  const stopPromise = page.evaluate(() => globalThis.stopAllListeners()).catch(() => {});
  await Promise.race([stopPromise, setTimeout(STOP_LISTENERS_TIMEOUT_MS)]);
}

export const test = baseTest.extend({
  /** Override with `test.use({ businessFields })`. */
  businessFields: [{}, { option: true }],

  /** A new test salon, with its `today` and `timezone`. It is midday there, so no test runs across midnight. */
  async salon({ businessFields }, provide) {
    const now = Date.now();
    const { timezone = findMiddayTimezone(now) } = businessFields;
    const salon = await createTestSalon({ now, ...businessFields, timezone });
    await createAuthUsers(salon);
    await provide({ ...salon, timezone, today: getDay(now, timezone) });
  },

  async openApp({ page, salon }, provide) {
    await provide((path, { as } = {}) => openSignedIn(page, salon, { path, as }));
  },

  /** Shared by all tests, which must not change it. */
  async demoSalon({ baseURL: _baseUrl }, provide) {
    await provide(await findDemoSalon());
  },

  async page({ page }, provide) {
    await expectNoUncaughtErrors(page, () => provide(page));
    await stopListeners(page);
  },

  workerPage: [
    async ({ browser }, provide) => {
      const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
      await page.goto(APP_URL);
      await provide(page);
      await stopListeners(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  /** One loaded app for all of a worker's tests that only look at a screen. Open a path with `reopenSignedIn`. */
  async sharedPage({ workerPage }, provide) {
    await expectNoUncaughtErrors(workerPage, () => provide(workerPage));
  },
});

export { expect };
