import { formatMoney } from '../money/amountText.js';
import { formatCount } from '../text.js';
import { formatDay } from '../time/timeText.js';

/** `units` are sessions for a course card and minor units for a prepaid card. */
export function formatCardUnits(kind, units, business) {
  return kind === 'course' ? formatCount(units, 'session') : formatMoney(units, business);
}

export function formatCardDelta(kind, delta, business) {
  return `${delta < 0 ? '−' : '+'}${formatCardUnits(kind, Math.abs(delta), business)}`;
}

export function formatCardRemainder(card, business) {
  return card.kind === 'course' ? `${card.sessionsLeft} of ${card.sessions} left` : formatMoney(card.balance, business);
}

export function formatCardValidity({ expiresAt }) {
  return expiresAt ? `Valid through ${formatDay(expiresAt)}` : 'No end date';
}
