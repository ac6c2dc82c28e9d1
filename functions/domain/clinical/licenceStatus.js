import { formatCount } from '../text.js';
import { countDaysBetween } from '../time/days.js';
import { formatDay } from '../time/timeText.js';

export const FIRST_WARNING_DAYS = 60;
const FINAL_WARNING_DAYS = 14;

/** Returns `missing`, `valid`, `first_warning`, `final_warning` or `expired`. */
export function getLicenceStatus(licence, today) {
  if (!licence) return 'missing';
  const daysLeft = countDaysBetween(today, licence.expiresAt);
  if (daysLeft < 0) return 'expired';
  if (daysLeft <= FINAL_WARNING_DAYS) return 'final_warning';
  return daysLeft <= FIRST_WARNING_DAYS ? 'first_warning' : 'valid';
}

/** "ends in 14 days", "ends tomorrow", "ends today" or "ended on 3 March 2027". */
export function formatLicenceExpiry(licence, today) {
  const daysLeft = countDaysBetween(today, licence.expiresAt);
  if (daysLeft < 0) return `ended on ${formatDay(licence.expiresAt)}`;
  if (daysLeft === 0) return 'ends today';
  return daysLeft === 1 ? 'ends tomorrow' : `ends in ${formatCount(daysLeft, 'day')}`;
}
