import { Refusal } from '../domain/refusal.js';
import { getBusinessRef } from '../pipeline/BusinessStore.js';
import { buildMembersQuery, buildOwnersQuery } from './memberships.js';

/** Refuses if any business would be left without an owner who can sign in. */
export async function assertNotSoleOwner(db, transaction, uid) {
  const members = (await transaction.get(buildMembersQuery(db, uid))).docs.map((snapshot) => snapshot.data());

  for (const { businessId } of members.filter(({ role, active }) => role === 'owner' && active)) {
    const { size: ownerCount } = await transaction.get(buildOwnersQuery(db, businessId));
    if (ownerCount > 1) continue;
    const business = await transaction.get(getBusinessRef(db, businessId));
    throw new Refusal('sole_owner', { businessName: business.get('name') });
  }
}
