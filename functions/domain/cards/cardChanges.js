import { negate } from '../money/arithmetic.js';
import { getRemainingUnits } from '../posting/cardBalance.js';
import { Refusal } from '../refusal.js';

/** An expired card still holds its remainder; a used-up or cancelled one does not. */
function assertHasRemainder(card) {
  if (getRemainingUnits(card) === 0) throw new Refusal('card_empty', { name: card.name });
}

function createCardPosting(card, reason, moveFields) {
  return {
    event: moveFields.purpose,
    source: { kind: 'card', id: card.id, label: card.name },
    note: reason ?? '',
    cardMoves: [{ cardId: card.id, cardKind: card.kind, delta: 0, ...moveFields }],
  };
}

export function planCardExtension({ card, input: { expiresAt, reason }, today }) {
  assertHasRemainder(card);
  if (card.expiresAt === null) throw new Refusal('card_never_expires');
  if (expiresAt <= card.expiresAt || expiresAt < today) throw new Refusal('expiry_too_early', { field: 'expiresAt' });
  return createCardPosting(card, reason, { purpose: 'extend', fromExpiresAt: card.expiresAt, toExpiresAt: expiresAt });
}

export function planCardTransfer({ card, input: { customerId, reason } }) {
  assertHasRemainder(card);
  if (card.customerId === null) throw new Refusal('card_is_gift');
  if (card.customerId === customerId) throw new Refusal('card_holder_unchanged', { field: 'customerId' });
  return createCardPosting(card, reason, {
    purpose: 'transfer',
    fromCustomerId: card.customerId,
    toCustomerId: customerId,
  });
}

/** A sold card is cancelled by voiding or refunding its sale, so that the money is accounted for. */
export function planCardCancellation({ card, input: { reason } }) {
  if (card.invoiceId) throw new Refusal('card_has_sale');
  assertHasRemainder(card);
  return createCardPosting(card, reason, { purpose: 'cancel', delta: negate(getRemainingUnits(card)) });
}
