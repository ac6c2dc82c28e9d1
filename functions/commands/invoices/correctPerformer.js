import { assertCanPerform } from '../../domain/clinical/licence.js';
import { getInvoiceLine } from '../../domain/invoices/invoiceRecord.js';
import { planPerformerCorrection } from '../../domain/invoices/planPerformerCorrection.js';
import { correctPerformerSchema } from '../../domain/invoices/schemas.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { commitInvoicePlan } from './commitInvoicePlan.js';
import { loadInvoiceFacts } from './loadInvoiceFacts.js';

async function loadPlan({ store, input }) {
  const line = getInvoiceLine(await store.getRequired('invoices', input.id), input.index);
  const [{ invoice, records }, service, member, profile, payRates] = await Promise.all([
    loadInvoiceFacts(store, input.id, ['revenueEntries', 'commissions']),
    line.kind === 'service' && store.getRequired('services', line.refId),
    store.getRequired('staff', input.performerId),
    store.get('practitionerProfiles', input.performerId),
    store.get('payRates', input.performerId),
  ]);
  if (service) assertCanPerform({ service, member, profile, day: invoice.day });
  return {
    ...planPerformerCorrection({ invoice, records, commissionRates: payRates?.commissionRates, input }),
    summary: `Credited ${line.name} on Invoice ${invoice.number} to ${member.name}`,
  };
}

export default {
  schema: correctPerformerSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({
    invoices: [input.id],
    staff: [input.performerId],
    practitionerProfiles: [input.performerId],
    payRates: [input.performerId],
  }),
  loadPlan,

  async execute(context) {
    const { id, reason } = context.input;
    const plan = await loadPlan(context);

    await commitInvoicePlan(context, plan);
    logActivity(context, { action: 'correction', summary: plan.summary, reason, source: plan.posting.source });
    return { id };
  },
};
