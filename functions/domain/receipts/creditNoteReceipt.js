import { formatInvoiceTitle } from '../invoices/invoiceRecord.js';
import { joinCaption } from '../text.js';
import { METHOD_LABELS } from './methodLabels.js';
import { compileSections, listReceiptFacts } from './receiptParts.js';

export function formatCreditNoteTitle(number) {
  return `Credit note ${number}`;
}

export function buildCreditNoteReceipt(creditNote, context) {
  const { lines, total, tax, debtCleared, payments } = creditNote;
  const sections = [
    {
      rows: lines.map((line) => ({
        label: line.name,
        caption: joinCaption(line.qty !== 1 && `× ${line.qty}`, line.kind === 'card' && 'unused part'),
        amount: line.total,
      })),
    },
    { rows: [{ label: 'Refunded', amount: total, isTotal: true }, tax > 0 && { label: 'Includes tax', amount: tax }] },
    {
      title: 'Given back as',
      rows: [
        debtCleared > 0 && { label: 'Debt cleared', amount: debtCleared },
        ...payments.map(({ method, amount }) => ({ label: METHOD_LABELS[method], amount })),
      ],
    },
  ];
  return {
    title: formatCreditNoteTitle(creditNote.number),
    facts: [
      ...listReceiptFacts(creditNote, context),
      { label: 'For', value: formatInvoiceTitle(creditNote.invoiceNumber) },
      { label: 'Reason', value: creditNote.reason },
    ],
    sections: compileSections(sections, context.business),
  };
}
