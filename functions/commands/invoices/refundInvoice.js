import { refundInvoiceSchema } from '../../domain/invoices/schemas.js';
import { formatMoney } from '../../domain/money/amountText.js';
import { formatCreditNoteTitle } from '../../domain/receipts/creditNoteReceipt.js';
import { planRefund } from '../../domain/refunds/planRefund.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { takeNextNumber } from '../checkout/takeNextNumber.js';
import { commitInvoicePlan } from './commitInvoicePlan.js';
import { loadInvoiceFacts } from './loadInvoiceFacts.js';

async function loadPlan({ store, input }) {
  const facts = await loadInvoiceFacts(store, input.id, ['payments', 'debtMoves', 'stockMoves']);
  return planRefund({ ...facts, input });
}

export default {
  schema: refundInvoiceSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ invoices: [input.id], counters: ['creditNotes'] }),
  loadPlan,

  async execute(context) {
    const { store, business, caller, input, now, today } = context;
    const [plan, number] = await Promise.all([loadPlan(context), takeNextNumber(store, 'creditNotes')]);
    const { creditNote, invoiceUpdates, posting } = plan;

    const id = store.create('creditNotes', { ...creditNote, number, staffId: caller.id, createdAt: now, day: today });
    const source = { kind: 'creditNote', id, label: formatCreditNoteTitle(number) };
    await commitInvoicePlan(context, { invoiceUpdates, posting: { ...posting, source } });
    logActivity(context, {
      action: 'refund',
      summary: `Refunded ${formatMoney(creditNote.total, business)} of Invoice ${creditNote.invoiceNumber}`,
      reason: input.reason,
      source,
    });
    return { id, number };
  },
};
