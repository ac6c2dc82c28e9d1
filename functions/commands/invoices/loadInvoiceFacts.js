import { listInvoiceCardIds } from '../../domain/invoices/cardReturns.js';
import { listLiveRecords } from '../../domain/invoices/ledgerRecords.js';

/** Resolves to `{ ledger: records }` with the invoice's records that have not been reversed. */
async function loadLiveRecords(store, invoiceId, ledgers) {
  const loadEntry = async (ledger) => {
    const records = await store.query({ collection: ledger, where: [['invoiceId', '==', invoiceId]] });
    return [ledger, listLiveRecords(records)];
  };
  return Object.fromEntries(await Promise.all(ledgers.map(loadEntry)));
}

async function loadInvoiceAndCards(store, invoiceId) {
  const invoice = await store.getRequired('invoices', invoiceId);
  return { invoice, cardsById: await store.getMany('cards', listInvoiceCardIds(invoice)) };
}

/** Loads an invoice, its live records in `ledgers`, and the cards that it sold or was paid with. */
export async function loadInvoiceFacts(store, invoiceId, ledgers) {
  const [facts, records] = await Promise.all([
    loadInvoiceAndCards(store, invoiceId),
    loadLiveRecords(store, invoiceId, ledgers),
  ]);
  return { ...facts, records };
}
