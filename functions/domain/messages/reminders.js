import { formatVisitTime } from '../bookings/visitText.js';
import { formatEmailFooter } from '../business/businessText.js';
import { formatPhone } from '../phone.js';
import { addDays } from '../time/days.js';
import { HOUR_MS } from '../time/durations.js';
import { getDay, getInstant, getMinuteOfDay } from '../time/zonedTime.js';
import { findContactProblem } from './contact.js';
import { isInQuietHours, SMS_HOURS } from './quietHours.js';

const MIN_NOTICE_MS = HOUR_MS;
const EVENING_MINUTE = SMS_HOURS.endMinute - 60;
// The longest that a reminder moves back: from 8:00 to 20:00 the day before, on the night that clocks go back.
const MAX_ADVANCE_MS = 13 * HOUR_MS;

/** A reminder that falls in quiet hours waits for the morning, or goes the evening before if that is too late. */
export function getReminderTime(start, { reminders, timezone }) {
  const plannedTime = start - reminders.hoursBefore * HOUR_MS;
  if (!isInQuietHours(reminders.channel, plannedTime, timezone)) return plannedTime;

  const isBeforeMidnight = getMinuteOfDay(plannedTime, timezone) >= SMS_HOURS.endMinute;
  const morningDay = addDays(getDay(plannedTime, timezone), isBeforeMidnight ? 1 : 0);
  const morningTime = getInstant(morningDay, SMS_HOURS.startMinute, timezone);
  if (start - morningTime >= MIN_NOTICE_MS) return morningTime;
  return getInstant(addDays(morningDay, -1), EVENING_MINUTE, timezone);
}

/** The latest start of an appointment whose reminder can be due at `now`. */
export function getReminderHorizon({ reminders }, now) {
  return now + reminders.hoursBefore * HOUR_MS + (reminders.channel === 'sms' ? MAX_ADVANCE_MS : 0);
}

/** Identifies what a reminder announced, so that a move or another customer makes a new one due. */
export function getReminderKey({ start, customerId }) {
  return `${start}_${customerId}`;
}

export function isReminderDue(appointment, business, now) {
  if (appointment.status !== 'confirmed' || appointment.reminderKey === getReminderKey(appointment)) return false;
  if (isInQuietHours(business.reminders.channel, now, business.timezone)) return false;
  return getReminderTime(appointment.start, business) <= now && now < appointment.start;
}

/** SMS falls back to e-mail. Returns null for a customer whom neither reaches. */
export function chooseReminderChannel(customer, { business, now, isSmsAvailable }) {
  const channels = business.reminders.channel === 'sms' && isSmsAvailable ? ['sms', 'email'] : ['email'];
  return channels.find((channel) => !findContactProblem(customer, { channel, business, now })) ?? null;
}

/** Names no service, because a lock screen shows the text and a treatment can be private. */
export function composeReminder({ appointment, business, channel }) {
  const reminder = `Reminder: your appointment at ${business.name} is on ${formatVisitTime(appointment, business)}.`;
  const contactText = business.phone ? ` To change it, call ${formatPhone(business.phone, business.country)}.` : '';
  if (channel === 'sms') return { text: reminder + contactText };
  return {
    subject: `Reminder: your appointment at ${business.name}`,
    text: `${reminder}${contactText}\n\n${formatEmailFooter(business)}`,
  };
}
