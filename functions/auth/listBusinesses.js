import { sortBy } from 'remeda';
import { canRestoreBusiness, getErasureTime } from '../domain/business/deletion.js';
import { emptyInputSchema } from '../domain/fieldSchemas.js';
import { parseInput } from '../domain/refusal.js';
import { loadInvitations, loadMemberships } from './memberships.js';
import { getVerifiedUser } from './users.js';

function toSummaries(memberships) {
  const summaries = memberships.map(({ member, business }) => ({
    businessId: business.id,
    name: business.name,
    type: business.type,
    timezone: business.timezone,
    role: member.role,
    erasedAt: business.deletedAt ? getErasureTime(business) : null,
  }));
  return sortBy(summaries, ({ name }) => name.toLowerCase());
}

/** Lists where the caller works, who has invited them, and the deleted businesses that they can restore. */
export async function listBusinesses({ db, getNow }, { auth, data }) {
  const { uid, email } = getVerifiedUser(auth);
  parseInput(emptyInputSchema, data ?? {});

  const [memberships, invitations] = await Promise.all([loadMemberships(db, uid), loadInvitations(db, email)]);
  const activeMemberships = memberships.filter(({ member }) => member.active);
  const joinedBusinessIds = activeMemberships.map(({ business }) => business.id);

  return {
    businesses: toSummaries(activeMemberships),
    invitations: toSummaries(invitations.filter(({ business }) => !joinedBusinessIds.includes(business.id))),
    deletedBusinesses: toSummaries(memberships.filter((membership) => canRestoreBusiness(membership, getNow()))),
  };
}
