import { firstBy } from 'remeda';
import { addDays, countDaysBetween } from '../time/days.js';

// Under a week, so that the neighboring visits of a weekly series do not count as the follow-up.
const TOLERANCE_DAYS = 6;
const MISSED_STATUSES = ['cancelled', 'no_show'];

/** The days after `note.day` on which a visit counts as the note's follow-up. */
export function getFollowUpRange({ day, content: { followUpDay } }) {
  const earlyDayCount = Math.min(TOLERANCE_DAYS, countDaysBetween(day, followUpDay) - 1);
  return { fromDay: addDays(followUpDay, -earlyDayCount), toDay: addDays(followUpDay, TOLERANCE_DAYS) };
}

/** Returns the visit nearest to `followUpDay` that was not cancelled or missed, or undefined. */
export function findFollowUpVisit(visits, followUpDay) {
  const keptVisits = visits.filter((visit) => !MISSED_STATUSES.includes(visit.status));
  return firstBy(keptVisits, (visit) => Math.abs(countDaysBetween(visit.day, followUpDay)));
}
