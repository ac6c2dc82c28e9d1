/** The status at `now`. The stored `subscriptionStatus` lags until the daily job records an expiry. */
export function getSubscriptionStatus(business, now) {
  const { subscriptionStatus, subscriptionEndsAt, trialEndsAt } = business;
  if (subscriptionStatus === 'active') return now < (subscriptionEndsAt ?? Infinity) ? 'active' : 'expired';
  return subscriptionStatus === 'trial' && now < trialEndsAt ? 'trial' : 'expired';
}

export function isReadOnly(business, now) {
  return getSubscriptionStatus(business, now) === 'expired';
}
