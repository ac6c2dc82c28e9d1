import { error as logError } from 'firebase-functions/logger';
import { eraseDeletedBusiness } from './eraseDeletedBusiness.js';
import { expireCards } from './expireCards.js';
import { recordExpiry } from './recordExpiry.js';
import { sendExpiryNotices } from './sendExpiryNotices.js';
import { sendLicenceWarnings } from './sendLicenceWarnings.js';

// Each step is `(dependencies, business)` and must be idempotent, because a schedule or task can run twice.
const LIVE_BUSINESS_STEPS = [recordExpiry, sendExpiryNotices, expireCards, sendLicenceWarnings];
const DELETED_BUSINESS_STEPS = [eraseDeletedBusiness];

/** A failed step is logged and does not stop the others; the next day's run repeats it. */
export async function runDailySteps(dependencies, business) {
  for (const runStep of business.deletedAt ? DELETED_BUSINESS_STEPS : LIVE_BUSINESS_STEPS) {
    try {
      await runStep(dependencies, business);
    } catch (error) {
      logError(`Daily step failed: step=${runStep.name} businessId=${business.id}`, error);
    }
  }
}
