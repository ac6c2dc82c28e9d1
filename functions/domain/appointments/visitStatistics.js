import { pick } from 'remeda';

const COUNTED_STATUSES = ['completed', 'no_show', 'cancelled'];

/** Returns the `visitMoves` that count the appointment's status: `count` is 1 on entering it and -1 on an undo. */
export function planVisitMoves({ customerId, status, day }, count) {
  return COUNTED_STATUSES.includes(status) ? [{ customerId, status, day, count }] : [];
}

/** The customer's visit fields before a completion, which the appointment keeps for an undo. */
export function takeCustomerSnapshot(customer) {
  return pick(customer, ['visitCount', 'lastVisitDay', 'serviceIds']);
}

/** Returns the customer fields that undoing a completion restores, or null when a later visit has changed them. */
export function planCustomerRestore(customer, { day, customerSnapshot }) {
  const isLatestVisit = customer.visitCount === customerSnapshot.visitCount + 1 && customer.lastVisitDay === day;
  return isLatestVisit ? pick(customerSnapshot, ['lastVisitDay', 'serviceIds']) : null;
}
