import { createRevenueAdjustment, getLineStaffId } from '../invoices/invoiceRecord.js';
import { allocateAmount, negate } from '../money/arithmetic.js';
import { negateStockMove } from '../posting/stockBalance.js';
import { prorateByQuantity } from '../quantity.js';
import { getPrepaidWeight } from './splitRefund.js';

export function createRefundRevenueEntry({ invoice, refundLines, prepaidAmount }) {
  const prepaidShares = allocateAmount(prepaidAmount, refundLines.map(getPrepaidWeight));
  const lines = refundLines.map(({ line, qty, total, tax, discount }, index) => {
    const cardPaid = line.courseCardId ? total : prepaidShares[index];
    return {
      kind: line.kind,
      refId: line.refId,
      staffId: getLineStaffId(invoice, line),
      qty: negate(qty),
      revenue: cardPaid - total,
      cardPaid: negate(cardPaid),
      tax: negate(tax),
      discount: negate(discount),
    };
  });
  return createRevenueAdjustment(invoice, lines);
}

/** Goods return at the value at which they left, so that a refund does not shift the average cost. */
export function listRestockMoves({ invoice, refundLines, stockMoves }) {
  return refundLines
    .filter((refundLine) => refundLine.restock)
    .map(({ line, index, qty }) => {
      const { value } = negateStockMove(stockMoves.find((move) => move.lineIndex === index && move.qty < 0));
      return {
        invoiceId: invoice.id,
        lineIndex: index,
        productId: line.refId,
        qty,
        reason: 'sale',
        ...(value === undefined ? {} : { value: prorateByQuantity(value, qty, line.qty) }),
      };
    });
}

export function listCommissionReversals({ invoice, refundLines }) {
  return refundLines
    .filter((refundLine) => refundLine.commission > 0)
    .map(({ line, index, commission }) => ({
      invoiceId: invoice.id,
      lineIndex: index,
      name: line.name,
      staffId: line.performerId,
      amount: negate(commission),
      purpose: 'commission',
    }));
}
