import { sumBy } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { getRemainingUnits } from '../posting/cardBalance.js';

export function listIssuedCardIds(invoice) {
  return invoice.lines.flatMap((line) => line.issuedCardIds);
}

/** The ids of the cards that `invoice` sold or was paid with. */
export function listInvoiceCardIds(invoice) {
  return [
    ...listIssuedCardIds(invoice),
    ...invoice.lines.map((line) => line.courseCardId),
    ...invoice.payments.map((payment) => payment.customerCardId),
  ].filter(Boolean);
}

export function getUnitsAfterMoves(card, moves) {
  return getRemainingUnits(card) + sumBy(moves, (move) => (move.cardId === card.id ? move.delta : 0));
}

/**
 * Appends to `returnMoves` the moves that empty and cancel the cards in `cancelledCardIds`. A card that was
 * cancelled earlier stays empty, so whatever `returnMoves` put back on it is removed again.
 */
export function appendCancelMoves({ returnMoves, cancelledCardIds, cardsById, invoiceId }) {
  const mustCancel = (card) =>
    cancelledCardIds.includes(card.id) || (card.status === 'cancelled' && getUnitsAfterMoves(card, returnMoves) > 0);
  const cancelMoves = Object.values(cardsById)
    .filter(mustCancel)
    .map((card) => ({
      invoiceId,
      cardId: card.id,
      cardKind: card.kind,
      delta: negate(getUnitsAfterMoves(card, returnMoves)),
      purpose: 'cancel',
    }));
  return [...returnMoves, ...cancelMoves];
}
