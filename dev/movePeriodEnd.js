import { getCurrentPeriod } from '../functions/domain/subscription/countdown.js';

/** Moves the end of the trial, or of the subscription if there is one, leaving an expiry for the daily job to record. */
export async function movePeriodEnd(businessRef, endsAt) {
  const { kind } = getCurrentPeriod((await businessRef.get()).data());
  await businessRef.update(
    kind === 'trial'
      ? { subscriptionStatus: 'trial', trialEndsAt: endsAt }
      : { subscriptionStatus: 'active', subscriptionEndsAt: endsAt },
  );
}
