// Query descriptors that the server and the app share. Without a `staffId` they cover every member.
import { listStaffConditions } from '../queryConditions.js';

/** Returns at most one shift per member. */
export function buildOpenShiftsQuery(staffId) {
  return { collection: 'timeEntries', where: [['clockOut', '==', null], ...listStaffConditions(staffId)] };
}
