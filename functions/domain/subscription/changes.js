// Each plan returns the business `fields` to store and the `event` for the subscription's history, or null.
import { Refusal } from '../refusal.js';
import { DAY_MS } from '../time/durations.js';
import { getCurrentPeriod } from './countdown.js';
import { getSubscriptionStatus } from './status.js';

function assertActive(business, now) {
  const status = getSubscriptionStatus(business, now);
  if (status !== 'active') throw new Refusal('subscription_not_active', { status });
}

/** The paid days start after any trial days that are left. A business that has subscribed no longer holds a trial. */
export function planActivation({ business, dayCount, now }) {
  const status = getSubscriptionStatus(business, now);
  if (status === 'active') throw new Refusal('subscription_already_active');
  const endsAt = (status === 'trial' ? business.trialEndsAt : now) + dayCount * DAY_MS;
  return {
    fields: { subscriptionStatus: 'active', subscriptionEndsAt: endsAt, trialHolder: null },
    event: { type: 'activated', at: now, endsAt },
  };
}

export function planExtension({ business, dayCount, now }) {
  assertActive(business, now);
  const endsAt = (business.subscriptionEndsAt ?? now) + dayCount * DAY_MS;
  return { fields: { subscriptionEndsAt: endsAt }, event: { type: 'extended', at: now, endsAt } };
}

export function planTermination({ business, now }) {
  assertActive(business, now);
  return {
    fields: { subscriptionStatus: 'expired', subscriptionEndsAt: now },
    event: { type: 'ended', at: now, endsAt: null },
  };
}

/** Records an expiry that has already taken effect. Returns null if there is none to record. */
export function planExpiry({ business, now }) {
  if (getSubscriptionStatus(business, now) === business.subscriptionStatus) return null;
  const { kind, endsAt } = getCurrentPeriod(business);
  return {
    fields: { subscriptionStatus: 'expired' },
    event: { type: kind === 'trial' ? 'trial_ended' : 'lapsed', at: endsAt, endsAt: null },
  };
}
