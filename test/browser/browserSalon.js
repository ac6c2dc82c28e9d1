import { findMiddayTimezone } from '../../dev/middayTimezone.js';
import { getDay } from '../../functions/domain/time/zonedTime.js';
import { createAuthUsers, createTestSalon } from '../support/testSalon.js';

/** A new test salon on the real clock, with its `today` and `timezone`. It is midday there, so no test crosses midnight. */
export async function createBrowserSalon(businessFields = {}) {
  const now = Date.now();
  const { timezone = findMiddayTimezone(now) } = businessFields;
  const salon = await createTestSalon({ now, ...businessFields, timezone });
  await createAuthUsers(salon);
  return { ...salon, timezone, today: getDay(now, timezone) };
}
