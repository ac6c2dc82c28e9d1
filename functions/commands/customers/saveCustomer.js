import { planCustomer } from '../../domain/customers/customerRecord.js';
import { saveCustomerSchema } from '../../domain/customers/schemas.js';
import { assertPermission } from '../../domain/permissions.js';
import { writeCustomer } from './writeCustomer.js';

export default {
  schema: saveCustomerSchema,
  permission: 'addCustomers',
  listPrefetchIds: ({ input }) => ({ customers: [input.id] }),

  async execute({ store, business, caller, input, now }) {
    const { id: existingId, ...fields } = input;
    if (existingId) assertPermission(caller, 'manageCustomers');

    const existing = await store.getIfGiven('customers', existingId);
    const id = existingId ?? store.createId();
    writeCustomer(store, id, planCustomer({ existing, fields, country: business.country, now }));
    return { id };
  },
};
