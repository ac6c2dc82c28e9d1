// Query descriptors for the facts that a filter needs beyond the packed contacts.
import { addDays } from '../time/days.js';
import { getAbsenceCutoff, hasCardCondition } from './audience.js';

const CARD_FIELDS = ['customerId', 'kind', 'status', 'sessionsLeft', 'balance', 'expiresAt'];

function buildVisitQuery(...where) {
  return { collection: 'customers', where, select: ['lastVisitDay', 'serviceIds', 'createdAt'] };
}

/** Finds every customer whose visits affect `filter`. For the others, it gives the same answer without their visits. */
export function listVisitQueries(filter, { business, today }) {
  if (filter.serviceId) return [buildVisitQuery(['serviceIds', 'array-contains', filter.serviceId])];
  if (!filter.noVisitDays) return [];

  const { cutoffDay, cutoffTime } = getAbsenceCutoff(filter.noVisitDays, { business, today });
  return [
    buildVisitQuery(['lastVisitDay', '>', cutoffDay]),
    // A back-dated visit can precede the day on which its customer was added.
    buildVisitQuery(['createdAt', '>=', cutoffTime], ['lastVisitDay', '<=', cutoffDay]),
  ];
}

/** Finds every card that can pass `matchesCardConditions`. */
export function listCardQueries(filter, today) {
  if (!hasCardCondition(filter)) return [];
  const endConditions = filter.cardEndingDays ? [['expiresAt', '<=', addDays(today, filter.cardEndingDays)]] : [];
  return [{ collection: 'cards', where: [['status', '==', 'active'], ...endConditions], select: CARD_FIELDS }];
}
