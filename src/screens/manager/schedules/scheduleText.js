import { joinCaption } from '@bluebell/functions/domain/text';
import { addDays } from '@bluebell/functions/domain/time/days';
import { formatDay, formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';

const REFERENCE_MONDAY = '2024-01-01';
const LABEL_BY_PERIOD_KIND = { closed: 'Closed', time_off: 'Time off', off_duty: 'Not working', break: 'Break' };

export function formatWeekday(weekday, pattern = 'EEEE') {
  return formatDay(addDays(REFERENCE_MONDAY, weekday - 1), pattern);
}

export function formatPeriod({ startMinute, endMinute }) {
  return `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;
}

export function formatUnavailablePeriod({ kind, note }) {
  return joinCaption(LABEL_BY_PERIOD_KIND[kind], note);
}
