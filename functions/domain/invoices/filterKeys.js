import { unique } from 'remeda';

/** `type` is `staff`, `item` or `method`. */
export function toFilterKey(type, value) {
  return `${type}:${value}`;
}

/** The value of `invoice.filterKeys`: one array, so that a single index serves every filter of the invoice list. */
export function listFilterKeys({ lines, payments, staffId, total }) {
  const paidAtCheckout = payments.reduce((sum, payment) => sum + payment.amount, 0);
  return unique([
    ...lines.map((line) => toFilterKey('staff', line.performerId ?? staffId)),
    ...lines.map((line) => toFilterKey('item', line.refId)),
    ...payments.map((payment) => toFilterKey('method', payment.method)),
    ...(paidAtCheckout < total ? [toFilterKey('method', 'account')] : []),
  ]);
}
