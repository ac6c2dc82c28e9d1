import { omit } from 'remeda';
import { catchRefusal, parseInput, Refusal } from '../refusal.js';
import { getCatalogItem, resolveLine } from '../sale/cartLines.js';
import { planSale } from '../sale/planSale.js';
import { priceLines } from '../sale/pricing.js';
import { checkoutSchema } from '../sale/schemas.js';
import { assignCourses } from './heldCards.js';
import { isVoucherApplicable } from './promotions.js';
import { listTenderedPayments, toTipInput } from './tender.js';

/** Always returns totals, so that a cart that cannot be charged can still be shown and corrected. */
function priceLeniently(lines, { voucher, business, today }) {
  const pricingFacts = { business, voucher: isVoucherApplicable(voucher, lines, today) ? voucher : null };
  return catchRefusal(() => priceLines(lines, pricingFacts)).result ?? priceLines([], pricingFacts);
}

/** The checks on what only the till knows. It loads no appointments but the customer's unbilled ones. */
function assertChargeable({ cart, input, totals }, facts) {
  const staleLine = input.lines.find((line) => line.appointmentId && !facts.appointments[line.appointmentId]);
  if (staleLine) throw new Refusal('visit_not_billable', { name: getCatalogItem(staleLine, facts).name });
  if (input.payments.some((payment) => payment.amount < 0)) throw new Refusal('tip_not_covered');

  const spendsBalance = input.payments.some((payment) => payment.method === 'prepaid');
  if (cart.payment.mode === 'prepaid' && totals.due > 0 && !spendsBalance) throw new Refusal('no_prepaid_balance');
}

/**
 * Runs the server's plan on the till's cart. Returns the `lines` and `totals` to show, the `input` to send to
 * `checkout`, and either the planned `sale` or the `refusal` that the cart would meet.
 */
export function previewCart(cart, facts) {
  const cartLines = cart.lines.filter((line) => getCatalogItem(line, facts));
  const courses = assignCourses(cartLines, facts);
  const inputLines = cartLines.map((line, index) => ({
    ...omit(line, ['id']),
    courseCardId: courses[index]?.courseCardId ?? null,
  }));
  const lines = inputLines.map((line, index) => ({
    ...resolveLine(line, facts),
    ...courses[index],
    id: cartLines[index].id,
  }));

  const totals = priceLeniently(lines, facts);
  const input = {
    customerId: cart.customerId,
    lines: inputLines,
    voucherCode: cart.voucherCode,
    payments: listTenderedPayments(cart, totals, facts),
    tip: toTipInput(cart, lines, facts.cashierId),
    expectedTotal: totals.total,
    parkedCartId: cart.parkedCartId,
  };
  const { result: sale, refusal } = catchRefusal(() => {
    assertChargeable({ cart, input, totals }, facts);
    return planSale(parseInput(checkoutSchema, input), facts);
  });
  return { lines, totals, amountToPay: totals.due + (input.tip?.amount ?? 0), input, sale, refusal };
}
