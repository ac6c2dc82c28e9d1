import { DAY_MS } from '../time/durations.js';
import { planActivation, planExpiry, planExtension, planTermination } from './changes.js';

const now = Date.parse('2027-03-01T00:00:00Z');
const runningTrial = { subscriptionStatus: 'trial', trialEndsAt: now + 5 * DAY_MS, subscriptionEndsAt: null };
const endedTrial = { ...runningTrial, trialEndsAt: now - 5 * DAY_MS };
const runningSubscription = { ...endedTrial, subscriptionStatus: 'active', subscriptionEndsAt: now + 10 * DAY_MS };

test('an activation during the trial keeps the remaining trial days', () => {
  const { fields } = planActivation({ business: runningTrial, dayCount: 30, now });

  expect(fields.subscriptionEndsAt).toBe(now + 35 * DAY_MS);
});

test('an activation after expiry counts from now', () => {
  const { fields } = planActivation({ business: endedTrial, dayCount: 30, now });

  expect(fields.subscriptionEndsAt).toBe(now + 30 * DAY_MS);
});

test('an active subscription cannot be activated again', () => {
  expect(() => planActivation({ business: runningSubscription, dayCount: 30, now })).toThrow('already_active');
});

test('a trial cannot be extended', () => {
  expect(() => planExtension({ business: runningTrial, dayCount: 30, now })).toThrow('subscription_not_active');
});

test('a termination takes effect immediately', () => {
  const { fields } = planTermination({ business: runningSubscription, now });

  expect(fields).toEqual({ subscriptionStatus: 'expired', subscriptionEndsAt: now });
});

test('a subscription that has passed its end is recorded as lapsed', () => {
  const { event } = planExpiry({ business: runningSubscription, now: now + 11 * DAY_MS });

  expect(event).toMatchObject({ type: 'lapsed', at: now + 10 * DAY_MS });
});
