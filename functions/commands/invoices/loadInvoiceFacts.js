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

function listSoldProductIds(invoice) {
  return invoice.lines.filter((line) => line.kind === 'product').map((line) => line.refId);
}

/** Loads an invoice, its live records in `ledgers`, and the cards that it sold or was paid with. */
export async function loadInvoiceFacts(store, invoiceId, ledgers) {
  const invoice = await store.getRequired('invoices', invoiceId);
  const [cardsById, records] = await Promise.all([
    store.getMany('cards', listInvoiceCardIds(invoice)),
    loadLiveRecords(store, invoiceId, ledgers),
    ledgers.includes('stockMoves') && store.prefetch({ products: listSoldProductIds(invoice) }),
  ]);
  return { invoice, cardsById, records };
}
