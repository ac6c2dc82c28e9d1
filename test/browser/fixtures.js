import { expect, test as baseTest } from '@playwright/test';
import { findDemoSalon } from '../../dev/demo/demoSalon.js';
import { findMiddayTimezone } from '../../dev/middayTimezone.js';
import { getDay } from '../../functions/domain/time/zonedTime.js';
import { createAuthUsers, createTestSalon } from '../support/testSalon.js';
import { openSignedIn } from './appDriver.js';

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
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
