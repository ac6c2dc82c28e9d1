import { applySettlement } from '../invoices/invoiceRecord.js';
import { allocateOldestFirst, sumDebt } from './openInvoices.js';

export function toCollectionSource(collectionId) {
  return { kind: 'debtCollection', id: collectionId, label: 'Debt collected' };
}

export function planCollection({ openInvoices, input, collectionId }) {
  const { customerId, method } = input;
  const allocations = allocateOldestFirst(openInvoices, input.amount);
  const sharedFields = { customerId, collectionId, purpose: 'collection' };

  return {
    collection: {
      ...input,
      id: collectionId,
      debtAfter: sumDebt(openInvoices) - input.amount,
      allocations: allocations.map(({ invoice, amount }) => ({
        invoiceId: invoice.id,
        invoiceNumber: invoice.number,
        amount,
        debtAfter: invoice.debt - amount,
      })),
    },
    invoiceUpdates: allocations.map(({ invoice, amount }) => ({
      id: invoice.id,
      ...applySettlement(invoice, { paid: amount, debt: -amount }),
    })),
    posting: {
      event: 'collection',
      source: toCollectionSource(collectionId),
      payments: allocations.map(({ invoice, amount }) => ({
        ...sharedFields,
        invoiceId: invoice.id,
        method,
        amount,
        customerCardId: null,
      })),
      debtMoves: allocations.map(({ invoice, amount }) => ({
        ...sharedFields,
        invoiceId: invoice.id,
        amount: -amount,
      })),
    },
  };
}
