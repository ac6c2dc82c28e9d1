import { unique } from 'remeda';
import { sumAmounts } from '../money/arithmetic.js';
import { getLineStaffId } from './invoiceRecord.js';

/** `type` is `staff`, `item` or `method`. */
export function toFilterKey(type, value) {
  return `${type}:${value}`;
}

/** The value of `invoice.filterKeys`: one array, so that a single index serves every filter of the invoice list. */
export function listFilterKeys(invoice) {
  return unique([
    ...invoice.lines.map((line) => toFilterKey('staff', getLineStaffId(invoice, line))),
    ...invoice.lines.map((line) => toFilterKey('item', line.refId)),
    ...invoice.payments.map((payment) => toFilterKey('method', payment.method)),
    ...(sumAmounts(invoice.payments) < invoice.total ? [toFilterKey('method', 'account')] : []),
  ]);
}
