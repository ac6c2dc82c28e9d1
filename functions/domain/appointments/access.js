import { assertPermission } from '../permissions.js';

/** A practitioner manages only their own column. */
export function assertMayManageColumn(caller, staffId) {
  if (staffId !== caller.id) assertPermission(caller, 'manageAllAppointments');
}
