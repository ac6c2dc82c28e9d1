import { pick } from 'remeda';
import { mergeFields } from '../mergeFields.js';
import { normalizePhoneField } from '../phone.js';
import { Refusal } from '../refusal.js';
import { STAFF_DEFAULTS } from './defaults.js';
import { planInactivePeriods } from './employment.js';
import { MAX_STAFF_COUNT } from './limits.js';

export const PROFILE_FIELDS = ['name', 'phone', 'email', 'role', 'isDoctor', 'takesBookings', 'startDay'];

/** An invited owner does not count until they have accepted, because they cannot sign in before. */
function isActiveOwner(member) {
  return member.role === 'owner' && member.active && member.userId !== null;
}

export function isOnlyOwner(member, staff) {
  return isActiveOwner(member) && !staff.some((other) => other.id !== member.id && isActiveOwner(other));
}

function assertEmailIsUnique(member, staff) {
  const holder = staff.find((other) => other.id !== member.id && other.email === member.email);
  if (holder) throw new Refusal('staff_email_taken', { field: 'email', name: holder.name, active: holder.active });
}

function getInvitationStatus(member, hasNewEmail) {
  if (member.userId) return 'accepted';
  if (!member.email || !member.active) return null;
  return hasNewEmail ? 'pending' : member.invitationStatus;
}

/** Returns the staff record after a `saveStaff` input, and whether its e-mail address must be invited. */
export function planStaffMember({ id, existing, staff, input, business, today, now }) {
  if (!existing && staff.length >= MAX_STAFF_COUNT) throw new Refusal('too_many_staff', { limit: MAX_STAFF_COUNT });

  const wasActive = existing?.active ?? true;
  const member = mergeFields({
    // A null `role` keeps the stored role instead of resetting it to the default.
    defaults: { ...STAFF_DEFAULTS, ...pick(existing ?? {}, ['role']), id, businessId: business.id, createdAt: now },
    existing,
    fields: {
      ...normalizePhoneField(pick(input, PROFILE_FIELDS), business.country),
      active: input.active ?? wasActive,
    },
  });
  if (existing && isOnlyOwner(existing, staff) && !isActiveOwner(member)) throw new Refusal('last_owner');

  const hasNewEmail = member.email !== null && member.email !== existing?.email;
  if (hasNewEmail) assertEmailIsUnique(member, staff);

  const invitationStatus = getInvitationStatus(member, hasNewEmail);
  const inactivePeriods = planInactivePeriods({ wasActive, member, lastDay: input.lastDay, today });
  return {
    member: { ...member, invitationStatus, inactivePeriods },
    needsInvitation: hasNewEmail && invitationStatus === 'pending',
  };
}
