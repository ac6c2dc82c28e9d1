import { groupBy, mapToObj } from 'remeda';
import { getShardId, packEntry } from '../../domain/customers/directory.js';
import { DELETE_FIELD } from '../../pipeline/BusinessStore.js';

/** Writes customers together with their directory entries, so that the two never disagree. */
export function writeCustomers(store, customers) {
  customers.forEach((customer) => store.set('customers', customer.id, customer));
  for (const [shardId, shardCustomers] of Object.entries(groupBy(customers, (customer) => getShardId(customer.id)))) {
    const entries = mapToObj(shardCustomers, (customer) => [
      customer.id,
      customer.deletedAt ? DELETE_FIELD : packEntry(customer),
    ]);
    store.merge('customerDirectory', shardId, { entries });
  }
}

export function writeCustomer(store, id, customer) {
  writeCustomers(store, [{ ...customer, id }]);
}
