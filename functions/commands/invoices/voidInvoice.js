import { idWithReasonSchema } from '../../domain/fieldSchemas.js';
import { planVoid } from '../../domain/invoices/planVoid.js';
import { formatMoney } from '../../domain/money/amountText.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { commitInvoicePlan } from './commitInvoicePlan.js';
import { loadInvoiceFacts } from './loadInvoiceFacts.js';

// Cash entries are absent because each reversed payment posts its own.
const REVERSED_LEDGERS = ['revenueEntries', 'payments', 'debtMoves', 'cardMoves', 'stockMoves', 'commissions'];
const LATEST_INVOICE_COUNT = 5;

async function loadLatestInvoices(store, invoiceId) {
  const { customerId } = await store.getRequired('invoices', invoiceId);
  if (!customerId) return [];
  return store.query({
    collection: 'invoices',
    where: [
      ['customerId', '==', customerId],
      ['status', 'in', ['paid', 'partial']],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: LATEST_INVOICE_COUNT,
  });
}

async function loadFacts({ store, input }) {
  const [facts, latestInvoices] = await Promise.all([
    loadInvoiceFacts(store, input.id, REVERSED_LEDGERS),
    loadLatestInvoices(store, input.id),
  ]);
  return { ...facts, latestInvoices, input };
}

export default {
  schema: idWithReasonSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ invoices: [input.id] }),
  loadPlan: async (context) => planVoid(await loadFacts(context)),

  async execute(context) {
    const { store, business, caller, input, now } = context;
    const facts = await loadFacts(context);
    const { invoice } = facts;
    if (invoice.status === 'void') return { id: invoice.id };

    const plan = planVoid(facts);
    await commitInvoicePlan(context, plan);
    store.update('invoices', invoice.id, { voided: { at: now, byStaffId: caller.id, reason: input.reason } });
    invoice.appointmentIds.forEach((id) => store.update('appointments', id, { invoiceId: null }));
    if (plan.accountFields) store.merge('customerAccounts', invoice.customerId, plan.accountFields);
    logActivity(context, {
      action: 'void',
      summary: `Voided ${plan.posting.source.label} for ${formatMoney(invoice.total, business)}`,
      reason: input.reason,
      source: plan.posting.source,
    });
    return { id: invoice.id };
  },
};
