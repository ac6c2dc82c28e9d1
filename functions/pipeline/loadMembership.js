import { Refusal } from '../domain/refusal.js';

/** Returns `{ uid, businessId, staffId }` from a callable's `request.auth`. */
export function getStaffClaims(auth) {
  if (!auth) throw new Refusal('unauthenticated');
  const { businessId, staffId } = auth.token;
  if (!businessId || !staffId) throw new Refusal('not_a_member');
  return { uid: auth.uid, businessId, staffId };
}

/** Loads the business and the caller's live staff record, because a token's claims outlive a removal. */
export async function loadMembership(store, { uid, staffId }) {
  const [business, caller] = await Promise.all([store.getBusiness(), store.get('staff', staffId)]);
  if (!business || business.deletedAt || !caller?.active || caller.userId !== uid) throw new Refusal('not_a_member');
  return { business, caller };
}
