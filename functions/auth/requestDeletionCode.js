import { requestDeletionCodeSchema } from '../domain/auth/schemas.js';
import { parseInput } from '../domain/refusal.js';
import { sendCode } from './oneTimeCodes.js';
import { assertNotSoleOwner } from './soleOwnership.js';
import { getVerifiedUser } from './users.js';

export async function requestDeletionCode(dependencies, { auth, data }) {
  const { db } = dependencies;
  const { uid, email } = getVerifiedUser(auth);
  const { purpose } = parseInput(requestDeletionCodeSchema, data);

  if (purpose === 'delete_account') {
    await db.runTransaction((transaction) => assertNotSoleOwner(db, transaction, uid), { readOnly: true });
  }
  await sendCode(dependencies, { email, purpose });
  return {};
}
