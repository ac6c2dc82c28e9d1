import { planCustomerDeletion } from '../../domain/customers/customerRecord.js';
import { idInputSchema } from '../../domain/fieldSchemas.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { eraseChart } from '../clinical/eraseChart.js';
import { writeCustomer } from './writeCustomer.js';

export default {
  schema: idInputSchema,
  permission: 'manageCustomers',

  async execute(context) {
    const { store, input, today, now } = context;
    const [customer, account, cards] = await Promise.all([
      store.getRequired('customers', input.id),
      store.get('customerAccounts', input.id),
      store.query({
        collection: 'cards',
        where: [
          ['customerId', '==', input.id],
          ['status', '==', 'active'],
        ],
      }),
    ]);

    writeCustomer(store, customer.id, planCustomerDeletion({ customer, account, cards, today, now }));
    await eraseChart(store, customer.id);
    logActivity(context, { action: 'deletion', summary: 'Deleted a customer' });
    return { id: customer.id };
  },
};
