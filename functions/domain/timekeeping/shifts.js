import { sumBy, unique } from 'remeda';
import { getMonth, listMonths } from '../time/days.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations.js';
import { formatDuration } from '../time/timeText.js';
import { getDay, getDayEnd, getDayStart } from '../time/zonedTime.js';

export const LONG_SHIFT_HOURS = 16;
export const SHIFT_FLAGS = ['too_long', 'future_time', 'late_arrival', 'missing_clock_out', 'conflicting_time'];

export function createShift(fields) {
  return { clockOut: null, flags: [], clockEvents: [], revisions: [], editedBy: null, isRemoved: false, ...fields };
}

export function isOpenShift(shift) {
  return shift.clockOut === null;
}

export function isLongShift({ clockIn, clockOut }) {
  return clockOut - clockIn > LONG_SHIFT_HOURS * HOUR_MS;
}

/** The stored flags, plus `too_long` for an open shift, which depends on `now`. */
export function getShiftFlags(shift, now) {
  const isOverdue = isOpenShift(shift) && isLongShift({ clockIn: shift.clockIn, clockOut: now });
  return isOverdue ? unique([...shift.flags, 'too_long']) : shift.flags;
}

export function isFlaggedShift(shift, now) {
  return getShiftFlags(shift, now).length > 0;
}

/** A flagged shift earns nothing until the owner has reviewed it. */
function isCountedShift(shift) {
  return !isOpenShift(shift) && !shift.isRemoved && shift.flags.length === 0;
}

/** Elapsed milliseconds of the counted `shifts` that fall within the inclusive day range. */
export function sumWorkedMs(shifts, { fromDay, toDay }, timezone) {
  const rangeStart = getDayStart(fromDay, timezone);
  const rangeEnd = getDayEnd(toDay, timezone);
  return sumBy(shifts.filter(isCountedShift), ({ clockIn, clockOut }) =>
    Math.max(0, Math.min(clockOut, rangeEnd) - Math.max(clockIn, rangeStart)),
  );
}

export function formatWorkedTime(workedMs) {
  const minutes = Math.round(workedMs / MINUTE_MS);
  return minutes === 0 ? '0 h' : formatDuration(minutes);
}

/** Includes any seconds, because hourly pay counts them. */
export function formatExactWorkedTime(workedMs) {
  const totalSeconds = Math.round(workedMs / SECOND_MS);
  const seconds = totalSeconds % 60;
  const minutesText = formatWorkedTime((totalSeconds - seconds) * SECOND_MS);
  return seconds === 0 ? minutesText : `${minutesText} ${seconds} s`;
}

/** The months that a shift touches, stored so that payroll finds a shift that began in an earlier month. */
export function listShiftMonths({ clockIn, clockOut }, timezone) {
  const lastInstant = Math.max(clockIn, (clockOut ?? clockIn) - 1);
  return listMonths(getMonth(getDay(clockIn, timezone)), getMonth(getDay(lastInstant, timezone)));
}
