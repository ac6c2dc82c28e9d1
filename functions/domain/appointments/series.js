// A series keeps its local time of day, so it steps in days and not in milliseconds.
import { times } from 'remeda';
import { addDays, countDaysBetween } from '../time/days.js';
import { DAYS_PER_WEEK } from '../time/durations.js';
import { getDay, getInstant, getMinuteOfDay } from '../time/zonedTime.js';
import { UPCOMING_STATUSES } from './statuses.js';

function addLocalDays(instant, dayCount, timezone) {
  return getInstant(addDays(getDay(instant, timezone), dayCount), getMinuteOfDay(instant, timezone), timezone);
}

/** Returns the starts of the visits after the first, without those on `skippedDays`. */
export function listRepeatStarts(start, { intervalWeeks, count, skippedDays }, timezone) {
  return times(count - 1, (index) => addLocalDays(start, (index + 1) * intervalWeeks * DAYS_PER_WEEK, timezone)).filter(
    (repeatStart) => !skippedDays?.includes(getDay(repeatStart, timezone)),
  );
}

export function filterFollowingVisits(seriesVisits, appointment) {
  return seriesVisits.filter((visit) => visit.start > appointment.start && UPCOMING_STATUSES.includes(visit.status));
}

/** When `appointment` moves to `newStart`, a later `visit` keeps its distance in days and takes the new time of day. */
export function getFollowingStart({ visit, appointment, newStart, timezone }) {
  return addLocalDays(newStart, countDaysBetween(appointment.day, visit.day), timezone);
}
