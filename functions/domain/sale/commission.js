import { applyPercent, prorateAmount } from '../money/arithmetic.js';
import { multiplyByQuantity } from '../quantity.js';

/** The amount that a percentage applies to. `courseCard` is the card that covers the line, if any. */
export function getCommissionBase(line, { business, courseCard }) {
  if (business.commissionBase !== 'paid') return line.subtotal;
  if (!courseCard) return line.subtotal - line.discount;
  // An imported card has no netPrice.
  return prorateAmount(courseCard.netPrice ?? courseCard.pricePaid, line.qty, courseCard.sessions);
}

/**
 * What an invoice line earns its performer. `commissionRates` is that person's `{ service, product, card }`, if
 * they have any; a rate that is set, even to 0, takes precedence over the service's rule.
 */
export function computeCommission(line, commissionRates) {
  const ownRate = commissionRates?.[line.kind] ?? null;
  const rule = ownRate === null ? line.commissionRule : { type: 'percent', value: ownRate };
  if (!rule) return 0;
  return rule.type === 'fixed'
    ? multiplyByQuantity(rule.value, line.qty)
    : applyPercent(line.commissionBase, rule.value);
}
