import { prorateAmount } from '../money/arithmetic.js';

/** A course card counts sessions; a prepaid card counts minor units. */
const UNIT_FIELDS_BY_KIND = {
  course: { initial: 'sessions', remaining: 'sessionsLeft' },
  prepaid: { initial: 'creditValue', remaining: 'balance' },
};

export function getInitialUnits(card) {
  return card[UNIT_FIELDS_BY_KIND[card.kind].initial];
}

export function getRemainingUnits(card) {
  return card[UNIT_FIELDS_BY_KIND[card.kind].remaining];
}

/** The status on `today`, whether or not the daily job has recorded an expiry. */
export function getCardStatus(card, today) {
  if (card.status === 'cancelled') return 'cancelled';
  if (getRemainingUnits(card) === 0) return 'used_up';
  return card.expiresAt && card.expiresAt < today ? 'expired' : 'active';
}

/** Returns the fields of `card` that `move` changes. */
export function applyCardMove(card, move) {
  const remainingUnits = getRemainingUnits(card) + move.delta;
  if (remainingUnits < 0) throw new RangeError(`move.delta=${move.delta} overdraws card id=${card.id}`);

  const unitFields = { [UNIT_FIELDS_BY_KIND[card.kind].remaining]: remainingUnits };
  return {
    ...unitFields,
    unusedValue: prorateAmount(card.pricePaid, remainingUnits, getInitialUnits(card)),
    status: move.purpose === 'cancel' ? 'cancelled' : getCardStatus({ ...card, ...unitFields }, move.day),
  };
}
