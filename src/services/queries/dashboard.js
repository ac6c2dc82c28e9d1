export function buildTodayTotalsQuery(today) {
  return { collection: 'dayTotals', id: today };
}

/** `staffId` narrows the query to one person, as the rules require of a practitioner. */
export function buildTodayAppointmentsQuery({ today, staffId }) {
  return {
    collection: 'appointments',
    where: [['day', '==', today], ...(staffId ? [['staffId', '==', staffId]] : [])],
    persist: 'recent',
  };
}
