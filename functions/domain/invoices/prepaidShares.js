import { allocateAmount } from '../money/arithmetic.js';
import { acceptsVoucherAndPrepaid } from '../sale/cartLines.js';

/** The part of each of an invoice's `lines` that is not refunded and that prepaid balance may pay. */
export function listPrepaidWeights(lines) {
  return lines.map((line) => (acceptsVoucherAndPrepaid(line) ? line.total - line.refundedAmount : 0));
}

/** Each line's share of the balance that still pays the invoice. Until a refund, that is its `prepaidPaid`. */
export function listPrepaidShares(lines, netPrepaid) {
  return allocateAmount(netPrepaid, listPrepaidWeights(lines));
}
