import { planExpiry } from '../domain/subscription/changes.js';
import { changeSubscription } from './changeSubscription.js';

export async function recordExpiry(dependencies, business) {
  // Most businesses have nothing to record, and need no transaction.
  if (!planExpiry({ business, now: dependencies.getNow() })) return;
  await changeSubscription(dependencies, { businessId: business.id, planChange: planExpiry });
}
