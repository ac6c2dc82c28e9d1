export const SUBSCRIPTION_EVENTS_QUERY = { collection: 'subscriptionEvents', orderBy: [['at', 'desc']] };
export const ANY_APPOINTMENT_QUERY = { collection: 'appointments', limit: 1 };
export const ANY_INVOICE_QUERY = { collection: 'invoices', limit: 1 };

/** `toInstant` is exclusive. A null `action` or `staffId` matches all. */
export function buildActivityQuery({ fromInstant, toInstant, action, staffId }) {
  const where = [
    ['at', '>=', fromInstant],
    ['at', '<', toInstant],
  ];
  if (action) where.push(['action', '==', action]);
  if (staffId) where.push(['byStaffId', '==', staffId]);
  return { collection: 'activity', where, orderBy: [['at', 'desc']] };
}
