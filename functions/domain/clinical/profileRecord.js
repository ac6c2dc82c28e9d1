import { mergeFields } from '../mergeFields.js';
import { assertPermission } from '../permissions.js';
import { Refusal } from '../refusal.js';

export const PROFILE_DEFAULTS = {
  title: '',
  specialties: '',
  qualifications: '',
  serviceIds: [],
  licence: null,
};

/** Members may describe themselves. Services and the licence decide who can be booked, so only the owner sets them. */
export function planProfile({ existing, fields, member, caller }) {
  const setsRestrictedField = fields.serviceIds !== undefined || fields.licence !== undefined;
  if (member.id !== caller.id || setsRestrictedField) assertPermission(caller, 'manageStaff');
  if (fields.licence && !member.isDoctor) throw new Refusal('licence_requires_doctor', { staffName: member.name });
  return mergeFields({ defaults: PROFILE_DEFAULTS, existing, fields });
}
