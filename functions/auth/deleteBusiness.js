import { codeInputSchema } from '../domain/auth/schemas.js';
import { assertPermission } from '../domain/permissions.js';
import { parseInput } from '../domain/refusal.js';
import { getDay } from '../domain/time/zonedTime.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { getStaffClaims, loadMembership } from '../pipeline/loadMembership.js';
import { logActivity } from '../pipeline/logActivity.js';
import { redeemCode } from './oneTimeCodes.js';
import { getVerifiedUser } from './users.js';

async function markDeleted(store, claims, now) {
  const { business, caller } = await loadMembership(store, claims);
  assertPermission(caller, 'manageBusiness');

  // The rules already require an active staff record, so this ends all reads without a second look-up per request.
  const activeMembers = await store.query({ collection: 'staff', where: [['active', '==', true]] });
  activeMembers.forEach(({ id }) => store.update('staff', id, { active: false, isSuspended: true }));
  store.updateBusiness({ deletedAt: now });

  const today = getDay(now, business.timezone);
  logActivity({ store, caller, now, today }, { action: 'deletion', summary: 'Deleted the business' });
}

/** Resolves to a `token` without staff claims, which keeps the caller signed in. */
export async function deleteBusiness(dependencies, { auth, data }) {
  const { uid, email } = getVerifiedUser(auth);
  const claims = getStaffClaims(auth);
  const { code } = parseInput(codeInputSchema, data);
  const { db, getNow } = dependencies;

  return redeemCode(dependencies, { email, code, purpose: 'delete_business' }, async () => {
    await runBusinessTransaction(db, claims.businessId, (store) => markDeleted(store, claims, getNow()));
    return { token: await dependencies.auth.createCustomToken(uid) };
  });
}
