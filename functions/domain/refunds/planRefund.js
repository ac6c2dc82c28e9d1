import { partition, sumBy } from 'remeda';
import { appendCancelMoves, listIssuedCardIds } from '../invoices/cardReturns.js';
import { applySettlement, assertNotVoid } from '../invoices/invoiceRecord.js';
import { negate } from '../money/arithmetic.js';
import { reverseRecords } from '../posting/ledgers.js';
import { sumQuantities } from '../quantity.js';
import { Refusal } from '../refusal.js';
import { priceRefundLine, resolveRefundRequest } from './refundLines.js';
import { createRefundRevenueEntry, listCommissionReversals, listRestockMoves } from './refundRecords.js';
import { splitRefund } from './splitRefund.js';

function createReturnMove(invoice, fields) {
  return { invoiceId: invoice.id, purpose: 'use', ...fields };
}

function markRefundedLines(invoice, refundLines) {
  return invoice.lines.map((line, lineIndex) => {
    const refundLine = refundLines.find(({ index }) => index === lineIndex);
    if (!refundLine) return line;
    return {
      ...line,
      refundedQty: sumQuantities([line.refundedQty, refundLine.qty]),
      refundedAmount: line.refundedAmount + refundLine.total,
    };
  });
}

/** Computes the amounts of a refund: its priced lines, the debt that it clears and the payments that it returns. */
function computeRefund({ invoice, records, cardsById, input }) {
  const requests = input.lines.map((request) => resolveRefundRequest(invoice, request));
  const sessionReturns = requests
    .filter(({ line }) => line.courseCardId)
    .map(({ line, qty }) => createReturnMove(invoice, { cardId: line.courseCardId, cardKind: 'course', delta: qty }));
  const refundLines = requests.map((request) =>
    priceRefundLine(request, { cardsById, sessionReturns, preferredCardId: input.cardId }),
  );

  const [courseLines, payableLines] = partition(refundLines, ({ line }) => line.courseCardId !== null);
  const split = splitRefund({
    invoice,
    refundLines: payableLines,
    payments: records.payments.filter((payment) => payment.purpose !== 'tip'),
    debt: invoice.debt + invoice.writtenOff,
    method: input.method,
  });
  const courseReturns = courseLines
    .filter(({ total }) => total > 0)
    .map(({ line, total }) => ({ method: 'course', customerCardId: line.courseCardId, amount: total }));
  const linesAfter = markRefundedLines(invoice, refundLines);
  return { ...split, refundLines, linesAfter, sessionReturns, returns: [...courseReturns, ...split.returns] };
}

function createPosting({ invoice, records, cardsById, input }, refund) {
  const { refundLines, sessionReturns, debtCleared, returns } = refund;
  const sharedFields = { invoiceId: invoice.id, customerId: invoice.customerId, purpose: 'sale' };
  const writeOffs = records.debtMoves.filter((move) => move.purpose === 'write_off');
  const balanceReturns = returns
    .filter(({ method }) => method === 'prepaid')
    .map(({ customerCardId, amount }) =>
      createReturnMove(invoice, { cardId: customerCardId, cardKind: 'prepaid', delta: amount }),
    );

  return {
    event: 'refund',
    note: input.reason,
    revenueEntries: [createRefundRevenueEntry(invoice, refund)],
    payments: returns.map((payment) => ({ ...sharedFields, ...payment, amount: negate(payment.amount) })),
    debtMoves: [
      ...reverseRecords({ debtMoves: writeOffs }).debtMoves,
      ...(debtCleared > 0 ? [{ ...sharedFields, amount: negate(debtCleared) }] : []),
    ],
    cardMoves: appendCancelMoves({
      returnMoves: [...sessionReturns, ...balanceReturns],
      cancelledCardIds: refundLines.flatMap((refundLine) => refundLine.cancelledCardIds),
      cardsById,
      invoiceId: invoice.id,
    }),
    stockMoves: listRestockMoves({ invoice, refundLines, stockMoves: records.stockMoves }),
    commissions: listCommissionReversals({ invoice, refundLines }),
  };
}

/** The returned posting has no `source`: the command adds it once the credit note has its number. */
export function planRefund(facts) {
  const { invoice, input } = facts;
  assertNotVoid(invoice);
  if (input.cardId && !listIssuedCardIds(invoice).includes(input.cardId)) {
    throw new Refusal('not_found', { collection: 'cards', id: input.cardId });
  }

  const refund = computeRefund(facts);
  const { refundLines, debtCleared, returns } = refund;
  const refundTotal = sumBy(refundLines, ({ total }) => total);
  const settlement = applySettlement(invoice, {
    refunded: refundTotal,
    paid: debtCleared - refundTotal,
    debt: invoice.writtenOff - debtCleared,
    writtenOff: negate(invoice.writtenOff),
  });

  return {
    creditNote: {
      invoiceId: invoice.id,
      invoiceNumber: invoice.number,
      customerId: invoice.customerId,
      reason: input.reason,
      lines: refundLines.map(({ line, index, qty, total, restock }) => ({
        index,
        kind: line.kind,
        name: line.name,
        qty,
        total,
        restock,
      })),
      total: refundTotal,
      tax: sumBy(refundLines, ({ tax }) => tax),
      debtCleared,
      payments: returns,
    },
    invoiceUpdates: [{ id: invoice.id, lines: refund.linesAfter, ...settlement }],
    posting: createPosting(facts, refund),
  };
}
