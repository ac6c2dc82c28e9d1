export const CHECK_DISPLAY = {
  invoices: { icon: 'receipt', title: 'Invoices', caption: 'Each total against its lines, payments and debt' },
  invoiceNumbers: { icon: 'list', title: 'Invoice numbers', caption: 'None skipped or used twice' },
  creditNoteNumbers: { icon: 'list', title: 'Credit note numbers', caption: 'None skipped or used twice' },
  customers: { icon: 'people', title: 'Customers', caption: 'What each one owes and has spent' },
  cards: { icon: 'albums', title: 'Cards', caption: 'Sessions and balances against their uses' },
  vouchers: { icon: 'gift', title: 'Vouchers', caption: 'How often each was used' },
  stock: { icon: 'cube', title: 'Stock', caption: 'Levels and value against their history' },
  stockMoves: { icon: 'swap-vertical', title: 'Stock history', caption: 'Each move is complete and has its product' },
  accounts: { icon: 'book', title: 'Accounts', caption: 'Drawer, bank and card terminal' },
  earnings: { icon: 'trending-up', title: 'Commission and tips', caption: 'Each person’s months against their sales' },
  payrolls: { icon: 'cash', title: 'Paid payslips', caption: 'Each against its lines and what was paid out' },
  days: { icon: 'bar-chart', title: 'Daily totals', caption: 'Report figures, and money received against revenue' },
};
