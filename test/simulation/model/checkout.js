import assert from 'node:assert';
import { mapToObj, sumBy } from 'remeda';
import { scaleAmount, splitAmount, toThousandths } from './arithmetic.js';
import { shiftDay } from './calendar.js';
import { addCard, addCardUnits } from './cards.js';
import { acceptsCheckout } from './checkoutConditions.js';
import { addInvoice, postLine, postPayment, postTips, restateAttribution } from './invoices.js';
import { computeCommission, priceCart, splitTip } from './pricing.js';
import { addFigures } from './state.js';
import { moveStock } from './stock.js';

function issueCards(state, { item: template, total, net, cardIds }, customerId) {
  const weights = cardIds.map(() => 1);
  cardIds.forEach((id, index) =>
    addCard(state, {
      id,
      kind: template.kind,
      serviceId: template.serviceId,
      customerId: template.gift ? null : customerId,
      initialUnits: template.sessions ?? template.creditValue,
      pricePaid: splitAmount(total, weights)[index],
      netPrice: splitAmount(net, weights)[index],
      expiresAt: template.validDays ? shiftDay(state.today, template.validDays) : null,
    }),
  );
}

/** An appointment's consumables were deducted at its completion. */
function listStockDemands({ kind, item, qty, appointmentId }) {
  if (kind === 'product') return [{ productId: item.id, delta: -toThousandths(qty) }];
  if (kind === 'card' || appointmentId) return [];
  return item.consumables.map(({ productId, qtyPerSession }) => ({
    productId,
    delta: -toThousandths(qtyPerSession) * qty,
  }));
}

/** `line.courseCardId` is the id of a card, or of a template that the same invoice sells. */
function spendSessions(state, invoice, line) {
  const sellingLine = invoice.lines.find((other) => other.refId === line.courseCardId);
  line.course = state.cards[sellingLine?.cardIds[0] ?? line.courseCardId];
  addCardUnits(line.course, -line.qty);
  postPayment(state, invoice, {
    method: 'course',
    amount: line.total,
    customerCardId: line.course.id,
    origin: 'checkout',
  });
}

function getCommissionBase(state, { subtotal, net, qty, course }) {
  if (state.settings.commissionBase === 'price') return subtotal;
  return course ? scaleAmount(course.netPrice, qty, course.initialUnits) : net;
}

function sellLine(state, invoice, line) {
  const appointment = state.appointments[line.appointmentId];
  if (appointment) appointment.invoiceId = invoice.id;
  if (line.courseCardId) spendSessions(state, invoice, line);
  line.performerId ??= line.kind === 'service' ? appointment?.staffId : invoice.cashierId;
  line.commissionBase = getCommissionBase(state, line);
  line.commission = computeCommission(state, line);
  line.stockMoves = listStockDemands(line).map((demand) => moveStock(state, demand));
  postLine(state, line, 1);
}

function takeTip(state, invoice, { amount, method, shares }) {
  invoice.tip = amount;
  invoice.tipShares = shares ? mapToObj(shares, (share) => [share.staffId, share.amount]) : splitTip(invoice);
  postPayment(state, invoice, { method, amount, origin: 'tip' });
  postTips(state, invoice, 1);
}

function applyCheckout(state, input, result) {
  const { lines, total, due, usedVoucher } = priceCart(state, input);
  const tendered = sumBy(input.payments, (payment) => payment.amount);
  const change = Math.max(0, tendered - due);
  state.invoiceCount += 1;
  assert.deepEqual({ number: result.number, change: result.change }, { number: state.invoiceCount, change });

  const invoice = addInvoice(state, {
    id: result.id,
    number: state.invoiceCount,
    customerId: input.customerId,
    cashierId: result.callerId,
    lines: lines.map((line, index) => ({
      ...line,
      cardIds: result.cardIdsByLine[index],
      refunded: 0,
      refundedThousandths: 0,
    })),
    total,
    debt: Math.max(0, due - tendered),
    usedVoucher,
  });
  invoice.lines.forEach((line) => issueCards(state, line, input.customerId));
  invoice.lines.forEach((line) => sellLine(state, invoice, line));
  for (const payment of input.payments) {
    const amount = payment.method === 'cash' ? payment.amount - change : payment.amount;
    if (amount > 0) postPayment(state, invoice, { ...payment, amount, origin: 'checkout' });
  }
  if (input.tip) takeTip(state, invoice, input.tip);
  if (usedVoucher) usedVoucher.used += 1;
  addFigures(state, { invoiceCount: 1 });
  restateAttribution(state, invoice);
}

export const CHECKOUT_RULES = { checkout: { accepts: acceptsCheckout, apply: applyCheckout } };
