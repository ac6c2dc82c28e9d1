import { getBusinessRef } from '../pipeline/BusinessStore.js';
import { buildQuery, toRecord } from '../pipeline/firestoreQuery.js';
import { getAccountRef } from './users.js';

const MAX_LISTED_BUSINESSES = 100;

/** The staff records, in every business, that are bound to the user. */
export function buildMembersQuery(db, uid) {
  return db.collectionGroup('staff').where('userId', '==', uid);
}

/** The owners of a business who can sign in to it. */
export function buildOwnersQuery(db, businessId) {
  const where = [
    ['role', '==', 'owner'],
    ['invitationStatus', '==', 'accepted'],
    ['active', '==', true],
  ];
  return buildQuery(getBusinessRef(db, businessId), { collection: 'staff', where });
}

/** Filter conditions for the staff records that invite `email`. */
export function getInvitationConditions(email) {
  return [
    ['email', '==', email],
    ['invitationStatus', '==', 'pending'],
    ['active', '==', true],
  ];
}

async function loadWithBusinesses(db, staffQuery) {
  const members = (await staffQuery.limit(MAX_LISTED_BUSINESSES).get()).docs.map(toRecord);
  if (members.length === 0) return [];
  const snapshots = await db.getAll(...members.map((member) => getBusinessRef(db, member.businessId)));
  return members.map((member, index) => ({ member, business: toRecord(snapshots[index]) }));
}

/** Resolves to `[{ member, business }]`, including inactive members. */
export function loadMemberships(db, uid) {
  return loadWithBusinesses(db, buildMembersQuery(db, uid));
}

/** Resolves to `[{ member, business }]`. */
export function loadInvitations(db, email) {
  let query = db.collectionGroup('staff');
  for (const condition of getInvitationConditions(email)) query = query.where(...condition);
  return loadWithBusinesses(db, query);
}

/** Issues a token with the member's claims, and makes their business the one that the next sign-in opens. */
export async function createStaffSession({ db, auth }, { id: staffId, businessId, role, userId }) {
  const [token] = await Promise.all([
    auth.createCustomToken(userId, { businessId, role, staffId }),
    getAccountRef(db, userId).set({ lastBusinessId: businessId }, { merge: true }),
  ]);
  return { token, businessId, staffId };
}
