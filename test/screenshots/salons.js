import { randomUUID } from 'node:crypto';
import { chunk } from 'remeda';
import { db } from '../../dev/emulatorAdmin.js';
import { createSalonClient } from '../../dev/salonClient.js';
import { createBrowserSalon } from '../browser/browserSalon.js';
import { createAuthUsers } from '../support/testSalon.js';
import { exaggerateRecord } from './exaggerateRecord.js';

/** Gives the copied members logins of their own, so that the demo's users keep one business each. */
async function replaceUsers(businessRef, demoStaff) {
  const staff = {};
  for (const [alias, member] of Object.entries(demoStaff).filter(([, { userId }]) => userId)) {
    const email = `${businessRef.id.toLowerCase()}.${member.email}`;
    const loginFields = { businessId: businessRef.id, userId: randomUUID(), email };
    await businessRef.collection('staff').doc(member.id).update(loginFields);
    staff[alias] = { ...member, ...loginFields };
  }
  return staff;
}

/** A copy of the demo salon, with the same ids, that has 60-character names and ten-digit amounts. */
async function createExtremeSalon(demoSalon) {
  const businessRef = db.collection('businesses').doc();
  await businessRef.set({
    ...exaggerateRecord('businesses', await demoSalon.getBusiness()),
    currency: 'VND',
    country: 'VN',
  });
  for (const collectionRef of await demoSalon.ref.listCollections()) {
    for (const snapshots of chunk((await collectionRef.get()).docs, 500)) {
      const batch = db.batch();
      snapshots.forEach((snapshot) =>
        batch.set(
          businessRef.collection(collectionRef.id).doc(snapshot.id),
          exaggerateRecord(collectionRef.id, snapshot.data()),
        ),
      );
      await batch.commit();
    }
  }
  const staff = await replaceUsers(businessRef, demoSalon.staff);
  const salon = createSalonClient({ businessId: businessRef.id, staff, now: Date.now() });
  await createAuthUsers(salon);
  return salon;
}

/** Each takes the demo salon and resolves to the salon to capture. */
export const CREATE_SALON_BY_NAME = {
  demo: (demoSalon) => demoSalon,
  empty: () => createBrowserSalon(),
  extreme: createExtremeSalon,
};
