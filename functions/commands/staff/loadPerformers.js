import { MAX_STAFF_COUNT } from '../../domain/staff/limits.js';

function listBookableStaff(store) {
  const where = [
    ['active', '==', true],
    ['takesBookings', '==', true],
  ];
  return store.query({ collection: 'staff', where, limit: MAX_STAFF_COUNT });
}

/** Resolves to `{ staff, profiles }` of `staffId`, or without it of all active members who take bookings. */
export async function loadPerformers(store, staffId) {
  const staff = staffId ? [await store.getRequired('staff', staffId)] : await listBookableStaff(store);
  const profiles = await Promise.all(staff.map((member) => store.get('practitionerProfiles', member.id)));
  return { staff, profiles: profiles.filter(Boolean) };
}
