import { addOpeningDebt, addUnpaidInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let customerId;
beforeEach(async () => {
  salon = await createTestSalon();
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
});

const collectDebt = (amount, options) =>
  salon.runCommand('collectDebt', { customerId, method: 'cash', amount }, options);
const getCustomerDebt = async () => (await salon.getRecord('customerAccounts', customerId)).debt;

describe('collectDebt', () => {
  test('marks an invoice of 500,000 with 300,000 paid as paid after collecting 200,000', async () => {
    const { id } = await addUnpaidInvoice(salon, { customerId, total: 500_000, paid: 300_000 });

    await collectDebt(200_000);

    expect(await salon.getRecord('invoices', id)).toMatchObject({ status: 'paid', paid: 500_000, debt: 0 });
    expect(await getCustomerDebt()).toBe(0);
  });

  test('leaves 0 and 5,000 of debts of 3,000 and 7,000 after collecting 5,000', async () => {
    const older = await addUnpaidInvoice(salon, { customerId, total: 3000 });
    const newer = await addUnpaidInvoice(salon, { customerId, total: 7000 });

    await collectDebt(5000);

    expect(await salon.getRecord('invoices', older.id)).toMatchObject({ debt: 0, status: 'paid' });
    expect(await salon.getRecord('invoices', newer.id)).toMatchObject({ debt: 5000, status: 'partial' });
  });

  test('stores a receipt with the share of each invoice', async () => {
    await addUnpaidInvoice(salon, { customerId, total: 3000 });
    await addUnpaidInvoice(salon, { customerId, total: 7000 });

    const { id } = await collectDebt(5000);

    expect(await salon.getRecord('debtCollections', id)).toMatchObject({
      amount: 5000,
      debtAfter: 5000,
      allocations: [
        { invoiceNumber: 1, amount: 3000 },
        { invoiceNumber: 2, amount: 2000 },
      ],
    });
  });

  test('counts as money received and not as revenue', async () => {
    await addOpeningDebt(salon, { customerId, amount: 7000 });

    await collectDebt(5000);

    const dayTotals = await salon.getRecord('dayTotals', '2027-03-01');
    expect(dayTotals.received).toEqual({ cash: 5000 });
    expect(dayTotals.revenue).toBeUndefined();
  });

  test('refuses more than is owed', async () => {
    await addUnpaidInvoice(salon, { customerId, total: 3000 });

    await expect(collectDebt(3001)).rejects.toMatchObject({
      reason: 'exceeds_debt',
      details: { field: 'amount', debt: 3000 },
    });
  });

  test.each(['prepaid', 'course'])('refuses method=%s', async (method) => {
    await expect(salon.runCommand('collectDebt', { customerId, method, amount: 1 })).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });

  test('collects once when a request is resent with its key', async () => {
    await addUnpaidInvoice(salon, { customerId, total: 7000 });

    await collectDebt(3000, { key: 'resent' });
    await collectDebt(3000, { key: 'resent' });

    expect(await getCustomerDebt()).toBe(4000);
  });

  test('accepts one of two concurrent collections of the whole debt', async () => {
    await addUnpaidInvoice(salon, { customerId, total: 7000 });

    const results = await Promise.allSettled([collectDebt(7000), collectDebt(7000)]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await getCustomerDebt()).toBe(0);
  });
});

describe('writeOffDebt', () => {
  const writeOffDebt = (amount, options) =>
    salon.runCommand('writeOffDebt', { customerId, amount, reason: 'Moved abroad' }, options);

  test('clears the debt without a payment', async () => {
    const { id } = await addUnpaidInvoice(salon, { customerId, total: 7000 });

    await writeOffDebt(7000);

    expect(await salon.getRecord('invoices', id)).toMatchObject({ debt: 0, paid: 0, writtenOff: 7000 });
    expect(await getCustomerDebt()).toBe(0);
    expect(await salon.listRecords('cashEntries')).toEqual([]);
  });

  test('is logged with its reason', async () => {
    await addUnpaidInvoice(salon, { customerId, total: 7000 });

    await writeOffDebt(7000);

    const entries = await salon.listRecords('activity', { where: [['action', '==', 'write_off']] });
    expect(entries).toMatchObject([{ reason: 'Moved abroad' }]);
  });

  test('refuses a manager', async () => {
    await expect(writeOffDebt(7000, { as: 'manager' })).rejects.toMatchObject({ reason: 'permission_denied' });
  });
});

describe('correctCollectionMethod', () => {
  const correctMethod = (id) =>
    salon.runCommand('correctCollectionMethod', { id, toMethod: 'card', reason: 'Mis-tap' });
  const getAccounts = async () => (await salon.getRecord('totals', 'balances')).accounts;

  test('moves only that collection to the other account', async () => {
    await addUnpaidInvoice(salon, { customerId, total: 10_000, paid: 1000 });
    await collectDebt(2000);
    const { id } = await collectDebt(4000);

    await correctMethod(id);

    expect(await getAccounts()).toEqual({ drawer: 3000, terminal: 4000 });
    expect(await salon.getRecord('debtCollections', id)).toMatchObject({ method: 'card' });
  });

  test('skips the part that a void has returned', async () => {
    const older = await addUnpaidInvoice(salon, { customerId, total: 3000 });
    await addUnpaidInvoice(salon, { customerId, total: 7000 });
    const { id } = await collectDebt(5000);
    await voidInvoice(salon, older.id);

    await correctMethod(id);

    expect(await getAccounts()).toEqual({ drawer: 0, terminal: 2000 });
  });
});
