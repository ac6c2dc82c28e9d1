import { Refusal } from '../domain/refusal.js';
import { getDay } from '../domain/time/zonedTime.js';

/** The counterpart of a command's context for work that no staff member started. */
export async function loadServerContext(dependencies, store) {
  const business = await store.getBusiness();
  if (!business) throw new Refusal('not_found', { collection: 'businesses' });
  const now = dependencies.getNow();
  return { dependencies, store, business, caller: { id: null }, input: {}, now, today: getDay(now, business.timezone) };
}
