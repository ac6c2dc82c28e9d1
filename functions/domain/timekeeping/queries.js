// Query descriptors that the server and the app share. Without a `staffId` they cover every member.
import { listStaffConditions } from '../queryConditions.js';

export function buildMonthShiftsQuery({ month, staffId }) {
  return { collection: 'timeEntries', where: [['months', 'array-contains', month], ...listStaffConditions(staffId)] };
}

/** Returns at most one shift per member. */
export function buildOpenShiftsQuery(staffId) {
  return { collection: 'timeEntries', where: [['clockOut', '==', null], ...listStaffConditions(staffId)] };
}
