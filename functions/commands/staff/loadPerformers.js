import { MAX_STAFF_COUNT } from '../../domain/staff/limits.js';

function listBookableStaff(store) {
  const where = [
    ['active', '==', true],
    ['takesBookings', '==', true],
  ];
  return store.query({ collection: 'staff', where, limit: MAX_STAFF_COUNT });
}

async function loadOnePerformer(store, staffId) {
  const [member, profile] = await Promise.all([
    store.getRequired('staff', staffId),
    store.get('practitionerProfiles', staffId),
  ]);
  return { staff: [member], profiles: profile ? [profile] : [] };
}

/** Resolves to `{ staff, profiles }` for `staffId`, or without it for all active members who take bookings. */
export async function loadPerformers(store, staffId) {
  if (staffId) return loadOnePerformer(store, staffId);
  const [staff, profiles] = await Promise.all([
    listBookableStaff(store),
    store.query({ collection: 'practitionerProfiles', limit: MAX_STAFF_COUNT }),
  ]);
  return { staff, profiles };
}
