import { addCashEntry, getAccountBalances } from '../../support/cashBookBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const reason = 'Typed the wrong amount';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

describe('correctCashEntry', () => {
  let entry;
  beforeEach(async () => {
    entry = await addCashEntry(salon, { amount: 1_500_000, day: '2027-02-20' });
  });

  const correctEntry = (fields) => salon.runCommand('correctCashEntry', { id: entry.id, reason, ...fields });

  test('reverses the wrong entry and posts the right one', async () => {
    await correctEntry({ replacement: { type: 'expense', category: 'Laundry', amount: 150_000, account: 'bank' } });

    expect(await getAccountBalances(salon)).toEqual({ drawer: 0, bank: -150_000 });
  });

  test('dates the reversal today and records the reason', async () => {
    const { id } = await correctEntry();

    expect(await salon.getRecord('cashEntries', id)).toMatchObject({
      type: 'revenue',
      amount: 1_500_000,
      day: '2027-03-01',
      note: reason,
      reversesId: entry.id,
    });
  });

  test('leaves the original entry unchanged', async () => {
    await correctEntry();

    expect(await salon.getRecord('cashEntries', entry.id)).toEqual(entry);
  });

  test('adds a line to the activity log', async () => {
    await correctEntry();

    expect(await salon.listRecords('activity')).toMatchObject([{ action: 'correction', reason, refId: entry.id }]);
  });

  test('refuses a second correction of the same entry', async () => {
    await correctEntry();

    await expect(correctEntry()).rejects.toMatchObject({ reason: 'entry_already_corrected' });
  });

  test('refuses to correct a reversal', async () => {
    const { id } = await correctEntry();

    await expect(correctEntry({ id })).rejects.toMatchObject({ reason: 'entry_not_correctable' });
  });
});

describe('correctCashTransfer', () => {
  const payout = { fromAccount: 'terminal', toAccount: 'bank', amount: 1_000_000, fee: 20_000 };

  test('reverses both sides and the fee, given the receiving side', async () => {
    await salon.runCommand('transferCash', payout);
    const [receivingEntry] = await salon.listRecords('cashEntries', { where: [['account', '==', 'bank']] });

    await salon.runCommand('correctCashTransfer', { id: receivingEntry.id, reason });

    expect(await getAccountBalances(salon)).toEqual({ terminal: 0, bank: 0 });
  });

  test('posts the right transfer in the same step', async () => {
    const { id } = await salon.runCommand('transferCash', payout);

    await salon.runCommand('correctCashTransfer', { id, reason, replacement: { ...payout, fee: 25_000 } });

    expect(await getAccountBalances(salon)).toEqual({ terminal: -1_000_000, bank: 975_000 });
  });
});
