import { addService, addVoucher } from '../../support/catalogBuilders.js';
import { addLicence } from '../../support/clinicalBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { checkOut, createProductLine, createServiceLine } from '../../support/saleBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon, service, customerId, cashSale;
beforeEach(async () => {
  salon = await createTestSalon();
  service = await addService(salon, { price: 500_000, commissionType: 'percent', commissionValue: 10 });
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh' }));
  cashSale = {
    lines: [createServiceLine(service, { performerId: salon.staff.practitioner.id })],
    payments: [{ method: 'cash', amount: 500_000 }],
    expectedTotal: 500_000,
  };
});

describe('the invoice', () => {
  test('is numbered from 1, and a refused checkout uses no number', async () => {
    const first = await checkOut(salon, cashSale);
    await expect(checkOut(salon, { ...cashSale, payments: [] })).rejects.toMatchObject({
      reason: 'debt_needs_customer',
    });
    const second = await checkOut(salon, cashSale);

    expect([first.number, second.number]).toEqual([1, 2]);
  });

  test('keeps its lines when the catalog changes', async () => {
    const invoice = await checkOut(salon, cashSale);

    await addService(salon, { id: service.id, name: 'Renamed', price: 900_000, commissionValue: 50 });

    const { lines } = await salon.getRecord('invoices', invoice.id);
    expect(lines).toMatchObject([{ name: 'Hot stone massage', unitPrice: 500_000, commission: 50_000 }]);
  });

  test('is created once when the same key is sent twice', async () => {
    const results = await Promise.all([1, 2].map(() => salon.runCommand('checkout', cashSale, { key: 'cart-1' })));

    expect(results[1]).toEqual(results[0]);
    expect(await salon.listRecords('invoices')).toHaveLength(1);
  });

  test("counts on the business's day and month", async () => {
    salon.clock.now = Date.parse('2027-02-28T23:30:00Z');

    await checkOut(salon, cashSale);

    expect(await salon.listRecords('dayTotals')).toMatchObject([{ day: '2027-03-01', revenue: 500_000 }]);
    expect(await salon.listRecords('commissionTotals')).toEqual([
      { id: `${salon.staff.practitioner.id}_2027-03`, commission: 50_000 },
    ]);
  });

  test('is paid when a voucher covers all of it', async () => {
    await addVoucher(salon, { code: 'FIFTY', type: 'amount', value: 50_000 });
    const lines = [createServiceLine(await addService(salon, { price: 39_000 }))];

    const invoice = await checkOut(salon, { lines, voucherCode: 'FIFTY', payments: [], expectedTotal: 0 });

    expect(invoice).toMatchObject({ discount: 39_000, total: 0, status: 'paid' });
  });
});

describe('the customer', () => {
  test('owes the unpaid remainder', async () => {
    const invoice = await checkOut(salon, { ...cashSale, customerId, payments: [{ method: 'cash', amount: 300_000 }] });

    expect(invoice).toMatchObject({ paid: 300_000, debt: 200_000, status: 'partial' });
    expect(await salon.getRecord('customerAccounts', customerId)).toMatchObject({ debt: 200_000 });
  });

  test('counts once a day, as new and later as returning', async () => {
    for (const instant of ['2027-03-01T03:00Z', '2027-03-01T04:00Z', '2027-03-02T03:00Z', '2027-03-02T04:00Z']) {
      salon.clock.now = Date.parse(instant);
      await checkOut(salon, { ...cashSale, customerId });
    }

    const counts = (await salon.listRecords('dayTotals')).map((day) => [
      day.newCustomerCount,
      day.returningCustomerCount,
    ]);
    expect(counts).toEqual([
      [1, undefined],
      [undefined, 1],
    ]);
  });

  test('has a visit recorded for a service sold with no appointment', async () => {
    await checkOut(salon, { ...cashSale, customerId });

    expect(await salon.getRecord('customers', customerId)).toMatchObject({
      lastVisitDay: '2027-03-01',
      serviceIds: [service.id],
    });
  });
});

