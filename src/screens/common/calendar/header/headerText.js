import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { getWeekRange } from '@bluebell/functions/domain/time/days';
import { formatDay, formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { countBy } from 'remeda';

export function formatCalendarTitle({ day, view, today, isWide }) {
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  if (!isWide) return formatDay(day, isCurrentYear ? 'MMMM' : 'MMM yyyy');
  if (view === 'week') return formatDayRange(getWeekRange(day));
  return formatDay(day, isCurrentYear ? 'EEEE d MMMM' : 'EEE d MMMM yyyy');
}

export function formatAppointmentCounts(appointments) {
  const { cancelled: cancelledCount = 0, requested: requestCount } = countBy(appointments, ({ status }) => status);
  return joinCaption(
    formatCount(appointments.length - cancelledCount, 'appointment'),
    requestCount && formatCount(requestCount, 'request'),
  );
}
