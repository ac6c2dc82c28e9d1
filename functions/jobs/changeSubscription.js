import { Refusal } from '../domain/refusal.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';

/**
 * Commits a plan from domain/subscription/changes.js, and resolves to the updated business.
 * The only writer of a subscription: no callable in a release may call it.
 */
export function changeSubscription({ db, getNow }, { businessId, planChange, dayCount }) {
  return runBusinessTransaction(db, businessId, async (store) => {
    const business = await store.getBusiness();
    if (!business) throw new Refusal('not_found', { collection: 'businesses', id: businessId });

    const change = planChange({ business, dayCount, now: getNow() });
    if (!change) return business;
    store.updateBusiness(change.fields);
    store.create('subscriptionEvents', change.event);
    return { ...business, ...change.fields };
  });
}
