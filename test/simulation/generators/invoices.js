import { shiftDay } from '../model/calendar.js';
import { isVoidable, listCheckoutPayments } from '../model/corrections.js';
import { getDebt } from '../model/debts.js';
import { getRefundableQty } from '../model/refunds.js';
import { pickCustomer } from './customers.js';

const METHODS = ['cash', 'card', 'transfer'];
const reason = 'Entered by mistake';

function generateVoid(state, random) {
  const invoice = random.pickRecord(state.invoices, (candidate) => !candidate.isVoid && isVoidable(state, candidate));
  return invoice && { id: invoice.id, reason };
}

function listRefundableLines(state, invoice) {
  return invoice.lines
    .map((line, index) => ({ index, kind: line.kind, maxQty: getRefundableQty(state, line) }))
    .filter(({ maxQty }) => maxQty > 0);
}

function generateRefund(state, random) {
  const invoices = Object.values(state.invoices).filter((invoice) => listRefundableLines(state, invoice).length > 0);
  const invoice = random.pickRecord(invoices, ({ isVoid }) => !isVoid);
  if (!invoice) return undefined;
  const lines = random.pickMany(listRefundableLines(state, invoice), 1, 3).map(({ index, kind, maxQty }) => ({
    index,
    qty: Math.min(maxQty, kind === 'product' ? random.nextQuantity(2) : random.nextInt(1, 2)),
    restock: random.nextBoolean(),
  }));
  return { id: invoice.id, lines, reason, method: random.nextBoolean(0.25) ? random.nextMethod() : null };
}

function generatePerformerCorrection(state, random) {
  const invoice = random.pickRecord(state.invoices, ({ isVoid }) => !isVoid);
  if (!invoice?.number) return undefined;
  const index = random.nextInt(0, invoice.lines.length - 1);
  const performer = random.pickRecord(state.staff, ({ id }) => id !== invoice.lines[index].performerId);
  return { id: invoice.id, index, performerId: performer.id, reason };
}

function generateMethodCorrection(state, random) {
  const [fromMethod, toMethod] = random.pickMany(METHODS, 2);
  const invoice = random.pickRecord(
    state.invoices,
    (candidate) => listCheckoutPayments(candidate, fromMethod).length > 0,
  );
  return invoice && { id: invoice.id, fromMethod, toMethod, reason };
}

function generateSettlement(state, random, fields) {
  const customer = random.pickRecord(state.customers, ({ id }) => getDebt(state, id) > 0);
  if (!customer) return undefined;
  const debt = Math.max(1, getDebt(state, customer.id));
  return { customerId: customer.id, amount: random.nextBoolean(0.3) ? debt : random.nextInt(1, debt), ...fields };
}

function generateCollection(state, random) {
  return generateSettlement(state, random, { method: random.nextMethod() });
}

function generateCollectionCorrection(state, random) {
  const payments = Object.values(state.invoices).flatMap((invoice) => invoice.payments);
  const payment = random.pickOne(payments.filter(({ collectionId }) => collectionId));
  if (!payment) return undefined;
  return {
    id: payment.collectionId,
    toMethod: random.pickRecord(METHODS, (method) => method !== payment.method),
    reason,
  };
}

function generateCardExtension(state, random) {
  const card = random.pickRecord(state.cards, ({ units, expiresAt }) => units > 0 && expiresAt);
  if (!card) return undefined;
  const earliestDay = card.expiresAt > state.today ? card.expiresAt : state.today;
  return { id: card.id, expiresAt: shiftDay(earliestDay, random.nextInt(0, 20)) };
}

function generateCardTransfer(state, random) {
  const customer = pickCustomer(state, random);
  const card = random.pickRecord(
    state.cards,
    ({ units, customerId }) => units > 0 && customerId && customerId !== customer?.id,
  );
  return card && customer && { id: card.id, customerId: customer.id };
}

function generateCardCancellation(state, random) {
  const card = random.pickRecord(state.cards, ({ units, isImported }) => units > 0 && isImported);
  return card && { id: card.id, reason };
}

export const INVOICE_GENERATORS = [
  { name: 'voidInvoice', weight: 4, isFrontDesk: true, generate: generateVoid },
  { name: 'refundInvoice', weight: 9, isFrontDesk: true, generate: generateRefund },
  { name: 'correctPerformer', weight: 2.5, isFrontDesk: true, generate: generatePerformerCorrection },
  { name: 'correctPaymentMethod', weight: 2, isFrontDesk: true, generate: generateMethodCorrection },
  { name: 'collectDebt', weight: 4, isFrontDesk: true, generate: generateCollection },
  { name: 'writeOffDebt', weight: 2, generate: (state, random) => generateSettlement(state, random, { reason }) },
  { name: 'correctCollectionMethod', weight: 1.5, isFrontDesk: true, generate: generateCollectionCorrection },
  { name: 'extendCard', weight: 1, isFrontDesk: true, generate: generateCardExtension },
  { name: 'transferCard', weight: 1, isFrontDesk: true, generate: generateCardTransfer },
  { name: 'cancelCard', weight: 1, isFrontDesk: true, generate: generateCardCancellation },
];
