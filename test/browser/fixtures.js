import { expect, test as baseTest } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { findDemoSalon } from '../../dev/demo/demoSalon.js';
import { APP_URL } from '../../dev/environment.js';
import { openSignedIn, reopenSignedIn } from './appDriver.js';
import { createBrowserSalon } from './browserSalon.js';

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

/** Gives each test a browser context of its own, for options such as `hasTouch`, a fake clock or a second page. */
export const isolatedTest = baseTest.extend({
  /** Override with `test.use({ businessFields })`. */
  businessFields: [{}, { option: true }],

  async salon({ businessFields }, provide) {
    await provide(await createBrowserSalon(businessFields));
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
});

/**
 * Gives a worker's tests one loaded app, which `openApp` resets. Loading the app costs more than most tests do. Of the
 * context's options, only `viewport` applies.
 */
export const test = isolatedTest.extend({
  workerPage: [
    async ({ browser }, provide) => {
      const page = await browser.newPage();
      await page.goto(APP_URL);
      await provide(page);
      await stopListeners(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  async page({ workerPage, viewport }, provide) {
    await workerPage.setViewportSize(viewport);
    await expectNoUncaughtErrors(workerPage, () => provide(workerPage));
    await workerPage.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async openApp({ page, salon }, provide) {
    await provide((path, { as = 'owner' } = {}) => reopenSignedIn(page, salon, { path, as }));
  },
});

export { expect };
