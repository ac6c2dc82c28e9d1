import { planVoid } from '../../domain/invoices/planVoid.js';
import { voidInvoiceSchema } from '../../domain/invoices/schemas.js';
import { formatMoney } from '../../domain/money/amountText.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { commitInvoicePlan } from './commitInvoicePlan.js';
import { loadInvoiceFacts } from './loadInvoiceFacts.js';

// Cash entries are absent because each reversed payment posts its own.
const REVERSED_LEDGERS = ['revenueEntries', 'payments', 'debtMoves', 'cardMoves', 'stockMoves', 'commissions'];

export default {
  schema: voidInvoiceSchema,
  permission: 'manageSales',

  async execute(context) {
    const { store, business, caller, input, now } = context;
    const facts = await loadInvoiceFacts(store, input.id, REVERSED_LEDGERS);
    const { invoice } = facts;
    if (invoice.status === 'void') return { id: invoice.id };

    const plan = planVoid({ ...facts, input });
    await commitInvoicePlan(context, plan);
    store.update('invoices', invoice.id, { voided: { at: now, byStaffId: caller.id, reason: input.reason } });
    invoice.appointmentIds.forEach((id) => store.update('appointments', id, { invoiceId: null }));
    logActivity(context, {
      action: 'void',
      summary: `Voided ${plan.posting.source.label} for ${formatMoney(invoice.total, business)}`,
      reason: input.reason,
      source: plan.posting.source,
    });
    return { id: invoice.id };
  },
};
