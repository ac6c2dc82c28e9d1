import { getSubscriptionStatus } from './status.js';

export const TRIAL_DAILY_SEND_LIMIT = 200;
export const SUBSCRIBED_DAILY_SEND_LIMIT = 25_000;

/** The number of e-mails and SMS, of every kind together, that a business may send per business day. */
export function getDailySendLimit(business, now) {
  return getSubscriptionStatus(business, now) === 'active' ? SUBSCRIBED_DAILY_SEND_LIMIT : TRIAL_DAILY_SEND_LIMIT;
}
