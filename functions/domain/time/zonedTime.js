// All time zone arithmetic. An instant is epoch milliseconds; a day is `YYYY-MM-DD` in the business's zone.
import { TZDateMini } from '@date-fns/tz/date/mini';
import { tzOffset } from '@date-fns/tz/tzOffset';
import { addDays } from './days.js';
import { MINUTE_MS } from './durations.js';

/** Returns a Date whose UTC fields equal the local time in `timezone`. */
function toLocalFields(instant, timezone) {
  return new Date(instant + tzOffset(timezone, new Date(instant)) * MINUTE_MS);
}

export function isTimezone(timezone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

export function getDay(instant, timezone) {
  return toLocalFields(instant, timezone).toISOString().slice(0, 10);
}

export function getMinuteOfDay(instant, timezone) {
  const localFields = toLocalFields(instant, timezone);
  return localFields.getUTCHours() * 60 + localFields.getUTCMinutes();
}

export function getInstant(day, minuteOfDay, timezone) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return new TZDateMini(
    year,
    month - 1,
    dayOfMonth,
    Math.floor(minuteOfDay / 60),
    minuteOfDay % 60,
    timezone,
  ).getTime();
}

export function getDayStart(day, timezone) {
  return getInstant(day, 0, timezone);
}

/** Exclusive: the first instant of the next day. */
export function getDayEnd(day, timezone) {
  return getDayStart(addDays(day, 1), timezone);
}
