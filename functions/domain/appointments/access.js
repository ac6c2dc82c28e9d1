import { assertPermission } from '../permissions.js';

/** A practitioner manages only their own column. */
export function assertCanManageColumn(caller, staffId) {
  if (staffId !== caller.id) assertPermission(caller, 'manageAllAppointments');
}
