import { sumBy } from 'remeda';
import { splitAmount } from './arithmetic.js';
import { addCardUnits } from './cards.js';
import { addEarnings } from './pay.js';
import { addFigures, moveMoney } from './state.js';

const ACCOUNT_BY_METHOD = { cash: 'drawer', transfer: 'bank', card: 'terminal' };

export function addInvoice(state, fields) {
  const defaults = { number: null, lines: [], payments: [], tip: 0, tipShares: {}, writtenOff: 0, refunded: 0 };
  state.invoices[fields.id] = { ...defaults, ...fields };
  return state.invoices[fields.id];
}

/** The net amount of the invoice's payments that match `predicate`, without tips. */
export function sumPayments(invoice, predicate = () => true) {
  return sumBy(invoice.payments, (payment) => (payment.origin !== 'tip' && predicate(payment) ? payment.amount : 0));
}

/** Counts a line's amounts in today's figures and pay. `sign` is 1 to add them and -1 to take them back. */
export function postLine(state, { performerId, total, tax, discount, commission }, sign) {
  addFigures(state, { revenue: sign * total, tax: sign * tax, discount: sign * discount });
  if (performerId) addEarnings(state.staff[performerId], state.month, { amount: sign * commission });
}

/** Replaces what the invoice counts for each item and staff member with what its remaining lines are worth. */
export function restateAttribution(state, invoice) {
  const lines = invoice.isVoid ? [] : invoice.lines;
  const netPrepaid = sumPayments(invoice, (payment) => payment.method === 'prepaid');
  const prepaidWeights = lines.map((line) => (line.isExempt ? 0 : line.total - line.refunded));
  const prepaidShares = splitAmount(netPrepaid, prepaidWeights);
  const attribution = lines.flatMap((line, index) => {
    const remainder = line.total - line.refunded;
    const cardPaid = line.course ? remainder : prepaidShares[index];
    return [line.refId, line.performerId ?? invoice.cashierId].map((id) => ({
      id,
      revenue: remainder - cardPaid,
      cardPaid,
    }));
  });

  const postShare = ({ id, revenue, cardPaid }, sign) =>
    addFigures(state, { [`revenue:${id}`]: sign * revenue, [`cardPaid:${id}`]: sign * cardPaid });
  invoice.attribution?.forEach((share) => postShare(share, -1));
  attribution.forEach((share) => postShare(share, 1));
  invoice.attribution = attribution;
}

export function postTips(state, invoice, sign) {
  for (const [staffId, share] of Object.entries(invoice.tipShares)) {
    addEarnings(state.staff[staffId], state.month, { amount: sign * share, tips: sign * share });
    addFigures(state, { tips: sign * share });
  }
}

/** `payment.origin` is `checkout`, `tip`, `collection` or `refund`. */
export function postPayment(state, invoice, payment) {
  const { method, amount, customerCardId } = payment;
  invoice.payments.push(payment);
  if (customerCardId) {
    // What a card pays was revenue when the card was sold.
    addFigures(state, { revenue: -amount, cardPaid: amount });
    if (method === 'prepaid') addCardUnits(state.cards[customerCardId], -amount);
  } else {
    addFigures(state, { [`received:${method}`]: amount });
    moveMoney(state, { account: ACCOUNT_BY_METHOD[method], amount });
  }
}

export function removePayment(state, invoice, payment) {
  const otherPayments = invoice.payments.filter((other) => other !== payment);
  postPayment(state, invoice, { ...payment, amount: -payment.amount });
  invoice.payments = otherPayments;
}

export function changePaymentMethod(state, invoice, payment, method) {
  removePayment(state, invoice, payment);
  postPayment(state, invoice, { ...payment, method });
}

/** A negative `amount` turns a write-off back into debt. */
export function postWriteOff(state, invoice, amount) {
  invoice.debt -= amount;
  invoice.writtenOff += amount;
  addFigures(state, { writtenOff: amount });
}
