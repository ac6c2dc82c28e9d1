import { randomUUID } from 'node:crypto';
import { db } from '../../dev/emulatorAdmin.js';
import { createInProcessDependencies } from '../../dev/inProcessDependencies.js';
import { planNewBusiness } from '../../functions/domain/business/newBusiness.js';
import { buildQuery, toRecord } from '../../functions/pipeline/firestoreQuery.js';
import { runCommand } from '../../functions/pipeline/runCommand.js';

/** Monday 1 March 2027, 09:00 in the default time zone. */
export const DEFAULT_NOW = Date.parse('2027-03-01T02:00:00Z');

const DEFAULT_PROFILE = {
  name: 'Lotus Spa',
  type: 'spa',
  currency: 'VND',
  country: 'VN',
  timezone: 'Asia/Ho_Chi_Minh',
};

const MEMBERS = {
  owner: { name: 'Olivia Owens', role: 'owner' },
  manager: { name: 'Marco Mills', role: 'manager', takesBookings: false },
  practitioner: { name: 'Priya Patel', role: 'practitioner' },
  doctor: { name: 'Dana Diaz', role: 'practitioner', isDoctor: true },
};

async function writeBusiness(businessRef, { businessFields, now }) {
  const batch = db.batch();
  const staff = {};
  for (const [alias, memberFields] of Object.entries(MEMBERS)) {
    const user = { uid: randomUUID(), email: `${alias}.${businessRef.id.toLowerCase()}@example.com` };
    const { business, owner } = planNewBusiness({ input: DEFAULT_PROFILE, user, now });
    const staffRef = businessRef.collection('staff').doc();
    const member = { ...owner, ...memberFields, businessId: businessRef.id };
    if (alias === 'owner') batch.create(businessRef, { ...business, ...businessFields });
    batch.create(staffRef, member);
    staff[alias] = { ...member, id: staffRef.id };
  }
  await batch.commit();
  return staff;
}

/**
 * Creates an isolated business on the emulator with an owner, a manager, a practitioner and a doctor.
 * Commands run in this process; assign `salon.clock.now` to move their time.
 */
export async function createTestSalon({ now = DEFAULT_NOW, ...businessFields } = {}) {
  const { dependencies, clock, sentMessages, queuedTasks } = createInProcessDependencies(now);
  const ref = db.collection('businesses').doc();
  const staff = await writeBusiness(ref, { businessFields, now });

  function getAuth(alias) {
    const { id, userId, role, email } = staff[alias];
    return { uid: userId, token: { businessId: ref.id, staffId: id, role, email } };
  }

  return {
    id: ref.id,
    ref,
    staff,
    clock,
    dependencies,
    sentMessages,
    queuedTasks,
    getAuth,
    runCommand: (name, input, { as = 'owner', key = randomUUID() } = {}) =>
      runCommand(dependencies, { auth: getAuth(as), data: { name, key, input } }),
    getBusiness: async () => toRecord(await ref.get()),
    getRecord: async (collection, id) => toRecord(await ref.collection(collection).doc(id).get()),
    listRecords: async (collection, descriptor = {}) =>
      (await buildQuery(ref, { collection, ...descriptor }).get()).docs.map(toRecord),
  };
}
