export async function addCashEntry(salon, overrides = {}, options) {
  const input = { type: 'expense', category: 'Laundry', amount: 150_000, account: 'drawer', ...overrides };
  const { id } = await salon.runCommand('addCashEntry', input, options);
  return salon.getRecord('cashEntries', id);
}

export async function addRecurringEntry(salon, overrides = {}) {
  const rent = { type: 'expense', category: 'Rent', amount: 9_000_000, account: 'bank', dueDay: '2027-03-01' };
  const { id } = await salon.runCommand('saveRecurringEntry', { ...rent, ...overrides });
  return salon.getRecord('recurringEntries', id);
}

export async function getAccountBalances(salon) {
  return (await salon.getRecord('totals', 'balances')).accounts;
}
