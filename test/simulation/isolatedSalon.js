import { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { mapValues } from 'remeda';
import { createInProcessDependencies } from '../../dev/inProcessDependencies.js';
import { planNewBusiness } from '../../functions/domain/business/newBusiness.js';
import { getBusinessRef } from '../../functions/pipeline/BusinessStore.js';
import { toRecord } from '../../functions/pipeline/firestoreQuery.js';
import { runCommand } from '../../functions/pipeline/runCommand.js';

const BUSINESS_ID = 'salon';
const ROLE_BY_STAFF_ID = { owner: 'owner', manager: 'manager', stylist: 'practitioner', therapist: 'practitioner' };

async function storeBusiness(ref, { profile, now }) {
  const input = { name: 'Lotus Spa', type: 'spa', ...profile };
  const { business, owner } = planNewBusiness({ input, user: { uid: 'owner', email: null }, now });
  const batch = ref.firestore.batch().create(ref, { ...business, subscriptionStatus: 'active' });
  for (const [id, role] of Object.entries(ROLE_BY_STAFF_ID)) {
    batch.create(ref.collection('staff').doc(id), { ...owner, name: id, role, userId: id, businessId: BUSINESS_ID });
  }
  await batch.commit();
}

/**
 * Creates a business in an emulator project of its own. Within one project the emulator scans and locks a
 * collection across all businesses, so concurrent seeds would block each other.
 */
export async function createIsolatedSalon({ profile, now }) {
  const projectId = `demo-simulation-${randomUUID().slice(0, 8)}`;
  const db = new Firestore({ projectId });
  const ref = getBusinessRef(db, BUSINESS_ID);
  const inProcess = createInProcessDependencies(now);
  const dependencies = { ...inProcess.dependencies, db };
  await storeBusiness(ref, { profile, now });

  return {
    projectId,
    ref,
    dependencies,
    clock: inProcess.clock,
    staff: mapValues(ROLE_BY_STAFF_ID, (role, id) => ({ id, name: id, role })),
    runCommand(name, input, { as: staffId = 'owner', key = randomUUID() } = {}) {
      const auth = { uid: staffId, token: { businessId: BUSINESS_ID, staffId } };
      return runCommand(dependencies, { auth, data: { name, key, input } });
    },
    getBusiness: async () => toRecord(await ref.get()),
    getRecord: async (collection, id) => toRecord(await ref.collection(collection).doc(id).get()),
    listRecords: async (collection) => (await ref.collection(collection).get()).docs.map(toRecord),
  };
}
