import { getInitialUnits } from '../posting/cardBalance.js';
import { reverseRecords } from '../posting/ledgers.js';
import { Refusal } from '../refusal.js';
import { appendCancelMoves, getUnitsAfterMoves, listIssuedCardIds } from './cardReturns.js';
import { assertNotVoid, hasRefund, toInvoiceSource } from './invoiceRecord.js';

function planCardMoves({ invoice, reversedMoves, cardsById }) {
  const returnMoves = reversedMoves.filter((move) => move.purpose === 'use');
  const issuedCardIds = listIssuedCardIds(invoice);
  const usedCard = issuedCardIds
    .map((cardId) => cardsById[cardId])
    .find((card) => getUnitsAfterMoves(card, returnMoves) < getInitialUnits(card));
  if (usedCard) throw new Refusal('sold_card_used', { name: usedCard.name });

  return appendCancelMoves({ returnMoves, cancelledCardIds: issuedCardIds, cardsById, invoiceId: invoice.id });
}

/** `records` holds the invoice's live records by ledger, later collections, write-offs and corrections included. */
export function planVoid({ invoice, records, cardsById, input }) {
  assertNotVoid(invoice);
  if (hasRefund(invoice)) throw new Refusal('invoice_has_refund');

  const reversals = reverseRecords(records);
  return {
    invoiceUpdates: [{ id: invoice.id, status: 'void', paid: 0, debt: 0, writtenOff: 0 }],
    posting: {
      ...reversals,
      event: 'void',
      source: toInvoiceSource(invoice),
      note: input.reason,
      cardMoves: planCardMoves({ invoice, reversedMoves: reversals.cardMoves, cardsById }),
    },
  };
}
