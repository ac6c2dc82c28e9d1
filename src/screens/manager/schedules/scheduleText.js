import { addDays } from '@bluebell/functions/domain/time/days';
import { formatDay, formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';

const REFERENCE_MONDAY = '2024-01-01';

export function formatWeekday(weekday, pattern = 'EEEE') {
  return formatDay(addDays(REFERENCE_MONDAY, weekday - 1), pattern);
}

export function formatPeriod({ startMinute, endMinute }) {
  return `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;
}
