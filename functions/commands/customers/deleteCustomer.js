import { idInputSchema } from '../../domain/fieldSchemas.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { eraseCustomer } from './eraseCustomer.js';

export default {
  schema: idInputSchema,
  permission: 'manageCustomers',
  listPrefetchIds: ({ input }) => ({ customers: [input.id], customerAccounts: [input.id] }),

  async execute(context) {
    const { id } = context.input;
    await eraseCustomer(context, id);
    logActivity(context, { action: 'deletion', summary: 'Deleted a customer' });
    return { id };
  },
};
