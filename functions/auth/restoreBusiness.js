import { businessIdInputSchema } from '../domain/auth/schemas.js';
import { canRestoreBusiness } from '../domain/business/deletion.js';
import { parseInput, Refusal } from '../domain/refusal.js';
import { getDay } from '../domain/time/zonedTime.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { logActivity } from '../pipeline/logActivity.js';
import { createStaffSession } from './memberships.js';
import { getVerifiedUser } from './users.js';

async function markRestored(store, uid, now) {
  const [business, suspendedMembers] = await Promise.all([
    store.getBusiness(),
    store.query({ collection: 'staff', where: [['isSuspended', '==', true]] }),
  ]);
  const caller = suspendedMembers.find((member) => member.userId === uid);
  if (!caller || !canRestoreBusiness({ member: caller, business }, now)) throw new Refusal('not_restorable');

  suspendedMembers.forEach(({ id }) => store.update('staff', id, { active: true, isSuspended: false }));
  store.updateBusiness({ deletedAt: null });

  const today = getDay(now, business.timezone);
  logActivity({ store, caller, now, today }, { action: 'deletion', summary: 'Restored the business' });
  return caller;
}

export async function restoreBusiness(dependencies, { auth, data }) {
  const { uid } = getVerifiedUser(auth);
  const { businessId } = parseInput(businessIdInputSchema, data);
  const { db, getNow } = dependencies;

  const owner = await runBusinessTransaction(db, businessId, (store) => markRestored(store, uid, getNow()));
  return createStaffSession(dependencies, owner);
}
