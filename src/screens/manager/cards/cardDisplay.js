export const CARD_STATUS_DISPLAY = {
  active: { label: 'Active', hue: 'green' },
  expired: { label: 'Expired', hue: 'red' },
  used_up: { label: 'Used up', hue: 'sky' },
  cancelled: { label: 'Cancelled', hue: 'grey' },
};

export function getCardKindDisplay(card) {
  if (card.kind === 'course') return { label: 'Course', icon: 'albums' };
  return card.code ? { label: 'Gift', icon: 'gift' } : { label: 'Prepaid', icon: 'wallet' };
}
