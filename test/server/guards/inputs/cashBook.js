const ENTRY = {
  type: 'expense',
  category: 'Laundry',
  amount: 150_000,
  account: 'drawer',
  counterparty: 'Clean Linen',
  note: 'Towels',
};
const TRANSFER = { fromAccount: 'terminal', toAccount: 'bank', amount: 100_000, fee: 1000, note: 'Payout' };
const day = '2027-03-01';
const reason = 'Wrong amount';

export function createCashBookInputs(ids) {
  return {
    addCashEntry: { ...ENTRY, day },
    correctCashEntry: { id: ids.cashEntry, reason, replacement: ENTRY },
    transferCash: { ...TRANSFER, day },
    correctCashTransfer: { id: ids.cashTransfer, reason, replacement: TRANSFER },
    saveOpeningBalances: { drawer: 1000, bank: 2000, terminal: 3000, day },
    saveCashCategory: { id: ids.cashCategory, name: 'Plants', countsAs: 'expense', active: true },
    saveRecurringEntry: { ...ENTRY, id: ids.recurringEntry, dueDay: day },
    postRecurringEntry: { id: ids.recurringEntry, dueDay: day },
    skipRecurringEntry: { id: ids.recurringEntry, dueDay: day },
    deleteRecurringEntry: { id: ids.recurringEntry },
    closeDay: { counted: 4_900_000, expected: 4_949_000, banked: 2_000_000, note: 'Counted twice' },
  };
}
