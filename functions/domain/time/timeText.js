import { format } from 'date-fns/format';
import { countDaysBetween, getMonth, toLocalDate } from './days.js';
import { getDay, getMinuteOfDay } from './zonedTime.js';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `pattern` is a date-fns format string. */
export function formatDay(day, pattern = 'd MMMM yyyy') {
  return format(toLocalDate(day), pattern);
}

export function formatMonth(month) {
  return formatDay(month, 'MMMM yyyy');
}

/** "Today", "Yesterday", "18 December", or with the year when it differs from today's. */
export function formatRelativeDay(day, today) {
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return RELATIVE_DAY_NAMES[countDaysBetween(today, day)] ?? formatDay(day, isSameYear ? 'd MMMM' : 'd MMM yyyy');
}

export function formatDayRange({ fromDay, toDay }) {
  if (fromDay === toDay) return formatDay(toDay);
  if (getMonth(fromDay) === getMonth(toDay)) return `${formatDay(fromDay, 'd')}–${formatDay(toDay)}`;
  return `${formatDay(fromDay, 'd MMM yyyy')} – ${formatDay(toDay, 'd MMM yyyy')}`;
}

export function formatMinuteOfDay(minuteOfDay) {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

export function formatTime(instant, timezone) {
  return formatMinuteOfDay(getMinuteOfDay(instant, timezone));
}

export function formatDateTime(instant, timezone) {
  return `${formatDay(getDay(instant, timezone))}, ${formatTime(instant, timezone)}`;
}

/** "Today 10:15", "18 December 9:00". */
export function formatRelativeDateTime(instant, timezone, today) {
  return `${formatRelativeDay(getDay(instant, timezone), today)} ${formatTime(instant, timezone)}`;
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
