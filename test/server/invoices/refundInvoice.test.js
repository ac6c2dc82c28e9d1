import { addCourseTemplate, addPrepaidTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import {
  checkOut,
  createCardLine,
  createProductLine,
  createServiceLine,
  sellCard,
} from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let customerId;
let service;
let product;
beforeEach(async () => {
  salon = await createTestSalon();
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
  service = await addService(salon, { commissionType: 'percent', commissionValue: 10 });
  product = await addProduct(salon, { stock: 5 });
});

const sellLines = (lines, fields) => checkOut(salon, { customerId, lines, ...fields });

describe('money and debt', () => {
  test('clears a debt of 200,000 and returns 70,000 for a discounted line of 270,000', async () => {
    const { code } = await addVoucher(salon);
    const invoice = await sellLines([createProductLine(product), createServiceLine(service)], {
      voucherCode: code,
      payments: [{ method: 'cash', amount: 520_000 }],
    });

    const creditNote = await refundInvoice(salon, invoice.id);

    expect(creditNote).toMatchObject({ total: 270_000, debtCleared: 200_000, payments: [{ amount: 70_000 }] });
    expect(await salon.getRecord('invoices', invoice.id)).toMatchObject({ status: 'paid', debt: 0, paid: 450_000 });
  });

  test('returns money in proportion to the methods that paid, collections included', async () => {
    const invoice = await sellLines([createProductLine(product), createServiceLine(service)], {
      payments: [{ method: 'cash', amount: 600_000 }],
    });
    await salon.runCommand('collectDebt', { customerId, method: 'card', amount: 200_000 });

    const { payments } = await refundInvoice(salon, invoice.id);

    expect(payments).toMatchObject([
      { method: 'card', amount: 75_000 },
      { method: 'cash', amount: 225_000 },
    ]);
  });

  test('returns money by the method that the desk chooses', async () => {
    const invoice = await sellLines([createProductLine(product)]);

    await refundInvoice(salon, invoice.id, { method: 'transfer' });

    expect((await salon.getRecord('totals', 'balances')).accounts).toEqual({ drawer: 300_000, bank: -300_000 });
  });

  test('reverses a write-off before it clears debt', async () => {
    const invoice = await sellLines([createProductLine(product), createServiceLine(service)], { payments: [] });
    await salon.runCommand('writeOffDebt', { customerId, amount: 800_000, reason: 'Moved abroad' });

    await refundInvoice(salon, invoice.id);

    expect(await salon.getRecord('invoices', invoice.id)).toMatchObject({ writtenOff: 0, debt: 500_000 });
    expect(await salon.getRecord('customerAccounts', customerId)).toMatchObject({ debt: 500_000 });
  });
});

describe('lines', () => {
  test('takes back the commission of the refunded quantity', async () => {
    const performerId = salon.staff.practitioner.id;
    const invoice = await sellLines([createServiceLine(service, { performerId, qty: 3 })]);

    await refundInvoice(salon, invoice.id);

    expect(await salon.getRecord('commissionTotals', `${performerId}_2027-03`)).toMatchObject({ commission: 100_000 });
  });

  test.each([
    { restock: true, stock: 4, stockValue: 400_000 },
    { restock: false, stock: 3, stockValue: 300_000 },
  ])('leaves stock=$stock with restock=$restock', async ({ restock, ...expectedFields }) => {
    const invoice = await sellLines([createProductLine(product, { qty: 2 })]);

    await refundInvoice(salon, invoice.id, { lines: [{ index: 0, qty: 1, restock }] });

    expect(await salon.getRecord('products', product.id)).toMatchObject(expectedFields);
  });

  test('numbers credit notes from 1, and a refused refund takes no number', async () => {
    const invoice = await sellLines([createProductLine(product, { qty: 2 })]);

    const first = await refundInvoice(salon, invoice.id);
    await expect(refundInvoice(salon, invoice.id, { lines: [{ index: 0, qty: 2 }] })).rejects.toThrow();
    const second = await refundInvoice(salon, invoice.id);

    expect([first.number, second.number]).toEqual([1, 2]);
  });

  test.each([
    { index: 0, qty: 2, reason: 'invalid_refund_quantity' },
    { index: 0, qty: 0.5, reason: 'invalid_refund_quantity' },
    { index: 1, qty: 1, reason: 'line_not_found' },
  ])('refuses index=$index qty=$qty of a single service', async ({ reason, ...line }) => {
    const invoice = await sellLines([createServiceLine(service)]);

    await expect(refundInvoice(salon, invoice.id, { lines: [line] })).rejects.toMatchObject({ reason });
  });

  test('refuses a void invoice', async () => {
    const invoice = await sellLines([createServiceLine(service)]);
    await voidInvoice(salon, invoice.id);

    await expect(refundInvoice(salon, invoice.id)).rejects.toMatchObject({ reason: 'invoice_void' });
  });
});

describe('course cards', () => {
  let card;
  beforeEach(async () => {
    card = await sellCard(salon, await addCourseTemplate(salon, { serviceId: service.id }), customerId);
  });

  test('refunds 2,800,000 of 4,000,000 after three of ten sessions, and cancels the card', async () => {
    await sellLines([createServiceLine(service, { courseCardId: card.id, qty: 3 })]);

    const creditNote = await refundInvoice(salon, card.invoiceId);

    expect(creditNote.payments).toMatchObject([{ method: 'cash', amount: 2_800_000 }]);
    expect(await salon.getRecord('cards', card.id)).toMatchObject({ status: 'cancelled', unusedValue: 0 });
  });

  test('returns a session to its card instead of clearing debt', async () => {
    const lines = [createServiceLine(service, { courseCardId: card.id }), createProductLine(product)];
    const invoice = await sellLines(lines, { payments: [] });

    const creditNote = await refundInvoice(salon, invoice.id, { method: 'cash' });

    expect(creditNote).toMatchObject({ debtCleared: 0, payments: [{ method: 'course', amount: 500_000 }] });
    expect(await salon.getRecord('cards', card.id)).toMatchObject({ sessionsLeft: 10 });
  });

  test('refuses a used-up card', async () => {
    await sellLines([createServiceLine(service, { courseCardId: card.id, qty: 10 })]);

    await expect(refundInvoice(salon, card.invoiceId)).rejects.toMatchObject({ reason: 'card_empty' });
  });
});

describe('prepaid cards', () => {
  test('refunds 500 for 600 left of a credit of 1,200 bought for 1,000', async () => {
    const template = await addPrepaidTemplate(salon, { price: 1000, creditValue: 1200 });
    const card = await sellCard(salon, template, customerId);
    await sellLines([createServiceLine(service)], {
      payments: [{ method: 'prepaid', amount: 600, customerCardId: card.id }],
    });

    expect(await refundInvoice(salon, card.invoiceId)).toMatchObject({ total: 500 });
  });

  test('returns the prepaid share to its card although the desk chooses cash', async () => {
    const card = await sellCard(salon, await addPrepaidTemplate(salon), customerId);
    const invoice = await sellLines([createProductLine(product), createServiceLine(service)], {
      payments: [
        { method: 'prepaid', amount: 200_000, customerCardId: card.id },
        { method: 'card', amount: 600_000 },
      ],
    });

    const { payments } = await refundInvoice(salon, invoice.id, { method: 'cash' });

    expect(payments).toMatchObject([
      { method: 'prepaid', amount: 75_000 },
      { method: 'cash', amount: 225_000 },
    ]);
    expect(await salon.getRecord('cards', card.id)).toMatchObject({ balance: 875_000 });
  });

  test('cancels the chosen one of two gift vouchers on a line', async () => {
    const template = await addPrepaidTemplate(salon, { gift: true });
    const invoice = await sellLines([createCardLine(template, { qty: 2 })]);
    const [firstId, secondId] = invoice.lines[0].issuedCardIds;

    await refundInvoice(salon, invoice.id, { cardId: secondId });

    expect(await salon.getRecord('cards', firstId)).toMatchObject({ status: 'active' });
    expect(await salon.getRecord('cards', secondId)).toMatchObject({ status: 'cancelled' });
  });
});
