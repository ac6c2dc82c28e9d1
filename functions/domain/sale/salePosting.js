import { mapValues } from 'remeda';
import { getLineStaffId, toInvoiceSource } from '../invoices/invoiceRecord.js';

export function toRevenueLine(invoice, line) {
  const { kind, refId, qty, tax, discount } = line;
  const cardPaid = line.coursePaid + line.prepaidPaid;
  const staffId = getLineStaffId(invoice, line);
  return { kind, refId, staffId, qty, revenue: line.total - cardPaid, cardPaid, tax, discount };
}

/** A customer counts once a day: as new on the day of their first invoice, and as returning on later days. */
function toRevenueEntry(invoice, account) {
  const { customerId, voucherId, day, lines } = invoice;
  const lastInvoiceDay = account?.lastInvoiceDay;
  return {
    customerId,
    voucherId,
    invoiceCount: 1,
    newCustomerCount: customerId && !lastInvoiceDay ? 1 : 0,
    returningCustomerCount: lastInvoiceDay && lastInvoiceDay !== day ? 1 : 0,
    lines: lines.map((line) => toRevenueLine(invoice, line)),
  };
}

function listCommissions({ lines, tipShares }) {
  const lineCommissions = lines.map(({ performerId, commission, name }, lineIndex) => ({
    staffId: performerId,
    amount: commission,
    purpose: 'commission',
    lineIndex,
    name,
  }));
  const tips = tipShares.map((share) => ({ ...share, purpose: 'tip', lineIndex: null, name: 'Tip' }));
  return [...lineCommissions, ...tips].filter((record) => record.amount > 0);
}

/** `account` is the customer's account before this invoice, if they have one. */
export function createSalePosting({ invoice, account, cardMoves, stockMoves }) {
  const { id: invoiceId, customerId, debt } = invoice;
  const recordsByLedger = {
    revenueEntries: [toRevenueEntry(invoice, account)],
    payments: [
      ...invoice.payments.map((payment) => ({ ...payment, customerId, purpose: 'sale' })),
      ...invoice.tipPayments.map((payment) => ({ ...payment, customerId, customerCardId: null, purpose: 'tip' })),
    ],
    debtMoves: debt > 0 ? [{ customerId, amount: debt, purpose: 'sale' }] : [],
    commissions: listCommissions(invoice),
    cardMoves,
    stockMoves,
  };
  return {
    event: 'sale',
    source: toInvoiceSource(invoice),
    ...mapValues(recordsByLedger, (records) => records.map((record) => ({ ...record, invoiceId }))),
  };
}
