import { sumBy } from 'remeda';
import { toThousandths } from './arithmetic.js';
import { getCardStatus } from './cards.js';
import { findVoucher } from './catalog.js';
import { priceCart } from './pricing.js';

export function isVoucherValid({ startsAt, endsAt, maxUses, used, minSpend }, subtotal, today) {
  return startsAt <= today && today <= endsAt && used < (maxUses ?? Infinity) && subtotal >= minSpend;
}

export function isBillable(appointment) {
  return appointment.status === 'completed' && !appointment.invoiceId;
}

export function canCardPay(state, card, { customerId, units }) {
  const isHolder = card.customerId === null || card.customerId === customerId;
  return isHolder && units <= card.units && getCardStatus(card, state.today) === 'active';
}

function isLineSellable(state, { kind, item, performerId, appointmentId, courseCardId }, customerId) {
  const appointment = state.appointments[appointmentId];
  if (appointment) return isBillable(appointment) && appointment.customerId === customerId;
  if (performerId && !state.staff[performerId].active) return false;
  if (kind === 'card' && !item.gift && !customerId) return false;
  return item.active || Boolean(courseCardId);
}

/** Demands on one product or one course are summed over the cart. */
function isLineCovered(state, line, { lines, customerId, override }) {
  const sumDemand = (field) => sumBy(lines, (other) => (other[field] === line[field] ? other.qty : 0));
  if (line.kind === 'product') return override || toThousandths(sumDemand('refId')) <= line.item.stock;
  if (!line.courseCardId) return true;
  const units = sumDemand('courseCardId');
  const soldTemplate = state.cardTemplates[line.courseCardId];
  if (soldTemplate) return units <= soldTemplate.sessions;
  return canCardPay(state, state.cards[line.courseCardId], { customerId, units });
}

function arePaymentsValid(state, { payments, customerId }, { due, prepaidLimit }) {
  const sumAmounts = (records) => sumBy(records, (payment) => payment.amount);
  const prepaidPayments = payments.filter((payment) => payment.method === 'prepaid');
  return (
    prepaidPayments.every(({ customerCardId, amount }) =>
      canCardPay(state, state.cards[customerCardId], { customerId, units: amount }),
    ) &&
    sumAmounts(prepaidPayments) <= prepaidLimit &&
    sumAmounts(payments.filter((payment) => payment.method !== 'cash')) <= due &&
    (customerId !== null || sumAmounts(payments) >= due)
  );
}

export function acceptsCheckout(state, input) {
  const sale = priceCart(state, input);
  const voucher = findVoucher(state, input.voucherCode);
  return (
    sale.total === input.expectedTotal &&
    !state.customers[input.customerId]?.isDeleted &&
    (!voucher || isVoucherValid(voucher, sale.subtotal, state.today)) &&
    sale.lines.every((line) => isLineSellable(state, line, input.customerId) && isLineCovered(state, line, input)) &&
    arePaymentsValid(state, input, sale)
  );
}
