import { findRecord } from './records.js';
import { chainSteps, clickButton, clickRadio } from './steps.js';

const findCollection = (salon) => findRecord(salon, 'debtCollections');
const findCardUse = (salon) => findRecord(salon, 'cardMoves', ['purpose', '==', 'use'], ['cardKind', '==', 'course']);

/** An invoice with a service and a product, neither voided nor refunded. */
async function findMixedInvoiceId(salon) {
  const stockMove = await findRecord(salon, 'stockMoves', ['reason', '==', 'sale'], ['lineIndex', '==', 1]);
  return stockMove.invoiceId;
}

const waitForPreview = (page) => page.getByRole('group', { name: 'What will change' }).waitFor();
const openPreview = (buttonName) => chainSteps(clickButton(buttonName), waitForPreview);

export default [
  {
    route: 'Invoices',
    path: '/invoices',
    readyText: /Invoice \d/,
    states: { dateFilter: clickButton('Dates'), itemFilter: clickButton('Item'), methodFilter: clickButton('Paid by') },
  },
  {
    route: 'Invoice',
    as: 'manager',
    path: async (salon) => `/invoices/${await findMixedInvoiceId(salon)}`,
    readyText: 'Put something right',
    states: {
      void: openPreview('Void invoice'),
      method: openPreview('Change payment method'),
      performer: clickButton('Change who did it'),
    },
  },
  {
    route: 'Invoice',
    variant: 'partPaid',
    path: async (salon) => `/invoices/${(await findCollection(salon)).allocations[0].invoiceId}`,
    readyText: 'Debt collected',
  },
  {
    route: 'Receipt',
    path: async (salon) => `/invoices/${(await findCardUse(salon)).invoiceId}/receipt`,
    readyText: 'Share PDF',
    states: { email: clickButton('E-mail') },
  },
  {
    route: 'Refund',
    path: async (salon) => `/invoices/${await findMixedInvoiceId(salon)}/refund`,
    readyText: 'What comes back?',
    states: { preview: openPreview('Refund more of') },
  },
  { route: 'CreditNotes', path: '/invoices/credit-notes', readyText: /Credit note \d/ },
  {
    route: 'CreditNote',
    path: async (salon) => `/invoices/credit-notes/${(await findRecord(salon, 'creditNotes')).id}`,
    readyText: 'Share PDF',
  },
  {
    route: 'Debts',
    path: '/debts',
    readyText: 'unpaid invoice',
    states: { oldestFirst: clickRadio('Oldest first') },
  },
  {
    route: 'DebtStatement',
    path: async (salon) => `/debts/${(await findCollection(salon)).customerId}`,
    readyText: 'Total owed',
    states: { writeOff: clickButton('Write off') },
  },
  {
    route: 'CollectDebt',
    path: async (salon) => `/debts/${(await findCollection(salon)).customerId}/collect`,
    readyText: 'unpaid invoice',
  },
  {
    route: 'DebtCollection',
    path: async (salon) => `/debts/payments/${(await findCollection(salon)).id}`,
    readyText: 'Share PDF',
    states: { method: openPreview('Change payment method') },
  },
  {
    route: 'EndingCards',
    path: '/offers/sold-cards',
    readyText: 'Last day',
    states: {
      active: clickRadio('Active'),
      cancelImported: chainSteps(clickRadio('Active'), clickButton('Paper card'), clickButton('Cancel card')),
    },
  },
  {
    route: 'Card',
    path: async (salon) => `/offers/sold-cards/${(await findCardUse(salon)).cardId}`,
    readyText: 'Sold',
    states: { extend: clickButton('Extend'), transfer: clickButton('Hand over') },
  },
];
