import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../time/durations.js';
import { countDaysLeft, formatTimeLeft, getNoticeThreshold } from './countdown.js';
import { isReadOnly } from './status.js';

const createdAt = Date.parse('2027-03-01T07:30:00Z');
const trialEndsAt = createdAt + 15 * DAY_MS;
const business = {
  timezone: 'Asia/Ho_Chi_Minh',
  createdAt,
  trialEndsAt,
  subscriptionStatus: 'trial',
  subscriptionEndsAt: null,
};

test.each([
  ['at creation', createdAt, '15 days left'],
  ['when the estimate of server time is before creation', createdAt - 500, '15 days left'],
  ['until a whole day has passed', createdAt + DAY_MS - 1, '15 days left'],
  ['after a whole day', createdAt + DAY_MS, '14 days left'],
  ['24 hours before the end', trialEndsAt - DAY_MS, 'Ends tomorrow at 14:30'],
  ['an hour before the end', trialEndsAt - HOUR_MS, 'Ends today at 14:30'],
  ['at the end', trialEndsAt, 'Ended'],
])('formatTimeLeft %s', (_description, now, expectedText) => {
  expect(formatTimeLeft(business, now)).toBe(expectedText);
});

test.each([
  [8, null],
  [7, 7],
  [4, 7],
  [3, 3],
  [1, 1],
  [0, 0],
])('the notice threshold at %d days left is %s', (daysLeft, expectedThreshold) => {
  expect(getNoticeThreshold(business, trialEndsAt - daysLeft * DAY_MS)).toBe(expectedThreshold);
});

test('a subscription without an end reaches no threshold', () => {
  expect(getNoticeThreshold({ ...business, subscriptionStatus: 'active' }, trialEndsAt)).toBeNull();
});

test('days left are 0 exactly when the business is read-only', () => {
  const nowArbitrary = fc.integer({ min: createdAt, max: trialEndsAt + 15 * DAY_MS });
  const property = fc.property(nowArbitrary, (now) => {
    expect(countDaysLeft(business, now) === 0).toBe(isReadOnly(business, now));
  });

  fc.assert(property, { seed: 3 });
});
