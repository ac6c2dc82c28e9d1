import { getShardId, packEntry } from '../../domain/customers/directory.js';
import { DELETE_FIELD } from '../../pipeline/BusinessStore.js';

/** Writes a customer together with their directory entry, so that the two never disagree. */
export function writeCustomer(store, id, customer) {
  store.set('customers', id, customer);
  const entry = customer.deletedAt ? DELETE_FIELD : packEntry(customer);
  store.merge('customerDirectory', getShardId(id), { entries: { [id]: entry } });
}
