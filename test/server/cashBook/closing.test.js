import { DAY_MS, HOUR_MS } from '../../../functions/domain/time/durations.js';
import { addCashEntry, getAccountBalances } from '../../support/cashBookBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { checkOut, createServiceLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;

async function createSalonWithOpeningBalance() {
  salon = await createTestSalon();
  await salon.runCommand('saveOpeningBalances', { drawer: 1_000_000, day: '2027-02-28' });
}

async function sellService(price, saleFields) {
  const service = await addService(salon, { name: `Service at ${price}`, price });
  return checkOut(salon, { lines: [createServiceLine(service)], ...saleFields });
}

async function closeDay(input) {
  const { id } = await salon.runCommand('closeDay', input, { as: 'manager' });
  return salon.getRecord('dayClosings', id);
}

describe('closing a day of sales, a collection, a refund, an expense and a deposit', () => {
  let closing;
  beforeAll(async () => {
    await createSalonWithOpeningBalance();
    const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh' });
    await sellService(5_930_000);
    const refundedInvoice = await sellService(270_000);
    await sellService(500_000, { customerId, payments: [] });
    await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 500_000 });
    await salon.runCommand('refundInvoice', { id: refundedInvoice.id, lines: [{ index: 0, qty: 1 }], reason: 'Rash' });
    await addCashEntry(salon, { category: 'Laundry', amount: 150_000 });
    await salon.runCommand('transferCash', { fromAccount: 'drawer', toAccount: 'bank', amount: 2_000_000 });
    closing = await closeDay({ counted: 5_250_000 });
  });

  test('itemises the expected cash', () => {
    expect(closing).toMatchObject({
      opening: 1_000_000,
      movements: [
        { label: 'Sales', amount: 6_200_000 },
        { label: 'Debt collected', amount: 500_000 },
        { label: 'Laundry', amount: -150_000 },
        { label: 'Refunds', amount: -270_000 },
        { label: 'Transfer', amount: -2_000_000 },
      ],
      expected: 5_280_000,
    });
  });

  test("records the day's takings by method", () => {
    expect(closing.takings).toEqual({ cash: 6_430_000 });
  });

  test('posts the shortage as an expense', async () => {
    const { expenses } = await salon.getRecord('dayTotals', '2027-03-01');

    expect(expenses).toEqual({ Laundry: 150_000, 'Cash shortage': 30_000 });
  });

  test('leaves the counted cash as the balance', async () => {
    expect((await getAccountBalances(salon)).drawer).toBe(5_250_000);
  });
});

describe('closeDay', () => {
  beforeEach(createSalonWithOpeningBalance);

  test('posts a surplus as other income', async () => {
    await closeDay({ counted: 1_010_000 });

    expect((await salon.getRecord('dayTotals', '2027-03-01')).income).toEqual({ 'Cash surplus': 10_000 });
  });

  test('posts nothing when the count matches', async () => {
    await closeDay({ counted: 1_000_000 });

    expect(await salon.listRecords('cashEntries', { where: [['day', '==', '2027-03-01']] })).toEqual([]);
  });

  test('moves the banked cash to the bank', async () => {
    await closeDay({ counted: 1_000_000, banked: 700_000 });

    expect(await getAccountBalances(salon)).toEqual({ drawer: 300_000, bank: 700_000 });
  });

  test('refuses to bank more than was counted', async () => {
    await expect(closeDay({ counted: 1_000_000, banked: 1_000_001 })).rejects.toMatchObject({
      details: { issues: [{ field: 'banked' }] },
    });
  });

  test('refuses when a sale changed the expected cash during the count', async () => {
    await sellService(200_000);

    await expect(closeDay({ counted: 1_000_000, expected: 1_000_000 })).rejects.toMatchObject({
      reason: 'expected_cash_changed',
    });
  });
});

describe('after a closing', () => {
  beforeEach(async () => {
    await createSalonWithOpeningBalance();
    await closeDay({ counted: 1_000_000, banked: 700_000 });
    salon.clock.now += HOUR_MS;
  });

  test.each([
    ['addCashEntry', { type: 'expense', category: 'Laundry', amount: 1000, account: 'drawer' }],
    ['transferCash', { fromAccount: 'drawer', toAccount: 'bank', amount: 1000 }],
    ['saveOpeningBalances', { bank: 1000 }],
  ])('%s cannot be back-dated into the closed day', async (commandName, input) => {
    salon.clock.now += DAY_MS;

    await expect(salon.runCommand(commandName, { ...input, day: '2027-03-01' })).rejects.toMatchObject({
      reason: 'day_closed',
      details: { field: 'day' },
    });
  });

  test('an entry cannot be back-dated to before the closed day', async () => {
    await expect(addCashEntry(salon, { day: '2027-02-20' })).rejects.toMatchObject({ reason: 'day_closed' });
  });

  test('an entry can be back-dated to the day after the closed day', async () => {
    salon.clock.now += 3 * DAY_MS;

    expect(await addCashEntry(salon, { day: '2027-03-02' })).toMatchObject({ day: '2027-03-02' });
  });

  test('a later sale joins a second count on the same day', async () => {
    await sellService(200_000);

    expect(await closeDay({ counted: 500_000 })).toMatchObject({
      opening: 300_000,
      movements: [{ label: 'Sales', amount: 200_000 }],
      expected: 500_000,
    });
  });

  test("a later sale joins the next day's count", async () => {
    await sellService(200_000);
    salon.clock.now += DAY_MS;

    expect(await closeDay({ counted: 500_000 })).toMatchObject({
      opening: 300_000,
      movements: [{ label: 'Earlier days since the last count', amount: 200_000 }],
      expected: 500_000,
    });
  });
});

test('an entry made by a sale cannot be corrected in the cash book', async () => {
  salon = await createTestSalon();
  await sellService(200_000);
  const [{ id }] = await salon.listRecords('cashEntries');

  await expect(salon.runCommand('correctCashEntry', { id, reason: 'Wrong amount' })).rejects.toMatchObject({
    reason: 'entry_not_correctable',
  });
});
