import { writeContacts } from '../../campaigns/contactStore.js';
import { packEntry } from '../../domain/customers/directory.js';
import { writeShardEntries } from './writeShardEntries.js';

/** Writes customers together with their directory entries and campaign contacts, so that these never disagree. */
export function writeCustomers(store, customers) {
  customers.forEach((customer) => store.set('customers', customer.id, customer));
  writeShardEntries(store, customers, { collection: 'customerDirectory', packEntry });
  writeContacts(store, customers);
}

export function writeCustomer(store, id, customer) {
  writeCustomers(store, [{ ...customer, id }]);
}
