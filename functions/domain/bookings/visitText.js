import { formatDay, formatTime } from '../time/timeText.js';

/** "Tuesday 2 March at 10:00", in the business's time zone. */
export function formatVisitTime(appointment, business) {
  return `${formatDay(appointment.day, 'EEEE d MMMM')} at ${formatTime(appointment.start, business.timezone)}`;
}
