import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import {
  formatWorkedTime,
  getShiftFlags,
  isFlaggedShift,
  isOpenShift,
  LONG_SHIFT_HOURS,
} from '@bluebell/functions/domain/timekeeping/shifts';
import { capitalize } from 'remeda';

/** Each completes the sentence "This shift …". */
const FLAG_TEXTS = {
  too_long: `was left open for over ${LONG_SHIFT_HOURS} hours`,
  future_time: 'was clocked with a time in the future',
  late_arrival: 'reached Bluebell over a day after it was clocked',
  missing_clock_out: 'has no clock-out',
  conflicting_time: 'was clocked out before it began or during the next shift',
};

export function listFlagTexts(shift, now) {
  return getShiftFlags(shift, now).map((flag) => FLAG_TEXTS[flag]);
}

/** "9:05", or "9:05 on 7 Jan" when `instant` is not on `referenceDay`. */
export function formatClockTime(instant, referenceDay, timezone) {
  const day = getDay(instant, timezone);
  const time = formatTime(instant, timezone);
  return day === referenceDay ? time : `${time} on ${formatDay(day, 'd MMM')}`;
}

export function formatShiftDay(shift, timezone) {
  return formatDay(getDay(shift.clockIn, timezone), 'EEE d MMM');
}

export function formatShiftTimes(shift, timezone) {
  const start = formatTime(shift.clockIn, timezone);
  if (isOpenShift(shift)) return `from ${start}`;
  return `${start}–${formatClockTime(shift.clockOut, getDay(shift.clockIn, timezone), timezone)}`;
}

/** Returns null for a shift that has no duration to show. */
export function formatShiftDuration(shift) {
  return isOpenShift(shift) || shift.isRemoved ? null : formatWorkedTime(shift.clockOut - shift.clockIn);
}

/** Returns null for an ordinary closed shift. Only a shift from a timesheet has `lastEdit`. */
export function getShiftBadge(shift, now) {
  if (shift.isRemoved) return { label: 'Removed', hue: 'grey' };
  if (isFlaggedShift(shift, now)) return { label: 'Flagged', hue: 'red' };
  if (isOpenShift(shift)) return { label: 'Clocked in', hue: 'green' };
  return shift.lastEdit ? { label: capitalize(shift.lastEdit), hue: 'purple' } : null;
}
