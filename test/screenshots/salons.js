import { randomUUID } from 'node:crypto';
import { chunk, isPlainObject, mapValues } from 'remeda';
import { db } from '../../dev/emulatorAdmin.js';
import { createSalonClient } from '../../dev/salonClient.js';
import { createAuthUsers, createTestSalon } from '../support/testSalon.js';

const LONG_NAME_LENGTH = 60;
const NAME_FILLER = ' Nguyễn Hoàng Phương-Featherstonehaugh of the Riverside Gardens';
const NAME_FIELDS = ['name', 'counterparty', 'supplier'];
// The name in a campaign contact, or in a directory entry.
const PACKED_NAME = /(?<=^\[")[^"]+|(?<=^\+?\d* ).+/;
// Turns a price of 12,000 cents into ten digits of đồng.
const MONEY_FACTOR = 100_000;
const MONEY_FIELD =
  /^(amount|price|listPrice|unitPrice|cost|total|subtotal|discount|tax|paid|debt|tips?|change|refunded|writtenOff|balance|commission|base|baseRate|payable|revenue|minSpend|expected|counted|difference|banked|opening|accounts|byMethod|received|income|expenses|leftInDrawer|takings)$|(Paid|Cost|Spent|stockValue|creditValue|unusedValue|Cleared)$/;

const lengthenName = (name) => (name + NAME_FILLER).slice(0, LONG_NAME_LENGTH).trim();

function exaggerateValue(value, fieldName, isMoney = false) {
  if (Array.isArray(value)) return value.map((item) => exaggerateValue(item));
  if (fieldName === 'entries') return mapValues(value, (entry) => entry.replace(PACKED_NAME, lengthenName));
  if (isPlainObject(value)) {
    return mapValues(value, (item, key) => exaggerateValue(item, key, isMoney || MONEY_FIELD.test(key)));
  }
  if (typeof value === 'number') return isMoney ? value * MONEY_FACTOR : value;
  return value && NAME_FIELDS.includes(fieldName) ? lengthenName(value) : value;
}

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
  await businessRef.set({ ...exaggerateValue(await demoSalon.getBusiness()), currency: 'VND', country: 'VN' });
  for (const collectionRef of await demoSalon.ref.listCollections()) {
    for (const snapshots of chunk((await collectionRef.get()).docs, 500)) {
      const batch = db.batch();
      snapshots.forEach((snapshot) =>
        batch.set(businessRef.collection(collectionRef.id).doc(snapshot.id), exaggerateValue(snapshot.data())),
      );
      await batch.commit();
    }
  }
  const staff = await replaceUsers(businessRef, demoSalon.staff);
  const salon = createSalonClient({ businessId: businessRef.id, staff, now: Date.now() });
  await createAuthUsers(salon);
  return salon;
}

async function createEmptySalon() {
  const salon = await createTestSalon({ now: Date.now() });
  await createAuthUsers(salon);
  return salon;
}

/** Each takes the demo salon and resolves to the salon to capture. */
export const CREATE_SALON_BY_NAME = {
  demo: (demoSalon) => demoSalon,
  empty: createEmptySalon,
  extreme: createExtremeSalon,
};
