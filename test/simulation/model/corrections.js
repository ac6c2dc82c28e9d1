import { isDeepEqual, sumBy } from 'remeda';
import { addCardUnits, cancelCard } from './cards.js';
import {
  changePaymentMethod,
  postLine,
  postTips,
  postWriteOff,
  removePayment,
  restateAttribution,
} from './invoices.js';
import { computeCommission, splitTip } from './pricing.js';
import { addFigures } from './state.js';
import { reverseStockMoves } from './stock.js';

export function isVoidable(state, { lines }) {
  const soldCards = lines.flatMap((line) => line.cardIds.map((cardId) => state.cards[cardId]));
  const countOwnSessions = (card) => sumBy(lines, (line) => (line.course === card ? line.qty : 0));
  return (
    lines.every((line) => line.refundedThousandths === 0) &&
    soldCards.every((card) => card.units + countOwnSessions(card) === card.initialUnits)
  );
}

function voidLine(state, invoice, line) {
  postLine(state, line, -1);
  if (line.course) addCardUnits(line.course, line.qty);
  if (line.appointmentId) state.appointments[line.appointmentId].invoiceId = null;
  line.cardIds.forEach((cardId) => cancelCard(state.cards[cardId]));
}

function applyVoid(state, { id }) {
  const invoice = state.invoices[id];
  if (invoice.isVoid) return;
  const stockMoves = invoice.lines.flatMap((line) => line.stockMoves);
  reverseStockMoves(state, stockMoves);
  postWriteOff(state, invoice, -invoice.writtenOff);
  postTips(state, invoice, -1);
  invoice.lines.forEach((line) => voidLine(state, invoice, line));
  invoice.payments.forEach((payment) => removePayment(state, invoice, payment));
  if (invoice.usedVoucher) invoice.usedVoucher.used -= 1;
  if (invoice.number) addFigures(state, { invoiceCount: -1 });
  Object.assign(invoice, { isVoid: true, debt: 0 });
  restateAttribution(state, invoice);
}

/** A default split follows the lines. A manual share moves only when its recipient has no line left. */
function reassignTips(invoice, { wasDefaultSplit, fromStaffId, toStaffId }) {
  if (wasDefaultSplit) return splitTip(invoice);
  const { [fromStaffId]: share, ...otherShares } = invoice.tipShares;
  if (!share || invoice.lines.some((line) => line.performerId === fromStaffId)) return invoice.tipShares;
  return { ...otherShares, [toStaffId]: (otherShares[toStaffId] ?? 0) + share };
}

function applyPerformerCorrection(state, { id, index, performerId }) {
  const invoice = state.invoices[id];
  const line = invoice.lines[index];
  const wasDefaultSplit = isDeepEqual(invoice.tipShares, splitTip(invoice));
  const fromStaffId = line.performerId;
  postLine(state, line, -1);
  postTips(state, invoice, -1);

  line.performerId = performerId;
  line.commission = computeCommission(state, line);
  invoice.tipShares = reassignTips(invoice, { wasDefaultSplit, fromStaffId, toStaffId: performerId });
  postLine(state, line, 1);
  postTips(state, invoice, 1);
  restateAttribution(state, invoice);
}

export function listCheckoutPayments(invoice, method) {
  return invoice.payments.filter(
    (payment) => ['checkout', 'tip'].includes(payment.origin) && payment.method === method,
  );
}

export const CORRECTION_RULES = {
  voidInvoice: {
    accepts: (state, { id }) => state.invoices[id].isVoid || isVoidable(state, state.invoices[id]),
    apply: applyVoid,
  },
  correctPerformer: {
    accepts(state, { id, index, performerId }) {
      const { isVoid, lines } = state.invoices[id];
      return !isVoid && lines[index].refundedThousandths === 0 && lines[index].performerId !== performerId;
    },
    apply: applyPerformerCorrection,
  },
  correctPaymentMethod: {
    accepts: (state, { id, fromMethod }) => listCheckoutPayments(state.invoices[id], fromMethod).length > 0,
    apply(state, { id, fromMethod, toMethod }) {
      const invoice = state.invoices[id];
      for (const payment of listCheckoutPayments(invoice, fromMethod)) {
        changePaymentMethod(state, invoice, payment, toMethod);
      }
    },
  },
};
