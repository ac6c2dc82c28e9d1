import { unlinkRequester } from '../bookings/unlinkRequester.js';
import { codeInputSchema } from '../domain/auth/schemas.js';
import { parseInput } from '../domain/refusal.js';
import { runWriteTransaction } from '../pipeline/runWriteTransaction.js';
import { buildMembersQuery } from './memberships.js';
import { redeemCode } from './oneTimeCodes.js';
import { assertNotSoleOwner } from './soleOwnership.js';
import { getAccountRef, getVerifiedUser } from './users.js';

// The name stays, because the business's invoices, shifts and payslips refer to the record.
const UNBOUND_MEMBER_FIELDS = { userId: null, invitationStatus: null, email: null, phone: null };

function eraseUserDocuments(db, uid) {
  return runWriteTransaction(db, async (transaction) => {
    await assertNotSoleOwner(db, transaction, uid);
    const members = await transaction.get(buildMembersQuery(db, uid));
    members.forEach(({ ref }) => transaction.update(ref, UNBOUND_MEMBER_FIELDS));
    transaction.delete(getAccountRef(db, uid));
    transaction.delete(db.collection('users').doc(uid));
  });
}

export async function deleteAccount(dependencies, { auth, data }) {
  const { uid, email } = getVerifiedUser(auth);
  const { code } = parseInput(codeInputSchema, data);

  await redeemCode(dependencies, { email, code, purpose: 'delete_account' }, async () => {
    await eraseUserDocuments(dependencies.db, uid);
    await unlinkRequester(dependencies, { uid, email });
    await dependencies.auth.deleteUser(uid);
  });
  return {};
}