describe('stock', () => {
  test('a service with no appointment deducts its recipe, even below zero', async () => {
    const oil = await addProduct(salon, { kind: 'consumable', unit: 'ml', stock: 15 });
    await addService(salon, { id: service.id, consumables: [{ productId: oil.id, qtyPerSession: 10 }] });

    await checkOut(salon, { lines: [createServiceLine(service, { qty: 2 })] });

    expect(await salon.getRecord('products', oil.id)).toMatchObject({ stock: -5 });
  });

  test('lines of one product are summed before the check', async () => {
    const line = createProductLine(await addProduct(salon, { stock: 1 }));

    await expect(checkOut(salon, { lines: [line, line] })).rejects.toMatchObject({
      reason: 'insufficient_stock',
      details: { canOverride: true, shortages: [{ qty: 2, stock: 1 }] },
    });
  });

  test('a manager can override a shortage, which is logged', async () => {
    const product = await addProduct(salon, { stock: 1 });

    await checkOut(salon, { lines: [createProductLine(product, { qty: 2 })], override: true }, { as: 'manager' });

    expect(await salon.getRecord('products', product.id)).toMatchObject({ stock: -1 });
    expect(await salon.listRecords('activity')).toMatchObject([
      { action: 'override', summary: 'Sold 2 × Argan oil with 1 in stock on invoice 1' },
    ]);
  });
});

describe('pay', () => {
  test("a product earns the cashier's rate when no seller is named", async () => {
    await updateStaff(salon, 'manager', { commissionRates: { product: 5 } });
    const product = await addProduct(salon, { price: 300_000, stock: 1 });

    await checkOut(salon, { lines: [createProductLine(product)] }, { as: 'manager' });

    expect(await salon.listRecords('commissions')).toMatchObject([{ staffId: salon.staff.manager.id, amount: 15_000 }]);
  });

  test('a tip is received and earned, but is not revenue', async () => {
    await checkOut(salon, { ...cashSale, tip: { amount: 100_000, method: 'card' } });

    expect(await salon.listRecords('dayTotals')).toMatchObject([
      { revenue: 500_000, tips: 100_000, received: { cash: 500_000, card: 100_000 } },
    ]);
    expect(await salon.listRecords('commissionTotals')).toMatchObject([{ commission: 50_000, tip: 100_000 }]);
  });
});

describe('a changed price', () => {
  test('needs a reason', async () => {
    await expect(checkOut(salon, { lines: [createServiceLine(service, { unitPrice: 1 })] })).rejects.toMatchObject({
      details: { issues: [{ field: 'lines.0.reason' }] },
    });
  });

  test('is logged with its reason', async () => {
    await checkOut(salon, { lines: [createServiceLine(service, { unitPrice: 400_000, reason: 'Shorter session' })] });

    expect(await salon.listRecords('activity')).toMatchObject([{ action: 'price', reason: 'Shorter session' }]);
  });
});

describe('a clinical service', () => {
  beforeEach(() => addService(salon, { id: service.id, isClinical: true }));

  const sellUnder = (alias) =>
    checkOut(salon, {
      customerId,
      lines: [createServiceLine(service, { performerId: salon.staff[alias]?.id })],
      override: true,
    });

  test('is sold under a doctor on the last day of their licence', async () => {
    await addLicence(salon, { expiresAt: '2027-03-01' });

    await expect(sellUnder('doctor')).resolves.toMatchObject({ status: 'paid' });
  });

  test('is refused under a doctor whose licence has ended', async () => {
    await addLicence(salon, { expiresAt: '2027-02-28' });

    await expect(sellUnder('doctor')).rejects.toMatchObject({ reason: 'licence_not_valid' });
  });

  test.each(['practitioner', null])('is refused when the performer is %s', async (alias) => {
    await expect(sellUnder(alias)).rejects.toMatchObject({ reason: 'doctor_required' });
  });
});

describe('resolveCheckout', () => {
  test('returns the invoice of a committed checkout', async () => {
    const result = await salon.runCommand('checkout', cashSale, { key: 'cart-1' });

    expect(await salon.runCommand('resolveCheckout', { checkoutKey: 'cart-1' })).toEqual(result);
  });

  test('returns no id for a checkout that never arrived', async () => {
    expect(await salon.runCommand('resolveCheckout', { checkoutKey: 'cart-1' })).toEqual({ id: null });
  });

  test('blocks a checkout that arrives afterwards', async () => {
    await salon.runCommand('resolveCheckout', { checkoutKey: 'cart-1' });

    await expect(salon.runCommand('checkout', cashSale, { key: 'cart-1' })).rejects.toMatchObject({
      reason: 'key_reused',
    });
  });
});
