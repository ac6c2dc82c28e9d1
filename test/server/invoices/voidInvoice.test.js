import { flattenTotals } from '../../../functions/domain/posting/nestedTotals.js';
import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addCourseTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { addOpeningDebt, addUnpaidInvoice, refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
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
let performerId;
let service;
beforeEach(async () => {
  salon = await createTestSalon({ acceptsTips: true });
  performerId = salon.staff.practitioner.id;
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
  service = await addService(salon, { commissionType: 'percent', commissionValue: 10 });
});

const getBalances = () => salon.getRecord('totals', 'balances');

describe('a sale with a service, a product, a voucher and a tip', () => {
  let product;
  let voucher;
  let invoice;
  beforeEach(async () => {
    product = await addProduct(salon, { stock: 5 });
    voucher = await addVoucher(salon);
    invoice = await checkOut(salon, {
      customerId,
      lines: [createServiceLine(service, { performerId }), createProductLine(product)],
      voucherCode: voucher.code,
      tip: { amount: 20_000, method: 'card' },
    });
  });

  test('leaves no figure in the day totals but the cash book movements', async () => {
    await voidInvoice(salon, invoice.id);

    const { accounts, ...figures } = await salon.getRecord('dayTotals', '2027-03-01');
    expect(flattenTotals(figures).filter(([, value]) => value !== 0)).toEqual([]);
    expect(accounts).toEqual({ drawer: { in: 720_000, out: 720_000 }, terminal: { in: 20_000, out: 20_000 } });
  });

  test('restores the stock and the voucher use', async () => {
    await voidInvoice(salon, invoice.id);

    expect(await salon.getRecord('products', product.id)).toMatchObject({ stock: 5, stockValue: 500_000 });
    expect(await salon.getRecord('vouchers', voucher.id)).toMatchObject({ used: 0 });
  });

  test('keeps the number and records the reason', async () => {
    await voidInvoice(salon, invoice.id);

    expect(await salon.getRecord('invoices', invoice.id)).toMatchObject({
      number: 1,
      status: 'void',
      voided: { reason: 'Rung up by mistake', byStaffId: salon.staff.owner.id },
    });
  });

  test('posts the original amounts on the day of the void, after a price change', async () => {
    salon.clock.now += DAY_MS;
    await addService(salon, { id: service.id, price: 900_000 });

    await voidInvoice(salon, invoice.id);

    expect(await salon.getRecord('dayTotals', '2027-03-01')).toMatchObject({ revenue: 720_000 });
    expect(await salon.getRecord('dayTotals', '2027-03-02')).toMatchObject({ revenue: -720_000 });
  });

  test('changes nothing when voided again', async () => {
    await voidInvoice(salon, invoice.id);
    const paymentsBefore = await salon.listRecords('payments');

    await voidInvoice(salon, invoice.id);

    expect(await salon.listRecords('payments')).toEqual(paymentsBefore);
  });

  test('counts the customer as new once when the sale is rung up again', async () => {
    await voidInvoice(salon, invoice.id);

    await checkOut(salon, { customerId, lines: [createServiceLine(service)] });

    expect(await salon.getRecord('dayTotals', '2027-03-01')).toMatchObject({ newCustomerCount: 1 });
  });

  test('previews its effects for a manager without committing them', async () => {
    const { effects } = await salon.runCommand('previewVoidInvoice', { id: invoice.id }, { as: 'manager' });

    expect(effects).toMatchObject({
      money: [
        { method: 'card', amount: -20_000 },
        { method: 'cash', amount: -720_000 },
      ],
      stock: [{ name: 'Argan oil', qty: 1 }],
      pay: [
        { name: 'Priya Patel', purpose: 'commission', amount: -50_000 },
        { name: 'Priya Patel', purpose: 'tip', amount: -20_000 },
      ],
    });
    expect(await salon.getRecord('invoices', invoice.id)).toMatchObject({ status: 'paid' });
  });

  test('is refused after a refund', async () => {
    await refundInvoice(salon, invoice.id);

    await expect(voidInvoice(salon, invoice.id)).rejects.toMatchObject({ reason: 'invoice_has_refund' });
  });
});

describe('debt', () => {
  test('returns debt that was collected later', async () => {
    const invoice = await addUnpaidInvoice(salon, { customerId, total: 500_000, paid: 300_000 });
    await salon.runCommand('collectDebt', { customerId, method: 'transfer', amount: 150_000 });

    await voidInvoice(salon, invoice.id);

    expect(await getBalances()).toMatchObject({ debt: 0, accounts: { drawer: 0, bank: 0 } });
  });

  test('reverses a write-off', async () => {
    const invoice = await addUnpaidInvoice(salon, { customerId, total: 500_000 });
    await salon.runCommand('writeOffDebt', { customerId, amount: 500_000, reason: 'Moved abroad' });

    await voidInvoice(salon, invoice.id);

    expect((await salon.getRecord('dayTotals', '2027-03-01')).debt).toEqual({ sale: 0, write_off: 0 });
  });

  test('removes an opening debt', async () => {
    const invoiceId = await addOpeningDebt(salon, { customerId, amount: 7000 });

    await voidInvoice(salon, invoiceId);

    expect(await getBalances()).toMatchObject({ debt: 0 });
  });
});

describe('appointments', () => {
  let oil;
  let appointment;
  let cart;
  beforeEach(async () => {
    oil = await addProduct(salon, { kind: 'consumable', stock: 100 });
    const massage = await addService(salon, { consumables: [{ productId: oil.id, qtyPerSession: 10 }] });
    appointment = await addCompletedAppointment(salon, { customerId, serviceIds: [massage.id] });
    cart = { customerId, lines: [createServiceLine(massage, { appointmentId: appointment.id })] };
    await voidInvoice(salon, (await checkOut(salon, cart)).id);
  });

  test('lets the appointment be billed again', async () => {
    const invoice = await checkOut(salon, cart);

    expect(await salon.getRecord('appointments', appointment.id)).toMatchObject({ invoiceId: invoice.id });
  });

  test('keeps the consumables that completion deducted', async () => {
    expect(await salon.getRecord('products', oil.id)).toMatchObject({ stock: 90 });
  });
});

test('keeps an earlier sale on the account however many later ones are voided', async () => {
  const cart = { customerId, lines: [createServiceLine(service)] };
  await checkOut(salon, cart);

  for (let voidCount = 0; voidCount < 6; voidCount += 1) {
    salon.clock.now += DAY_MS;
    await voidInvoice(salon, (await checkOut(salon, cart)).id);
  }

  expect(await salon.getRecord('customerAccounts', customerId)).toMatchObject({ lastInvoiceDay: '2027-03-01' });
});

describe('cards', () => {
  const paySession = (courseCardId) =>
    checkOut(salon, { customerId, lines: [createServiceLine(service, { courseCardId })] });
  const sellCourse = async (sessions) =>
    sellCard(salon, await addCourseTemplate(salon, { serviceId: service.id, sessions }), customerId);

  test('reactivates a used-up card', async () => {
    const card = await sellCourse(1);
    const invoice = await paySession(card.id);

    await voidInvoice(salon, invoice.id);

    expect(await salon.getRecord('cards', card.id)).toMatchObject({ status: 'active', sessionsLeft: 1 });
  });

  test('cancels a card that was sold and first used in the same sale', async () => {
    const template = await addCourseTemplate(salon, { serviceId: service.id });
    const lines = [createCardLine(template), createServiceLine(service, { courseCardId: template.id })];
    const invoice = await checkOut(salon, { customerId, lines });

    await voidInvoice(salon, invoice.id);

    expect(await salon.listRecords('cards')).toMatchObject([{ status: 'cancelled', sessionsLeft: 0, unusedValue: 0 }]);
  });

  test('refuses the sale of a card that another invoice has used', async () => {
    const card = await sellCourse(10);
    await paySession(card.id);

    await expect(voidInvoice(salon, card.invoiceId)).rejects.toMatchObject({ reason: 'sold_card_used' });
  });

  test('keeps a refunded card empty when one of its sessions is voided', async () => {
    const card = await sellCourse(10);
    const invoice = await paySession(card.id);
    await refundInvoice(salon, card.invoiceId);

    await voidInvoice(salon, invoice.id);

    expect(await salon.getRecord('cards', card.id)).toMatchObject({ status: 'cancelled', sessionsLeft: 0 });
  });
});
