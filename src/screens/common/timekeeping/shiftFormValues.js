// In the form, `clockIn` and `clockOut` are minutes of `day`. An end before the start falls on the next day.
import { addDays } from '@bluebell/functions/domain/time/days';
import { getDay, getInstant, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { isOpenShift } from '@bluebell/functions/domain/timekeeping/shifts';

export function getInitialShiftValues({ shift, staffId, today, timezone }) {
  const day = shift ? getDay(shift.clockIn, timezone) : today;
  return {
    staffId: shift?.staffId ?? staffId,
    day,
    clockIn: shift ? getMinuteOfDay(shift.clockIn, timezone) : null,
    clockOut: shift?.clockOut ? getMinuteOfDay(shift.clockOut, timezone) : null,
    isStillOpen: false,
    reason: shift && isOpenShift(shift) && day < today ? 'Missed clock-out' : '',
  };
}

/** An unchanged time keeps `storedInstant` with its seconds. A blank time becomes NaN, which the schema refuses. */
function toInstant({ day, minuteOfDay, storedInstant, timezone }) {
  if (minuteOfDay === null) return NaN;
  const isUnchanged =
    storedInstant && getDay(storedInstant, timezone) === day && getMinuteOfDay(storedInstant, timezone) === minuteOfDay;
  return isUnchanged ? storedInstant : getInstant(day, minuteOfDay, timezone);
}

export function toTimeEntryInput({ staffId, day, clockIn, clockOut, isStillOpen, reason }, { shift, timezone }) {
  const endDay = clockOut < clockIn ? addDays(day, 1) : day;
  return {
    id: shift?.id,
    staffId,
    clockIn: toInstant({ day, minuteOfDay: clockIn, storedInstant: shift?.clockIn, timezone }),
    clockOut: isStillOpen
      ? null
      : toInstant({ day: endDay, minuteOfDay: clockOut, storedInstant: shift?.clockOut, timezone }),
    reason,
  };
}
