import { unique } from 'remeda';

/** Keeps the two fields that campaign audiences filter on, so that they need not read the history. */
export function recordCustomerVisit(store, customer, { day, serviceIds }) {
  store.update('customers', customer.id, {
    lastVisitDay: customer.lastVisitDay > day ? customer.lastVisitDay : day,
    serviceIds: unique([...customer.serviceIds, ...serviceIds]),
  });
}
