import { listFreePeriods } from '@bluebell/functions/domain/availability/freePeriods';
import { MINUTES_PER_DAY } from '@bluebell/functions/domain/time/durations';
import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { getDay, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { sortBy } from 'remeda';
import { formatPeriod } from '../../../manager/schedules/scheduleText';

// As many as fit two lines on a 360-point screen.
const MAX_PERIOD_COUNT = 5;

export function isWholeDay({ startMinute, endMinute }) {
  return endMinute - startMinute === MINUTES_PER_DAY;
}

/** A period reaches midnight where neither opening hours nor working hours are set. */
function formatFreePeriod(period) {
  if (isWholeDay(period)) return 'all day';
  if (period.startMinute === 0) return `until ${formatMinuteOfDay(period.endMinute)}`;
  if (period.endMinute === MINUTES_PER_DAY) return `from ${formatMinuteOfDay(period.startMinute)}`;
  return formatPeriod(period);
}

function formatFreePeriods(periods) {
  if (periods.length === 0) return 'No free time';
  const periodsByLength = sortBy(periods, [(period) => period.endMinute - period.startMinute, 'desc']);
  const shownPeriods = sortBy(periodsByLength.slice(0, MAX_PERIOD_COUNT), (period) => period.startMinute);
  const omittedCount = periods.length - shownPeriods.length;
  const text = `Free ${shownPeriods.map(formatFreePeriod).join(', ')}`;
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}

/** The time in `column` that can still be booked. Returns null for a past day and for a day off. */
export function formatFreeTime({ day, blocks, unavailablePeriods }, { now, timezone }) {
  const today = getDay(now, timezone);
  if (day < today || unavailablePeriods.some(isWholeDay)) return null;

  const bookedPeriods = blocks
    .filter(({ appointment }) => appointment.status !== 'cancelled')
    .map(({ startMinute, cleanupEndMinute }) => ({ startMinute, endMinute: cleanupEndMinute }));
  const fromMinute = day === today ? getMinuteOfDay(now, timezone) : 0;
  return formatFreePeriods(listFreePeriods([...unavailablePeriods, ...bookedPeriods], fromMinute));
}
