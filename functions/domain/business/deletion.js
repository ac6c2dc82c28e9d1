import { DAY_MS } from '../time/durations.js';

export const RESTORE_PERIOD_DAYS = 30;

/** The instant from which a deleted business can no longer be restored, and the daily job erases it. */
export function getErasureTime(business) {
  return business.deletedAt + RESTORE_PERIOD_DAYS * DAY_MS;
}

/** `member.isSuspended` marks those who were active when the business was deleted. */
export function canRestoreBusiness({ member, business }, now) {
  return member.isSuspended === true && member.role === 'owner' && now < getErasureTime(business);
}
