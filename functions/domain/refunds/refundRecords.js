import { createRevenueAdjustment, getLineStaffId } from '../invoices/invoiceRecord.js';
import { listPrepaidShares } from '../invoices/prepaidShares.js';
import { negate } from '../money/arithmetic.js';
import { negateStockMove } from '../posting/stockBalance.js';
import { prorateByQuantity } from '../quantity.js';

const NO_REFUND = { qty: 0, total: 0, tax: 0, discount: 0 };

/**
 * The balance that still pays the invoice is spread again over `linesAfter`. A refund that clears debt therefore also
 * changes lines that it does not refund, and leaves nothing counted for those that it refunds in full.
 */
export function createRefundRevenueEntry(invoice, { refundLines, linesAfter, netPrepaid, prepaidAmount }) {
  const sharesBefore = listPrepaidShares(invoice.lines, netPrepaid);
  const sharesAfter = listPrepaidShares(linesAfter, netPrepaid - prepaidAmount);
  const lines = invoice.lines.map((line, index) => {
    const { qty, total, tax, discount } = refundLines.find((refundLine) => refundLine.index === index) ?? NO_REFUND;
    const cardPaid = line.courseCardId ? total : sharesBefore[index] - sharesAfter[index];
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
  const changedLines = lines.filter(({ qty, cardPaid }) => qty !== 0 || cardPaid !== 0);
  return createRevenueAdjustment(invoice, changedLines);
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
