import { Refusal } from '../refusal.js';
import { assertCoursesCover } from './cardUse.js';
import { resolveLine } from './cartLines.js';
import { assertLinesSellable } from './lineChecks.js';
import { applyPayments } from './payments.js';
import { priceLines } from './pricing.js';
import { planTip } from './tips.js';
import { assertVoucherApplies } from './voucher.js';

/**
 * Prices and settles a `checkout` input, or throws a Refusal. It needs no pay rates, so the till runs it too.
 *
 * `facts` holds `business, today, cashierId, customerId`, the `voucher` with the input's code or null, and these
 * records by id: `services, products, cardTemplates, appointments, cards, staff, profiles`.
 */
export function planSale(input, facts) {
  const lines = input.lines.map((cartLine) => resolveLine(cartLine, facts));
  assertLinesSellable(lines, facts);
  if (input.voucherCode) assertVoucherApplies(facts.voucher, lines, facts.today);

  const pricedSale = priceLines(lines, facts);
  assertCoursesCover(pricedSale.lines, facts);
  const { total, due } = pricedSale;
  if (total !== input.expectedTotal) throw new Refusal('total_changed', { total, due });

  return { ...applyPayments(pricedSale, input.payments, facts), ...planTip(input.tip, lines, facts.cashierId) };
}
