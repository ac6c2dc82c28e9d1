export function buildCustomerQuery(id) {
  return { collection: 'customers', id, persist: 'recent' };
}

export function buildCustomerAccountQuery(customerId) {
  return { collection: 'customerAccounts', id: customerId, persist: 'recent' };
}

/** `staffId` narrows the query to one person, as the rules require of a practitioner. */
export function buildCustomerVisitsQuery({ customerId, staffId }) {
  return {
    collection: 'appointments',
    where: [['customerId', '==', customerId], ...(staffId ? [['staffId', '==', staffId]] : [])],
    orderBy: [['start', 'desc']],
    persist: 'recent',
  };
}
