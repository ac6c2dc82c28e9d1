import { businessIdInputSchema } from '../domain/auth/schemas.js';
import { parseInput, Refusal } from '../domain/refusal.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { createStaffSession, getInvitationConditions } from './memberships.js';
import { assertUserExists, getVerifiedUser } from './users.js';

async function acceptInvitation(dependencies, { store, user, inactiveMembers }) {
  const [invitedMember] = await store.query({ collection: 'staff', where: getInvitationConditions(user.email) });
  if (!invitedMember) throw new Refusal('not_a_member');
  await assertUserExists(dependencies.auth, user.uid);

  // A user is bound to at most one record per business, even if an earlier record is later reactivated.
  inactiveMembers.forEach(({ id }) => store.update('staff', id, { userId: null, invitationStatus: null }));
  const changedFields = { userId: user.uid, invitationStatus: 'accepted' };
  store.update('staff', invitedMember.id, changedFields);
  return { ...invitedMember, ...changedFields };
}

/** Issues a token with the caller's current role in the business, accepting a pending invitation if necessary. */
export async function switchBusiness(dependencies, { auth, data }) {
  const user = getVerifiedUser(auth);
  const { businessId } = parseInput(businessIdInputSchema, data);

  const member = await runBusinessTransaction(dependencies.db, businessId, async (store) => {
    const boundMembers = await store.query({ collection: 'staff', where: [['userId', '==', user.uid]] });
    const activeMember = boundMembers.find(({ active }) => active);
    return activeMember ?? acceptInvitation(dependencies, { store, user, inactiveMembers: boundMembers });
  });
  return createStaffSession(dependencies, member);
}
