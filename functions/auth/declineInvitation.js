import { businessIdInputSchema } from '../domain/auth/schemas.js';
import { parseInput } from '../domain/refusal.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { getInvitationConditions } from './memberships.js';
import { getVerifiedUser } from './users.js';

/** Succeeds without a change when the invitation was already declined or withdrawn. */
export async function declineInvitation({ db }, { auth, data }) {
  const { email } = getVerifiedUser(auth);
  const { businessId } = parseInput(businessIdInputSchema, data);

  await runBusinessTransaction(db, businessId, async (store) => {
    const invitedMembers = await store.query({ collection: 'staff', where: getInvitationConditions(email) });
    invitedMembers.forEach(({ id }) => store.update('staff', id, { invitationStatus: 'declined' }));
  });
  return {};
}
