import { MAX_TRIALS_PER_USER, planNewBusiness } from '../domain/business/newBusiness.js';
import { createBusinessSchema } from '../domain/business/schemas.js';
import { parseInput, Refusal } from '../domain/refusal.js';
import { runWriteTransaction } from '../pipeline/runWriteTransaction.js';
import { switchBusiness } from './switchBusiness.js';
import { assertUserExists, getAccountRef, getVerifiedUser, hashEmail } from './users.js';

async function assertTrialAvailable(db, transaction, trialHolder) {
  const trialsQuery = db.collection('businesses').where('trialHolder', '==', trialHolder).limit(MAX_TRIALS_PER_USER);
  const { size: trialCount } = await transaction.get(trialsQuery.select());
  if (trialCount >= MAX_TRIALS_PER_USER) throw new Refusal('trial_limit_reached', { limit: MAX_TRIALS_PER_USER });
}

/** A resend with the same optional `key` opens the business that the first call created. */
export async function createBusiness(dependencies, { auth, data }) {
  const { db, getNow } = dependencies;
  const user = getVerifiedUser(auth);
  const { key = null, ...input } = parseInput(createBusinessSchema, data);
  await assertUserExists(dependencies.auth, user.uid);

  const accountRef = getAccountRef(db, user.uid);
  // Trials are counted by address, so deleting the account and signing up again does not reset the count.
  const trialHolder = hashEmail(user.email);

  const businessId = await runWriteTransaction(db, async (transaction) => {
    const lastCreation = (await transaction.get(accountRef)).get('lastCreation');
    if (key && key === lastCreation?.key) return lastCreation.businessId;
    await assertTrialAvailable(db, transaction, trialHolder);

    const { business, owner, subscriptionEvent } = planNewBusiness({ input, user, now: getNow() });
    const businessRef = db.collection('businesses').doc();
    transaction.create(businessRef, { ...business, trialHolder });
    transaction.create(businessRef.collection('staff').doc(), { ...owner, businessId: businessRef.id });
    transaction.create(businessRef.collection('subscriptionEvents').doc(), subscriptionEvent);
    transaction.set(accountRef, { lastCreation: { key, businessId: businessRef.id } }, { merge: true });
    return businessRef.id;
  });
  return switchBusiness(dependencies, { auth, data: { businessId } });
}
