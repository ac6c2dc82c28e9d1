import { applySettlement, formatInvoiceTitle } from '../invoices/invoiceRecord.js';
import { allocateOldestFirst } from './openInvoices.js';

export function planWriteOff({ openInvoices, input }) {
  const allocations = allocateOldestFirst(openInvoices, input.amount);

  return {
    invoiceUpdates: allocations.map(({ invoice, amount }) => ({
      id: invoice.id,
      ...applySettlement(invoice, { writtenOff: amount, debt: -amount }),
    })),
    posting: {
      event: 'write_off',
      note: input.reason,
      debtMoves: allocations.map(({ invoice, amount }) => ({
        customerId: input.customerId,
        invoiceId: invoice.id,
        amount: -amount,
        purpose: 'write_off',
        refKind: 'invoice',
        refId: invoice.id,
        refLabel: formatInvoiceTitle(invoice.number),
      })),
    },
  };
}
