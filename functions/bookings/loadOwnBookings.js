import { MAX_OPEN_REQUESTS, toCustomerBooking } from '../domain/bookings/requestRules.js';

const MAX_LISTED_BOOKINGS = 100;

/** The bookings that the requester made last, newest first. */
export function loadRecentBookings({ store, requester }) {
  return store.query({
    collection: 'appointments',
    where: [['requesterId', '==', requester.uid]],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_LISTED_BOOKINGS,
  });
}

/** A request whose time has passed unanswered no longer counts as open. */
export function loadOpenRequests({ store, requester, now }) {
  return store.query({
    collection: 'appointments',
    where: [
      ['requesterId', '==', requester.uid],
      ['status', '==', 'requested'],
      ['start', '>', now],
    ],
    limit: MAX_OPEN_REQUESTS,
  });
}

export async function describeBooking({ store, now }, appointment) {
  return toCustomerBooking(appointment, { member: await store.get('staff', appointment.staffId), now });
}
