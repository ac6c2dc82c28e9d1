import { planPaymentMethodCorrection } from '../../domain/invoices/planMethodCorrection.js';
import { correctPaymentMethodSchema } from '../../domain/invoices/schemas.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { commitInvoicePlan } from './commitInvoicePlan.js';
import { loadInvoiceFacts } from './loadInvoiceFacts.js';

async function loadPlan({ store, input }) {
  const facts = await loadInvoiceFacts(store, input.id, ['payments']);
  return planPaymentMethodCorrection({ ...facts, input });
}

export default {
  schema: correctPaymentMethodSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ invoices: [input.id] }),
  loadPlan,

  async execute(context) {
    const { id, fromMethod, toMethod, reason } = context.input;
    const plan = await loadPlan(context);
    const { source } = plan.posting;

    await commitInvoicePlan(context, plan);
    logActivity(context, {
      action: 'correction',
      summary: `Changed the payment of ${source.label} from ${fromMethod} to ${toMethod}`,
      reason,
      source,
    });
    return { id };
  },
};
