import { buildCollectionReceipt } from './collectionReceipt.js';
import { buildCreditNoteReceipt } from './creditNoteReceipt.js';
import { buildInvoiceReceipt } from './invoiceReceipt.js';

/** The records that have a receipt. */
export const RECEIPT_KINDS = {
  invoice: { collection: 'invoices', buildReceipt: buildInvoiceReceipt },
  creditNote: { collection: 'creditNotes', buildReceipt: buildCreditNoteReceipt },
  debtCollection: { collection: 'debtCollections', buildReceipt: buildCollectionReceipt },
};
