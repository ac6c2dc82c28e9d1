import { groupBy, sumBy } from 'remeda';
import { formatCardRemainder, formatCardValidity } from '../cards/cardText.js';
import { formatInvoiceTitle } from '../invoices/invoiceRecord.js';
import { formatMoney } from '../money/amountText.js';
import { sumAmounts } from '../money/arithmetic.js';
import { joinCaption } from '../text.js';
import { METHOD_LABELS } from './methodLabels.js';
import { compileSections, listReceiptFacts } from './receiptParts.js';

function createLineRow(line, { business, staffById }) {
  return {
    label: line.name,
    caption: joinCaption(
      line.qty !== 1 && `${line.qty} × ${formatMoney(line.unitPrice, business)}`,
      line.kind === 'service' && staffById[line.performerId]?.name,
      line.courseCardId && 'course session',
      line.refundedQty > 0 && `${line.refundedQty} refunded`,
    ),
    amount: line.subtotal,
  };
}

function listTaxRows({ lines, isTaxIncluded }) {
  const taxedLines = lines.filter((line) => line.tax > 0);
  return Object.entries(groupBy(taxedLines, (line) => line.taxRate)).map(([taxRate, rateLines]) => ({
    label: `${isTaxIncluded ? 'Includes tax' : 'Tax'} ${taxRate}%`,
    amount: sumBy(rateLines, (line) => line.tax),
  }));
}

/** The rows from the subtotal to the total. */
function listTotalRows(invoice) {
  const manualDiscount = sumBy(invoice.lines, (line) => line.manualDiscount);
  const taxRows = listTaxRows(invoice);
  const adjustmentRows = [
    manualDiscount > 0 && { label: 'Discount', amount: -manualDiscount },
    invoice.voucherCode && { label: `Voucher ${invoice.voucherCode}`, amount: manualDiscount - invoice.discount },
    ...(invoice.isTaxIncluded ? [] : taxRows),
  ].filter(Boolean);
  return [
    adjustmentRows.length > 0 && { label: 'Subtotal', amount: invoice.subtotal },
    ...adjustmentRows,
    { label: 'Total', amount: invoice.total, isTotal: true },
    ...(invoice.isTaxIncluded ? taxRows : []),
  ];
}

/** How the total was settled: at checkout, then by later collections, refunds and write-offs. */
function listSettlementRows(invoice) {
  if (invoice.status === 'void') return [];
  const netPaidLater = invoice.paid - sumAmounts(invoice.payments);
  return [
    ...invoice.payments.map(({ method, amount }) => ({ label: METHOD_LABELS[method], amount })),
    ...invoice.tipPayments.map(({ method, amount }) => ({ label: joinCaption('Tip', METHOD_LABELS[method]), amount })),
    invoice.change > 0 && { label: 'Change given', amount: invoice.change },
    netPaidLater !== 0 && { label: netPaidLater > 0 ? 'Paid later' : 'Paid back', amount: netPaidLater },
    invoice.refunded > 0 && { label: 'Credit notes', amount: invoice.refunded },
    invoice.writtenOff > 0 && { label: 'Written off', amount: invoice.writtenOff },
    invoice.debt > 0 && { label: 'Still to pay', amount: invoice.debt, isTotal: true },
  ];
}

function listCardRows(invoice, business) {
  if (invoice.status === 'void') return [];
  return invoice.cardsAfter.map((card) => ({
    label: card.name,
    caption: formatCardValidity(card),
    code: card.code,
    value: formatCardRemainder(card, business),
  }));
}

/** The totals and the payments, which the invoice's own screen shows too. */
export function listAmountSections(invoice, business) {
  return compileSections(
    [{ rows: listTotalRows(invoice) }, { title: 'Payment', rows: listSettlementRows(invoice) }],
    business,
  );
}

/** `context` is `{ business, customerName, staffById }`. */
export function buildInvoiceReceipt(invoice, context) {
  const { business } = context;
  const lineSection = { rows: invoice.lines.map((line) => createLineRow(line, context)) };
  const cardSection = { title: 'On your cards after this sale', rows: listCardRows(invoice, business) };
  return {
    title: formatInvoiceTitle(invoice.number),
    notice: invoice.status === 'void' ? 'Void: this sale was cancelled' : null,
    facts: listReceiptFacts(invoice, context),
    sections: compileSections([lineSection, ...listAmountSections(invoice, business), cardSection], business),
  };
}
