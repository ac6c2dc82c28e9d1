import assert from 'node:assert';
import { fromKeys, sortBy, sumBy } from 'remeda';
import { scaleAmount, splitAmount, toThousandths } from './arithmetic.js';
import { addCardUnits, cancelCard } from './cards.js';
import { postLine, postPayment, postWriteOff, restateAttribution } from './invoices.js';
import { assertRefundSplit } from './refundSplit.js';
import { moveStock } from './stock.js';

const AMOUNT_FIELDS = ['total', 'tax', 'discount', 'commission'];

function listCardsWithUnits(state, line) {
  return line.cardIds.map((cardId) => state.cards[cardId]).filter((card) => card.units > 0);
}

export function getRefundableQty(state, line) {
  if (line.kind === 'card') return listCardsWithUnits(state, line).length;
  return (toThousandths(line.qty) - line.refundedThousandths) / 1000;
}

/** Cancels the `qty` least used cards of `line`, and returns the amounts of their unused part. */
function refundCards(state, line, qty) {
  const cards = sortBy(listCardsWithUnits(state, line), (card) => -card.units).slice(0, qty);
  const weights = line.cardIds.map(() => 1);
  const amounts = fromKeys(AMOUNT_FIELDS, (field) => {
    const shares = splitAmount(line[field], weights);
    return sumBy(cards, (card) => scaleAmount(shares[line.cardIds.indexOf(card.id)], card.units, card.initialUnits));
  });
  cards.forEach(cancelCard);
  return amounts;
}

/** Rounds cumulatively, so that refunding a line in parts returns exactly what it cost. */
function priceRefundedUnits(line, qty) {
  return fromKeys(AMOUNT_FIELDS, (field) => {
    const getShare = (thousandths) => scaleAmount(line[field], thousandths, toThousandths(line.qty));
    return getShare(line.refundedThousandths + toThousandths(qty)) - getShare(line.refundedThousandths);
  });
}

function restockLine(state, line, qty) {
  const [{ productId, delta: soldDelta, cost }] = line.stockMoves;
  const delta = toThousandths(qty);
  moveStock(state, { productId, delta, cost: cost && scaleAmount(cost, delta, soldDelta) });
}

/** Returns the amount that is owed back in money, balance or cleared debt. */
function refundLine(state, invoice, { index, qty, restock }) {
  const line = invoice.lines[index];
  const amounts = line.kind === 'card' ? refundCards(state, line, qty) : priceRefundedUnits(line, qty);
  postLine(state, { ...line, ...amounts }, -1);
  line.refundedThousandths += toThousandths(qty);
  line.refunded += amounts.total;
  invoice.refunded += amounts.total;
  if (restock && line.kind === 'product') restockLine(state, line, qty);
  if (!line.course) return amounts.total;

  addCardUnits(line.course, qty);
  postPayment(state, invoice, {
    method: 'course',
    amount: -amounts.total,
    customerCardId: line.course.id,
    origin: 'refund',
  });
  return 0;
}

function applyRefund(state, input, { creditNote }) {
  const invoice = state.invoices[input.id];
  state.creditNoteCount += 1;
  assert.equal(creditNote.number, state.creditNoteCount);
  postWriteOff(state, invoice, -invoice.writtenOff);

  // Cards come last, so that a session refunded together with its course counts as unused.
  const requests = sortBy(input.lines, ({ index }) => invoice.lines[index].kind === 'card');
  const amount = sumBy(requests, (request) => refundLine(state, invoice, request));

  const { debtCleared } = creditNote;
  const returns = creditNote.payments.filter((payment) => payment.method !== 'course');
  assertRefundSplit(invoice, { amount, debtCleared, returns, chosenMethod: input.method });
  invoice.debt -= debtCleared;
  returns.forEach((payment) => postPayment(state, invoice, { ...payment, amount: -payment.amount, origin: 'refund' }));
  restateAttribution(state, invoice);
}

export const REFUND_RULES = {
  refundInvoice: {
    accepts(state, { id, lines }) {
      const invoice = state.invoices[id];
      return !invoice.isVoid && lines.every(({ index, qty }) => qty <= getRefundableQty(state, invoice.lines[index]));
    },
    apply: applyRefund,
  },
};
