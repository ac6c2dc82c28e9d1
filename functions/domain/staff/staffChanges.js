import { isDeepEqual, pick } from 'remeda';
import { hasPayChanged } from './payRates.js';
import { PROFILE_FIELDS } from './staffRecord.js';

// `before` and `after` are `{ member, payRates }` states. Either value in `before` is null if it did not exist.

function describeRole({ role, isDoctor }) {
  return isDoctor ? `${role} and doctor` : role;
}

/** Returns the activity log's `{ action, summary }` lines for a save. */
export function describeStaffChanges({ before, after }) {
  const { name, active } = after.member;
  const role = describeRole(after.member);
  if (!before.member) return [{ action: 'role', summary: `Added ${name} as ${role}` }];

  const previousRole = describeRole(before.member);
  const changes = [];
  if (role !== previousRole) {
    changes.push({ action: 'role', summary: `Changed ${name} from ${previousRole} to ${role}` });
  }
  if (active !== before.member.active) {
    changes.push({ action: 'role', summary: `${active ? 'Reactivated' : 'Deactivated'} ${name}` });
  }
  if (hasPayChanged(before.payRates, after.payRates)) {
    changes.push({ action: 'payroll', summary: `Changed the pay of ${name}` });
  }
  return changes;
}

export function isOnlyDeactivation({ before, after }) {
  return (
    before.member !== null &&
    !after.member.active &&
    isDeepEqual(pick(before.member, PROFILE_FIELDS), pick(after.member, PROFILE_FIELDS)) &&
    !hasPayChanged(before.payRates, after.payRates)
  );
}
