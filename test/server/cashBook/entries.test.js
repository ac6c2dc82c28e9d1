import { addCashEntry, getAccountBalances } from '../../support/cashBookBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

const getDayTotals = (day = '2027-03-01') => salon.getRecord('dayTotals', day);

describe('addCashEntry', () => {
  test('records the day, account, category, counterparty, note and author', async () => {
    const entry = await addCashEntry(salon, { counterparty: 'Towel service', note: 'Week 9' }, { as: 'manager' });

    expect(entry).toMatchObject({
      day: '2027-03-01',
      account: 'drawer',
      category: 'Laundry',
      counterparty: 'Towel service',
      note: 'Week 9',
      byStaffId: salon.staff.manager.id,
    });
  });

  test('moves the balance of its account', async () => {
    await addCashEntry(salon, { amount: 150_000, account: 'bank' });

    expect(await getAccountBalances(salon)).toEqual({ bank: -150_000 });
  });

  test.each(['Window cleaning', 'Dr. Lee / lab', 'constructor'])(
    'counts money out under the unlisted category %s as an expense',
    async (category) => {
      await addCashEntry(salon, { category, amount: 80_000 });

      expect(Object.entries((await getDayTotals()).expenses)).toEqual([[category, 80_000]]);
    },
  );

  test('counts money in under an unlisted category as other income', async () => {
    await addCashEntry(salon, { type: 'revenue', category: 'Workshop', amount: 80_000 });

    expect((await getDayTotals()).income).toEqual({ Workshop: 80_000 });
  });

  test('matches a listed category whatever its case', async () => {
    expect(await addCashEntry(salon, { category: ' RENT ' })).toMatchObject({ category: 'Rent' });
  });

  test("does not count the owner's own money as an expense", async () => {
    await addCashEntry(salon, { category: "Owner's money" });

    expect(await getDayTotals()).not.toHaveProperty('expenses');
  });

  test('reduces expenses when money comes back under an expense category', async () => {
    await addCashEntry(salon, { category: 'Laundry', amount: 150_000 });

    await addCashEntry(salon, { type: 'revenue', category: 'Laundry', amount: 50_000 });

    expect((await getDayTotals()).expenses).toEqual({ Laundry: 100_000 });
  });

  test('adds a back-dated entry to the totals of its own day', async () => {
    await addCashEntry(salon, { day: '2027-02-20', amount: 150_000 });

    expect((await getDayTotals('2027-02-20')).accounts).toEqual({ drawer: { out: 150_000 } });
  });

  test('refuses a future day', async () => {
    await expect(addCashEntry(salon, { day: '2027-03-02' })).rejects.toMatchObject({ reason: 'day_in_future' });
  });

  test('refuses a practitioner', async () => {
    await expect(addCashEntry(salon, {}, { as: 'practitioner' })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

describe('transferCash', () => {
  const payout = { fromAccount: 'terminal', toAccount: 'bank', amount: 1_000_000, fee: 20_000 };

  test('delivers the amount less the fee', async () => {
    await salon.runCommand('transferCash', payout);

    expect(await getAccountBalances(salon)).toEqual({ terminal: -1_000_000, bank: 980_000 });
  });

  test('counts only the fee as an expense', async () => {
    await salon.runCommand('transferCash', payout);

    expect((await getDayTotals()).expenses).toEqual({ 'Bank and card fees': 20_000 });
  });

  test.each([
    ['toAccount', { toAccount: 'terminal' }],
    ['fee', { fee: 1_000_000 }],
  ])('refuses an impossible %s', async (field, overrides) => {
    await expect(salon.runCommand('transferCash', { ...payout, ...overrides })).rejects.toMatchObject({
      details: { issues: [{ field }] },
    });
  });
});

describe('saveOpeningBalances', () => {
  beforeEach(() => salon.runCommand('saveOpeningBalances', { drawer: 1_000_000, bank: 50_000_000 }));

  test('sets the balances', async () => {
    expect(await getAccountBalances(salon)).toEqual({ drawer: 1_000_000, bank: 50_000_000 });
  });

  test('counts no income', async () => {
    expect(await getDayTotals()).not.toHaveProperty('income');
  });

  test('posts only the difference when one balance is changed', async () => {
    await salon.runCommand('saveOpeningBalances', { drawer: 800_000 });

    expect(await getAccountBalances(salon)).toEqual({ drawer: 800_000, bank: 50_000_000 });
  });
});
