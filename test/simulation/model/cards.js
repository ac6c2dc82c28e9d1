/** `units` are sessions for a course and minor units for a prepaid card. */
export function addCard(state, fields) {
  state.cards[fields.id] = { customerId: null, expiresAt: null, units: fields.initialUnits, ...fields };
}

export function getCardStatus(card, today) {
  if (card.isCancelled) return 'cancelled';
  if (card.units === 0) return 'used_up';
  return card.expiresAt && today > card.expiresAt ? 'expired' : 'active';
}

/** Units that return to a cancelled card are lost. */
export function addCardUnits(card, units) {
  if (!card.isCancelled) Object.assign(card, { units: card.units + units, isUsed: true });
}

export function cancelCard(card) {
  Object.assign(card, { units: 0, isCancelled: true });
}

export const CARD_RULES = {
  extendCard: {
    accepts(state, { id, expiresAt }) {
      const card = state.cards[id];
      return card.units > 0 && card.expiresAt !== null && expiresAt > card.expiresAt && expiresAt >= state.today;
    },
    apply: (state, { id, expiresAt }) => Object.assign(state.cards[id], { expiresAt, isUsed: true }),
  },
  transferCard: {
    accepts(state, { id, customerId }) {
      const card = state.cards[id];
      const hasOtherHolder = card.customerId !== null && card.customerId !== customerId;
      return card.units > 0 && hasOtherHolder && !state.customers[customerId].isDeleted;
    },
    apply: (state, { id, customerId }) => Object.assign(state.cards[id], { customerId, isUsed: true }),
  },
  cancelCard: {
    accepts: (state, { id }) => state.cards[id].isImported && state.cards[id].units > 0,
    apply: (state, { id }) => cancelCard(state.cards[id]),
  },
};
