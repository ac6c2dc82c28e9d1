import { pick, sumBy } from 'remeda';
import { sumAmounts } from '../money/arithmetic.js';
import { isMoneyMethod } from '../posting/accounts.js';
import { sumQuantities } from '../quantity.js';
import { groupByFields } from './ledgerRecords.js';

function listNetAmounts(records, fieldNames) {
  return groupByFields(records, fieldNames)
    .map((group) => ({ ...pick(group[0], fieldNames), amount: sumAmounts(group) }))
    .filter(({ amount }) => amount !== 0);
}

/** The net effect of `posting` on money, stock, cards, debt and pay, for the preview of a correction. */
export function summarizePosting({ payments = [], stockMoves = [], cardMoves = [], debtMoves = [], commissions = [] }) {
  return {
    money: listNetAmounts(
      payments.filter((payment) => isMoneyMethod(payment.method)),
      ['method'],
    ),
    stock: groupByFields(stockMoves, ['productId']).map((moves) => ({
      productId: moves[0].productId,
      qty: sumQuantities(moves.map((move) => move.qty)),
    })),
    cards: groupByFields(cardMoves, ['cardId']).map((moves) => ({
      cardId: moves[0].cardId,
      delta: sumBy(moves, (move) => move.delta),
      isCancelled: moves.some((move) => move.purpose === 'cancel'),
    })),
    debt: sumAmounts(debtMoves),
    writeOffReversed: sumAmounts(debtMoves.filter((move) => move.purpose === 'write_off')),
    pay: listNetAmounts(commissions, ['staffId', 'purpose']),
  };
}
