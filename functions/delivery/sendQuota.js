import { negate } from '../domain/money/arithmetic.js';
import { Refusal } from '../domain/refusal.js';
import { getDailySendLimit } from '../domain/subscription/sendLimit.js';
import { DAY_MS } from '../domain/time/durations.js';

const QUOTA_RETENTION_MS = 7 * DAY_MS;

export async function getSendQuota({ store, business, today, now }) {
  const usage = await store.get('sendQuotas', today);
  const limit = getDailySendLimit(business, now);
  const usedCount = usage?.count ?? 0;
  return { limit, usedCount, remainingCount: Math.max(0, limit - usedCount) };
}

/** Counts `count` messages against today's limit. Reserves all of them, or refuses and reserves none. */
export async function reserveMessages(context, count) {
  const { store, today, now } = context;
  const { limit, usedCount, remainingCount } = await getSendQuota(context);
  if (count > remainingCount) throw new Refusal('send_limit_reached', { limit, remainingCount });
  store.set('sendQuotas', today, { count: usedCount + count, expireAt: new Date(now + QUOTA_RETENTION_MS) });
}

/** Returns `count` messages that were reserved on `today` but not sent. */
export function releaseMessages({ store, today }, count) {
  store.increment('sendQuotas', today, { count: negate(count) });
}
