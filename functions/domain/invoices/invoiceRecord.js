import { mapValues } from 'remeda';
import { Refusal } from '../refusal.js';

/** An imported debt is the only invoice whose `number` is null. */
export function formatInvoiceTitle(number) {
  return number === null ? 'Opening debt' : `Invoice ${number}`;
}

export function toInvoiceSource(invoice) {
  return { kind: 'invoice', id: invoice.id, label: formatInvoiceTitle(invoice.number) };
}

export function getInvoiceLine(invoice, index) {
  if (index >= invoice.lines.length) throw new Refusal('line_not_found', { index });
  return invoice.lines[index];
}

/** A line without a performer counts towards the cashier's revenue. */
export function getLineStaffId(invoice, line) {
  return line.performerId ?? invoice.staffId;
}

/** Checks quantities, because the refund of a fully discounted line has an amount of 0. */
export function hasRefund(invoice) {
  return invoice.lines.some((line) => line.refundedQty > 0);
}

export function assertNotVoid(invoice) {
  if (invoice.status === 'void') throw new Refusal('invoice_void');
}

/**
 * Adds `deltas` to the invoice's `paid`, `debt`, `writtenOff` and `refunded`, which always sum to its `total`.
 * Returns the changed fields with the resulting status.
 */
export function applySettlement(invoice, deltas) {
  const fields = mapValues(deltas, (delta, fieldName) => invoice[fieldName] + delta);
  return { ...fields, status: fields.debt > 0 ? 'partial' : 'paid' };
}

/** A revenue entry that changes an invoice's figures without counting as an invoice, a customer or a voucher use. */
export function createRevenueAdjustment(invoice, lines) {
  return {
    invoiceId: invoice.id,
    customerId: invoice.customerId,
    voucherId: null,
    invoiceCount: 0,
    newCustomerCount: 0,
    returningCustomerCount: 0,
    lines,
  };
}
