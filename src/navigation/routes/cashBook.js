export default [
  { name: 'CashBook', path: 'cash-book', title: 'Cash book' },
  { name: 'CashEntryForm', path: 'cash-book/new', title: 'New entry' },
  { name: 'CashTransfer', path: 'cash-book/transfer', title: 'Transfer money' },
  { name: 'CashEntry', path: 'cash-book/entries/:id', title: 'Cash entry' },
  { name: 'CashCorrection', path: 'cash-book/entries/:id/correct', title: 'Correct entry' },
  { name: 'CloseDay', path: 'cash-book/close', title: 'Close the day' },
  { name: 'DayClosings', path: 'cash-book/closings', title: 'Past closings' },
  { name: 'DayClosing', path: 'cash-book/closings/:id', title: 'Day closing' },
  { name: 'RecurringEntries', path: 'cash-book/monthly', title: 'Monthly entries' },
  { name: 'OpeningBalances', path: 'cash-book/opening-balances', title: 'Opening balances' },
  { name: 'CashCategories', path: 'cash-book/categories', title: 'Categories', permission: 'manageBusiness' },
].map((route) => ({ permission: 'manageCashBook', ...route }));
