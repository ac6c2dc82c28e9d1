import { firstBy, sum } from 'remeda';
import { catchRefusal } from '../refusal.js';
import { allocateVoucherDiscount, assertVoucherApplies } from '../sale/voucher.js';

export function isVoucherApplicable(voucher, lines, today) {
  return !catchRefusal(() => assertVoucherApplies(voucher, lines, today)).refusal;
}

/** Returns `{ code, discount }` of the promotion that takes the most off `lines`, or undefined when none applies. */
export function findBestPromotion(promotions, lines, today) {
  const offers = promotions
    .filter((promotion) => isVoucherApplicable(promotion, lines, today))
    .map((promotion) => ({ code: promotion.code, discount: sum(allocateVoucherDiscount(promotion, lines)) }))
    .filter((offer) => offer.discount > 0);
  return firstBy(offers, [(offer) => offer.discount, 'desc']);
}
