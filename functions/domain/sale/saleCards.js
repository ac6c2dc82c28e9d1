import { pick } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { applyCardMove, getInitialUnits } from '../posting/cardBalance.js';
import { sumSessionsByCourse } from './cardUse.js';
import { listSoldCards } from './soldCards.js';

const EMPTY_FIELDS_BY_KIND = { course: { sessionsLeft: 0 }, prepaid: { balance: 0 } };
const RECEIPT_FIELDS = ['id', 'name', 'kind', 'code', 'sessions', 'sessionsLeft', 'balance', 'expiresAt'];

/**
 * Returns `newCards`, which are empty until their `issue` moves fill them, and the sale's `lines` and `payments`
 * with each reference to a course template replaced by the id of its new card.
 */
export function issueCards(sale, facts, { invoiceId, now, createId, createGiftCode }) {
  const cardsByLine = sale.lines.map((line) =>
    listSoldCards(line, facts).map((card) => ({
      ...card,
      ...EMPTY_FIELDS_BY_KIND[card.kind],
      id: createId(),
      code: card.customerId ? null : createGiftCode(),
      unusedValue: 0,
      invoiceId,
      createdAt: now,
    })),
  );
  const newCards = cardsByLine.flat();
  const resolveCardId = (id) => newCards.find((card) => card.templateId === id)?.id ?? id;

  return {
    newCards,
    lines: sale.lines.map((line, index) => ({
      ...line,
      courseCardId: resolveCardId(line.courseCardId),
      issuedCardIds: cardsByLine[index].map((card) => card.id),
    })),
    payments: sale.payments.map((payment) => ({ ...payment, customerCardId: resolveCardId(payment.customerCardId) })),
  };
}

export function listCardMoves({ newCards, lines, payments }) {
  const createUse = (cardId, cardKind, units) => ({ cardId, cardKind, delta: negate(units), purpose: 'use' });
  return [
    ...newCards.map((card) => ({
      cardId: card.id,
      cardKind: card.kind,
      delta: getInitialUnits(card),
      purpose: 'issue',
    })),
    ...Object.entries(sumSessionsByCourse(lines)).map(([cardId, sessions]) => createUse(cardId, 'course', sessions)),
    ...payments
      .filter((payment) => payment.method === 'prepaid')
      .map((payment) => createUse(payment.customerCardId, 'prepaid', payment.amount)),
  ];
}

/** What the receipt prints about each card that `cardMoves` touch. */
export function listCardsAfter(cardsById, cardMoves) {
  const movedCardsById = new Map();
  for (const move of cardMoves) {
    const card = movedCardsById.get(move.cardId) ?? cardsById[move.cardId];
    movedCardsById.set(card.id, { ...card, ...applyCardMove(card, move) });
  }
  return [...movedCardsById.values()].map((card) => pick(card, RECEIPT_FIELDS));
}
