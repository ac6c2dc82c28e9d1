import { formatTime } from '../time/timeText.js';

export function formatInterval({ start, end }, timezone) {
  return `${formatTime(start, timezone)}–${formatTime(end, timezone)}`;
}

const FORMAT_BY_KIND = {
  appointment: ({ staffName, customerName, timeText }) => `${staffName} already has ${customerName} at ${timeText}.`,
  cleanup: ({ customerName, timeText }) => `That leaves no clean-up time next to ${customerName} at ${timeText}.`,
  closed: () => 'You are closed at that time.',
  off_duty: ({ staffName }) => `${staffName} does not work at that time.`,
  time_off: ({ staffName }) => `${staffName} has time off then.`,
  break: ({ staffName, timeText }) => `${staffName} has a break at ${timeText}.`,
  room: ({ serviceName, timeText }) => `No room or machine is free for ${serviceName} at ${timeText}.`,
};

/** `conflict` comes from the availability check, with `staffName` and, where it has a customer, `customerName` added. */
export function formatConflict(conflict, timezone) {
  return FORMAT_BY_KIND[conflict.kind]({ ...conflict, timeText: formatInterval(conflict, timezone) });
}
