import { randomUUID } from 'node:crypto';
import { auth, db } from '../../dev/emulatorAdmin.js';
import { createSalonClient } from '../../dev/salonClient.js';
import { planNewBusiness } from '../../functions/domain/business/newBusiness.js';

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

/** Creates an isolated business with an owner, a manager, a practitioner and a doctor. See `createSalonClient`. */
export async function createTestSalon({ now = DEFAULT_NOW, ...businessFields } = {}) {
  const businessRef = db.collection('businesses').doc();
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
  return createSalonClient({ businessId: businessRef.id, staff, now });
}

/** Registers the salon's members with Auth, as a sign-in by e-mail code would have. */
export async function createAuthUsers(salon) {
  await auth.importUsers(
    Object.values(salon.staff).map(({ userId, email }) => ({ uid: userId, email, emailVerified: true })),
  );
}
