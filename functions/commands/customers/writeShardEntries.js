import { groupBy, mapToObj } from 'remeda';
import { getShardId } from '../../domain/customers/directory.js';
import { DELETE_FIELD } from '../../pipeline/BusinessStore.js';

/** Stores `packEntry(customer)` in each customer's shard of `collection`, and removes a deleted customer's entry. */
export function writeShardEntries(store, customers, { collection, packEntry }) {
  for (const [shardId, shardCustomers] of Object.entries(groupBy(customers, (customer) => getShardId(customer.id)))) {
    const entries = mapToObj(shardCustomers, (customer) => [
      customer.id,
      customer.deletedAt ? DELETE_FIELD : packEntry(customer),
    ]);
    store.merge(collection, shardId, { entries });
  }
}
