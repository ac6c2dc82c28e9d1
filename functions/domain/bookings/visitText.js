import { formatPhone } from '../phone.js';
import { formatDay, formatTime } from '../time/timeText.js';

/** "Tuesday 2 March at 10:00", in the business's time zone. */
export function formatVisitTime(appointment, business) {
  return `${formatDay(appointment.day, 'EEEE d MMMM')} at ${formatTime(appointment.start, business.timezone)}`;
}

/** The business's name, address and phone, one per line, for the end of an e-mail. */
export function formatSignature({ name, address, phone, country }) {
  return [name, address, formatPhone(phone, country)].filter(Boolean).join('\n');
}
