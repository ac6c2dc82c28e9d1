import { verifyCodeSchema } from '../domain/auth/schemas.js';
import { parseInput } from '../domain/refusal.js';
import { createStaffSession, loadMemberships } from './memberships.js';
import { redeemCode } from './oneTimeCodes.js';
import { findOrCreateUser, getAccountRef } from './users.js';

/** The user's active staff record in the business that they opened last, or else in any business. */
async function findDefaultMember(db, uid) {
  const [account, memberships] = await Promise.all([getAccountRef(db, uid).get(), loadMemberships(db, uid)]);
  const activeMembers = memberships.map(({ member }) => member).filter((member) => member.active);
  return activeMembers.find((member) => member.businessId === account.get('lastBusinessId')) ?? activeMembers[0];
}

/** With `asCustomer`, the token has no staff claims even if the user also works in a business. */
export async function verifyCode(dependencies, { data }) {
  const { email, code, asCustomer } = parseInput(verifyCodeSchema, data);

  return redeemCode(dependencies, { email, code, purpose: 'sign_in' }, async () => {
    const { uid } = await findOrCreateUser(dependencies.auth, email);
    const member = asCustomer ? null : await findDefaultMember(dependencies.db, uid);
    if (member) return createStaffSession(dependencies, member);
    return { token: await dependencies.auth.createCustomToken(uid) };
  });
}
