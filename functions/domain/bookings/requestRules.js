import { pick } from 'remeda';
import { UPCOMING_STATUSES } from '../appointments/statuses.js';
import { Refusal } from '../refusal.js';
import { isReadOnly } from '../subscription/status.js';
import { addDays } from '../time/days.js';
import { DAY_MS } from '../time/durations.js';

export const MAX_OPEN_REQUESTS = 3;
export const MAX_DAYS_AHEAD = 180;
const MAX_REQUESTS_PER_DAY = 10;

export function assertAcceptsRequests({ business, now }) {
  if (!business.onlineBooking) throw new Refusal('online_booking_off');
  if (isReadOnly(business, now)) throw new Refusal('online_booking_paused');
}

export function isBookableDay(day, today) {
  return today <= day && day <= addDays(today, MAX_DAYS_AHEAD);
}

/** The daily limit counts cancelled requests too, so that requesting and cancelling cannot flood the calendar. */
export function assertWithinRequestLimits({ openRequests, recentBookings, now }) {
  if (openRequests.length >= MAX_OPEN_REQUESTS) {
    throw new Refusal('too_many_open_requests', { limit: MAX_OPEN_REQUESTS });
  }
  if (recentBookings.filter((booking) => booking.createdAt > now - DAY_MS).length >= MAX_REQUESTS_PER_DAY) {
    throw new Refusal('too_many_requests_today', { limit: MAX_REQUESTS_PER_DAY });
  }
}

export function canRequesterCancel(appointment, now) {
  return UPCOMING_STATUSES.includes(appointment.status) && now < appointment.start;
}

/** The fields that a customer may see. The note is left out, because staff edit it. */
export function toCustomerBooking(appointment, { member, now }) {
  return {
    ...pick(appointment, ['id', 'status', 'start', 'end', 'staffId', 'items']),
    staffName: member.name,
    canCancel: canRequesterCancel(appointment, now),
  };
}
