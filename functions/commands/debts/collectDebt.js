import { buildOpenInvoicesQuery } from '../../domain/debts/openInvoices.js';
import { planCollection } from '../../domain/debts/planCollection.js';
import { collectDebtSchema } from '../../domain/debts/schemas.js';
import { commitInvoicePlan } from '../invoices/commitInvoicePlan.js';

export default {
  schema: collectDebtSchema,
  permission: 'manageSales',

  async execute(context) {
    const { store, caller, input, now, today } = context;
    const openInvoices = await store.query(buildOpenInvoicesQuery(input.customerId));
    const plan = planCollection({ openInvoices, input, collectionId: store.createId() });

    const id = store.create('debtCollections', { ...plan.collection, staffId: caller.id, createdAt: now, day: today });
    await commitInvoicePlan(context, plan);
    return { id };
  },
};
