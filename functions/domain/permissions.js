import { Refusal } from './refusal.js';

export const ROLES = ['owner', 'manager', 'practitioner'];

const OWNER = ['owner'];
const FRONT_DESK = ['owner', 'manager'];
// Not a role: matches a member of any role whose `isDoctor` flag is set.
const DOCTOR = 'doctor';

/** Decides both who may run a command and who may open a screen. firestore.rules mirrors it for reads. */
const GRANTS = {
  member: ROLES,
  manageOwnAppointments: ROLES,
  manageAllAppointments: FRONT_DESK,
  overrideWarnings: FRONT_DESK,
  addCustomers: ROLES,
  manageCustomers: FRONT_DESK,
  manageSales: FRONT_DESK,
  writeOffDebt: OWNER,
  manageStock: FRONT_DESK,
  manageCashBook: FRONT_DESK,
  manageServices: OWNER,
  viewReports: FRONT_DESK,
  manageCampaigns: FRONT_DESK,
  manageShifts: OWNER,
  managePayroll: OWNER,
  manageStaff: OWNER,
  manageBusiness: OWNER,
  readCharts: ['owner', DOCTOR],
  writeCharts: [DOCTOR],
};

export function hasPermission(member, permission) {
  const grantees = GRANTS[permission];
  if (!grantees) throw new RangeError(`permission must be a key of GRANTS, got ${permission}`);
  return grantees.includes(member.role) || (member.isDoctor === true && grantees.includes(DOCTOR));
}

export function assertPermission(member, permission) {
  if (!hasPermission(member, permission)) throw new Refusal('permission_denied', { permission });
}
