const ACTIVE_CARD_CONDITION = ['status', '==', 'active'];

export const ACTIVE_CARD_VALUE_QUERY = {
  collection: 'cards',
  where: [ACTIVE_CARD_CONDITION],
  sumFields: ['unusedValue'],
};

/** Cards past their end date that the daily job has not marked as expired yet. */
export function buildLapsedCardValueQuery(today) {
  return { ...ACTIVE_CARD_VALUE_QUERY, where: [ACTIVE_CARD_CONDITION, ['expiresAt', '<', today]] };
}
