import fc from 'fast-check';
import { sumBy } from 'remeda';
import { Refusal } from '../../../functions/domain/refusal.js';
import { addCourseTemplate, addPrepaidTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import {
  checkOut,
  createCardLine,
  createProductLine,
  createServiceLine,
  sellCard,
} from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const RUN_COUNT = 15;
const LINE_COUNT = 5;
const COMMAND_COUNT = 7;
const reason = 'Generated';

const methodArbitrary = fc.constantFrom('cash', 'card', 'transfer');
const amountArbitrary = fc.integer({ min: 1, max: 4000 });
const indexArbitrary = fc.nat(LINE_COUNT - 1);
const createStepArbitrary = (name, fields = {}) => fc.record({ name: fc.constant(name), ...fields });
const refundArbitrary = createStepArbitrary('refundInvoice', {
  method: fc.option(methodArbitrary, { freq: 2 }),
  lines: fc.uniqueArray(fc.record({ index: indexArbitrary, qty: fc.constant(1), restock: fc.boolean() }), {
    minLength: 1,
    maxLength: 3,
    selector: (line) => line.index,
  }),
});
const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: refundArbitrary },
  createStepArbitrary('collectDebt', { method: methodArbitrary, amount: amountArbitrary }),
  createStepArbitrary('writeOffDebt', { amount: amountArbitrary }),
  createStepArbitrary('correctPaymentMethod', { fromMethod: methodArbitrary, toMethod: methodArbitrary }),
  createStepArbitrary('correctCollectionMethod', { toMethod: methodArbitrary }),
  createStepArbitrary('correctPerformer', { index: indexArbitrary, alias: fc.constantFrom('doctor', 'manager') }),
  createStepArbitrary('voidInvoice'),
);
const tenderArbitrary = fc.record({ prepaid: fc.nat(5000), cash: fc.nat(3000), card: fc.nat(3000) });

/** A sale with every kind of line, at prices that do not divide evenly. */
async function addMixedSale(salon, tender) {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const service = await addService(salon, { price: 1005, commissionType: 'percent', commissionValue: 35 });
  const course = await addCourseTemplate(salon, { serviceId: service.id, sessions: 7, price: 4999 });
  const prepaidCard = await sellCard(salon, await addPrepaidTemplate(salon), customerId);
  const performerId = salon.staff.practitioner.id;
  return checkOut(salon, {
    customerId,
    voucherCode: (await addVoucher(salon, { type: 'amount', value: 1000 })).code,
    lines: [
      createServiceLine(service, { performerId, qty: 3 }),
      createProductLine(await addProduct(salon, { price: 1449, cost: 333, stock: 3 }), { qty: 3 }),
      createCardLine(course),
      createServiceLine(service, { performerId, qty: 2, courseCardId: course.id }),
      createCardLine(await addPrepaidTemplate(salon, { gift: true, price: 701, creditValue: 800 }), { qty: 2 }),
    ],
    payments: [
      { method: 'prepaid', amount: tender.prepaid, customerCardId: prepaidCard.id },
      { method: 'cash', amount: tender.cash },
      { method: 'card', amount: tender.card },
    ],
    tip: { amount: 101, method: 'cash' },
  });
}

/** Resolves to whether the step was committed. A generated step may be invalid in the current state, and be refused. */
async function runStep(salon, { id, customerId }, { name, alias, ...fields }) {
  const [collection] = await salon.listRecords('debtCollections', { orderBy: [['debtAfter', 'asc']], limit: 1 });
  const baseInputByName = {
    collectDebt: { customerId },
    writeOffDebt: { customerId, reason },
    correctCollectionMethod: { id: collection?.id ?? 'none', reason },
    correctPerformer: { id, reason, performerId: salon.staff[alias]?.id },
  };
  try {
    await salon.runCommand(name, { ...(baseInputByName[name] ?? { id, reason }), ...fields });
    return true;
  } catch (error) {
    if (!(error instanceof Refusal) || error.reason === 'invalid_input') throw error;
    return false;
  }
}

const sumField = (records, fieldName, predicate = () => true) =>
  sumBy(records.filter(predicate), (record) => record[fieldName]);

async function expectBalancedBooks(salon, { id, customerId }) {
  const listInvoiceRecords = (collection) => salon.listRecords(collection, { where: [['invoiceId', '==', id]] });
  const [invoice, account, cards, cardMoves, payments, debtMoves, commissions, revenueEntries, creditNotes] =
    await Promise.all([
      salon.getRecord('invoices', id),
      salon.getRecord('customerAccounts', customerId),
      salon.listRecords('cards'),
      salon.listRecords('cardMoves'),
      ...['payments', 'debtMoves', 'commissions', 'revenueEntries', 'creditNotes'].map(listInvoiceRecords),
    ]);
  const { paid, debt, writtenOff, refunded } = invoice;
  const netTotal = invoice.status === 'void' ? 0 : invoice.total - refunded;
  const revenueLines = revenueEntries.flatMap((entry) => entry.lines);
  const sumPaidBy = (methods) =>
    sumField(payments, 'amount', ({ method, purpose }) => purpose !== 'tip' && methods.includes(method));
  const netPayments = [['cash', 'card', 'transfer'], ['prepaid'], ['course']].map(sumPaidBy);
  const netPay = commissions.map(({ staffId }) =>
    sumField(commissions, 'amount', (other) => other.staffId === staffId),
  );

  expect(paid + debt + writtenOff).toBe(netTotal);
  expect(sumField(revenueLines, 'revenue') + sumField(revenueLines, 'cardPaid')).toBe(netTotal);
  expect(sumField(payments, 'amount', ({ purpose }) => purpose !== 'tip')).toBe(paid);
  expect([sumField(debtMoves, 'amount'), account.debt]).toEqual([debt, debt]);
  expect(sumField(debtMoves, 'amount', ({ purpose }) => purpose === 'write_off') + writtenOff).toBe(0);
  expect(sumField(creditNotes, 'total')).toBe(refunded);
  expect(Math.min(debt, ...netPayments, ...netPay)).toBeGreaterThanOrEqual(0);
  for (const card of cards) {
    const remainingUnits = card.kind === 'course' ? card.sessionsLeft : card.balance;
    expect(sumField(cardMoves, 'delta', ({ cardId }) => cardId === card.id)).toBe(remainingUnits);
  }
}

test('the books balance after any sequence of collections, refunds, corrections, write-offs and voids', async () => {
  const committedCommandNames = new Set();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(tenderArbitrary, stepsArbitrary, async (tender, steps) => {
    const tax = { serviceRate: 8, productRate: 10, isIncluded: false };
    const salon = await createTestSalon({ acceptsTips: true, tax });
    const invoice = await addMixedSale(salon, tender);

    for (const step of steps) {
      if (await runStep(salon, invoice, step)) committedCommandNames.add(step.name);
      await expectBalancedBooks(salon, invoice);
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: RUN_COUNT, endOnFailure: true });
  // Guards against a run that passes because its steps were refused.
  expect(committedCommandNames.size).toBe(COMMAND_COUNT);
});
