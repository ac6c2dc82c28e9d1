import { partition } from 'remeda';
import { sumAmounts } from '../money/arithmetic.js';
import { isMoneyMethod } from '../posting/accounts.js';
import { getPrepaidLimit } from '../sale/payments.js';
import { splitTip } from '../sale/tips.js';
import { listUsableCards } from './heldCards.js';

/** Gift vouchers come first, because the customer has handed them over for this sale. */
export function listPrepaidCards(facts) {
  return partition(listUsableCards('prepaid', facts), (card) => !card.customerId).flat();
}

function listPrepaidModePayments({ remainderMethod }, { lines, due }, facts) {
  const payments = [];
  for (const card of listPrepaidCards(facts)) {
    const amount = Math.min(card.balance, getPrepaidLimit(lines) - sumAmounts(payments));
    if (amount > 0) payments.push({ method: 'prepaid', amount, customerCardId: card.id });
  }
  if (!isMoneyMethod(remainderMethod)) return payments;
  return [...payments, { method: remainderMethod, amount: due - sumAmounts(payments) }];
}

/** A row's `source` is a money method or the id of a prepaid card. A card that is no longer usable pays nothing. */
function listSplitPayments({ splitRows }, facts) {
  const usableCardIds = listPrepaidCards(facts).map((card) => card.id);
  return splitRows.flatMap(({ source, amount }) => {
    if (amount === null) return [];
    if (isMoneyMethod(source)) return [{ method: source, amount }];
    return usableCardIds.includes(source) ? [{ method: 'prepaid', amount, customerCardId: source }] : [];
  });
}

/** Converts the cart's payment choice to the `payments` of `checkout`. The cash received includes the tip. */
export function listTenderedPayments({ payment, tip }, totals, facts) {
  const { mode, cashReceived } = payment;
  if (totals.due === 0 && !tip) return [];
  if (mode === 'split') return listSplitPayments(payment, facts);
  if (mode === 'prepaid') return listPrepaidModePayments(payment, totals, facts);
  if (mode === 'cash' && cashReceived !== null) return [{ method: 'cash', amount: cashReceived - (tip?.amount ?? 0) }];
  return [{ method: mode, amount: totals.due }];
}

/** The desk's own split lapses when someone in it no longer performs any line. */
export function toTipInput({ payment, tip }, lines, cashierId) {
  if (!tip || lines.length === 0) return null;
  const defaultShares = splitTip(tip.amount, lines, cashierId);
  const isRecipient = ({ staffId }) => defaultShares.some((share) => share.staffId === staffId);
  return {
    amount: tip.amount,
    method: isMoneyMethod(payment.mode) ? payment.mode : payment.tipMethod,
    shares: tip.shares?.every(isRecipient) ? tip.shares : defaultShares,
  };
}
