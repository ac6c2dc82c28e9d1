export default [
  {
    name: 'CashBook',
    path: 'cash-book',
    title: 'Cash book',
    load: () => import('../../screens/manager/cashBook/CashBookScreen'),
  },
  {
    name: 'CashEntryForm',
    path: 'cash-book/new',
    title: 'New entry',
    load: () => import('../../screens/manager/cashBook/entries/CashEntryFormScreen'),
  },
  {
    name: 'CashTransfer',
    path: 'cash-book/transfer',
    title: 'Transfer money',
    load: () => import('../../screens/manager/cashBook/entries/CashTransferScreen'),
  },
  {
    name: 'CashEntry',
    path: 'cash-book/entries/:id',
    title: 'Cash entry',
    load: () => import('../../screens/manager/cashBook/entries/CashEntryScreen'),
  },
  {
    name: 'CashCorrection',
    path: 'cash-book/entries/:id/correct',
    title: 'Correct entry',
    load: () => import('../../screens/manager/cashBook/entries/CashCorrectionScreen'),
  },
  {
    name: 'CloseDay',
    path: 'cash-book/close',
    title: 'Close the day',
    load: () => import('../../screens/manager/cashBook/closings/CloseDayScreen'),
  },
  {
    name: 'DayClosings',
    path: 'cash-book/closings',
    title: 'Past closings',
    load: () => import('../../screens/manager/cashBook/closings/DayClosingsScreen'),
  },
  {
    name: 'DayClosing',
    path: 'cash-book/closings/:id',
    title: 'Day closing',
    load: () => import('../../screens/manager/cashBook/closings/DayClosingScreen'),
  },
  {
    name: 'RecurringEntries',
    path: 'cash-book/monthly',
    title: 'Monthly entries',
    load: () => import('../../screens/manager/cashBook/setup/RecurringEntriesScreen'),
  },
  {
    name: 'OpeningBalances',
    path: 'cash-book/opening-balances',
    title: 'Opening balances',
    load: () => import('../../screens/manager/cashBook/setup/OpeningBalancesScreen'),
  },
  {
    name: 'CashCategories',
    path: 'cash-book/categories',
    title: 'Categories',
    permission: 'manageBusiness',
    load: () => import('../../screens/manager/cashBook/setup/CashCategoriesScreen'),
  },
].map((route) => ({ permission: 'manageCashBook', ...route }));
