import { getDayEnd, getDayStart } from '../time/zonedTime.js';
import { toFilterKey } from './filterKeys.js';

/** Firestore allows one `array-contains` condition, so only the first of these filters applies. */
function getFilterKey({ staffId, itemId, method }) {
  if (staffId) return toFilterKey('staff', staffId);
  if (itemId) return toFilterKey('item', itemId);
  return method ? toFilterKey('method', method) : null;
}

/** Selects invoices, newest first. Every filter is optional; `timezone` is needed with `fromDay` or `toDay`. */
export function buildInvoicesQuery(filters, timezone) {
  const { customerId, status, fromDay, toDay } = filters;
  const filterKey = getFilterKey(filters);
  return {
    collection: 'invoices',
    where: [
      customerId && ['customerId', '==', customerId],
      status && ['status', '==', status],
      filterKey && ['filterKeys', 'array-contains', filterKey],
      fromDay && ['createdAt', '>=', getDayStart(fromDay, timezone)],
      toDay && ['createdAt', '<', getDayEnd(toDay, timezone)],
    ].filter(Boolean),
    orderBy: [['createdAt', 'desc']],
  };
}
