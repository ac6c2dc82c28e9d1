export default [
  {
    name: 'Receipt',
    path: 'invoices/:id/receipt',
    title: 'Receipt',
    load: () => import('../../screens/manager/receipts/ReceiptScreen'),
  },
  {
    name: 'Invoices',
    path: 'invoices',
    title: 'Invoices',
    load: () => import('../../screens/manager/invoices/InvoicesScreen'),
  },
  {
    name: 'Invoice',
    path: 'invoices/:id',
    title: 'Invoice',
    load: () => import('../../screens/manager/invoices/InvoiceScreen'),
  },
  {
    name: 'Refund',
    path: 'invoices/:id/refund',
    title: 'Refund',
    load: () => import('../../screens/manager/refunds/RefundScreen'),
  },
  {
    name: 'CreditNotes',
    path: 'invoices/credit-notes',
    title: 'Credit notes',
    load: () => import('../../screens/manager/refunds/CreditNotesScreen'),
  },
  {
    name: 'CreditNote',
    path: 'invoices/credit-notes/:id',
    title: 'Credit note',
    load: () => import('../../screens/manager/refunds/CreditNoteScreen'),
  },
  {
    name: 'Debts',
    path: 'debts',
    title: 'Debts',
    load: () => import('../../screens/manager/debts/DebtsScreen'),
  },
  {
    name: 'DebtStatement',
    path: 'debts/:customerId',
    title: 'Statement',
    load: () => import('../../screens/manager/debts/DebtStatementScreen'),
  },
  {
    name: 'CollectDebt',
    path: 'debts/:customerId/collect',
    title: 'Collect debt',
    load: () => import('../../screens/manager/debts/CollectDebtScreen'),
  },
  {
    name: 'DebtCollection',
    path: 'debts/payments/:id',
    title: 'Payment receipt',
    load: () => import('../../screens/manager/debts/DebtCollectionScreen'),
  },
  {
    name: 'EndingCards',
    path: 'offers/sold-cards',
    title: 'Customers’ cards',
    load: () => import('../../screens/manager/cards/EndingCardsScreen'),
  },
  {
    name: 'Card',
    path: 'offers/sold-cards/:id',
    title: 'Card',
    load: () => import('../../screens/manager/cards/CardScreen'),
  },
].map((route) => ({ ...route, permission: 'manageSales' }));
