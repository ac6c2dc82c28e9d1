import { randomUUID } from 'node:crypto';
import { getBusinessRef } from '../functions/pipeline/BusinessStore.js';
import { buildQuery, toRecord } from '../functions/pipeline/firestoreQuery.js';
import { runCommand } from '../functions/pipeline/runCommand.js';
import { auth, db } from './emulatorAdmin.js';
import { createInProcessDependencies } from './inProcessDependencies.js';

/**
 * Runs the real commands for one business in this process, and reads its records. `staff` maps an alias, which
 * `{ as }` takes, to a staff record. Assign `clock.now` to move the commands' time.
 */
export function createSalonClient({ businessId, staff, now }) {
  const inProcess = createInProcessDependencies(now);
  const ref = getBusinessRef(db, businessId);
  const getClaims = (alias) => ({ businessId, staffId: staff[alias].id, role: staff[alias].role });
  const getAuth = (alias) => ({
    uid: staff[alias].userId,
    token: { ...getClaims(alias), email: staff[alias].email, email_verified: true },
  });

  return {
    ...inProcess,
    id: businessId,
    ref,
    staff,
    getAuth,
    createSignInToken: (alias) => auth.createCustomToken(staff[alias].userId, getClaims(alias)),
    runCommand: (name, input, { as = 'owner', key = randomUUID() } = {}) =>
      runCommand(inProcess.dependencies, { auth: getAuth(as), data: { name, key, input } }),
    getBusiness: async () => toRecord(await ref.get()),
    getRecord: async (collection, id) => toRecord(await ref.collection(collection).doc(id).get()),
    listRecords: async (collection, descriptor = {}) =>
      (await buildQuery(ref, { collection, ...descriptor }).get()).docs.map(toRecord),
  };
}
