import { MAX_STAFF_COUNT } from '../../domain/staff/limits.js';

export function listStaff(store) {
  return store.query({ collection: 'staff', limit: MAX_STAFF_COUNT });
}
