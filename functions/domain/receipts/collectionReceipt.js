import { formatInvoiceTitle } from '../invoices/invoiceRecord.js';
import { formatMoney } from '../money/amountText.js';
import { METHOD_LABELS } from './methodLabels.js';
import { compileSections, listReceiptFacts } from './receiptParts.js';

export function buildCollectionReceipt(collection, context) {
  const sections = [
    {
      rows: collection.allocations.map(({ invoiceId, invoiceNumber, amount, debtAfter }) => ({
        label: formatInvoiceTitle(invoiceNumber),
        caption: debtAfter > 0 ? `${formatMoney(debtAfter, context.business)} left to pay` : 'Paid in full',
        amount,
        source: { refKind: 'invoice', refId: invoiceId },
      })),
    },
    {
      rows: [
        { label: 'Received', amount: collection.amount, isTotal: true },
        { label: 'Paid by', value: METHOD_LABELS[collection.method] },
        { label: 'Debt after this payment', amount: collection.debtAfter },
      ],
    },
  ];
  return {
    title: 'Payment receipt',
    facts: listReceiptFacts(collection, context),
    sections: compileSections(sections, context.business),
  };
}
