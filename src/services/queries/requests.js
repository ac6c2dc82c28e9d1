const MAX_LISTED_REQUESTS = 100;

/** `staffId` narrows the query to one person, as the rules require of a practitioner. */
export function buildOpenRequestsQuery({ fromInstant, staffId }) {
  return {
    collection: 'appointments',
    where: [
      ['status', '==', 'requested'],
      ['start', '>=', fromInstant],
      ...(staffId ? [['staffId', '==', staffId]] : []),
    ],
    orderBy: [['start', 'asc']],
    limit: MAX_LISTED_REQUESTS,
    persist: 'recent',
  };
}
