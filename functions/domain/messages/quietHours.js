import { getMinuteOfDay } from '../time/zonedTime.js';

/** Customers get SMS only from `startMinute` until `endMinute` of the business's day. */
export const SMS_HOURS = { startMinute: 8 * 60, endMinute: 21 * 60 };

export function isInQuietHours(channel, instant, timezone) {
  if (channel !== 'sms') return false;
  const minuteOfDay = getMinuteOfDay(instant, timezone);
  return minuteOfDay < SMS_HOURS.startMinute || minuteOfDay >= SMS_HOURS.endMinute;
}
