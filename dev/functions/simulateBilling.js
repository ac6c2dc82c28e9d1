// The server half of the billing stand-in. It does what a store's notification or the passing of time would do.
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { planActivation, planExpiry } from '../../functions/domain/subscription/changes.js';
import { changeSubscription } from '../../functions/jobs/changeSubscription.js';
import { getBusinessRef } from '../../functions/pipeline/BusinessStore.js';
import { getStaffClaims } from '../../functions/pipeline/loadMembership.js';
import { movePeriodEnd } from '../movePeriodEnd.js';

const BILLING_PERIOD_DAYS = 30;

/** `data.event` is `payment` or `expiry`. */
export const simulateBilling = onCall(async ({ auth, data }) => {
  const { businessId } = getStaffClaims(auth);
  const dependencies = { db: getFirestore(), getNow: Date.now };

  if (data.event === 'payment') {
    await changeSubscription(dependencies, { businessId, planChange: planActivation, dayCount: BILLING_PERIOD_DAYS });
  } else {
    await movePeriodEnd(getBusinessRef(dependencies.db, businessId), Date.now());
    await changeSubscription(dependencies, { businessId, planChange: planExpiry });
  }
  return {};
});
