export default [
  { name: 'Receipt', path: 'invoices/:id/receipt', title: 'Receipt' },
  { name: 'Invoices', path: 'invoices', title: 'Invoices' },
  { name: 'Invoice', path: 'invoices/:id', title: 'Invoice' },
  { name: 'Refund', path: 'invoices/:id/refund', title: 'Refund' },
  { name: 'CreditNotes', path: 'invoices/credit-notes', title: 'Credit notes' },
  { name: 'CreditNote', path: 'invoices/credit-notes/:id', title: 'Credit note' },
  { name: 'Debts', path: 'debts', title: 'Debts' },
  { name: 'DebtStatement', path: 'debts/:customerId', title: 'Statement' },
  { name: 'CollectDebt', path: 'debts/:customerId/collect', title: 'Collect debt' },
  { name: 'DebtCollection', path: 'debts/payments/:id', title: 'Payment receipt' },
  { name: 'EndingCards', path: 'offers/sold-cards', title: 'Customers’ cards' },
  { name: 'Card', path: 'offers/sold-cards/:id', title: 'Card' },
].map((route) => ({ ...route, permission: 'manageSales' }));
