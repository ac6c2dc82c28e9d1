const MAX_HISTORY_RECORDS = 40;

export const CREDIT_NOTES_QUERY = { collection: 'creditNotes', orderBy: [['number', 'desc']] };

export function buildInvoiceQuery(id) {
  return { collection: 'invoices', id };
}

export function buildInvoiceNumberQuery(number) {
  return { collection: 'invoices', where: [['number', '==', number]], limit: 1 };
}

export function buildCreditNoteQuery(id) {
  return { collection: 'creditNotes', id };
}

/** The records in `collection` that belong to one invoice, optionally only those of one posting `event`. */
export function buildInvoiceRecordsQuery(collection, { invoiceId, event }) {
  return {
    collection,
    where: [['invoiceId', '==', invoiceId], ...(event ? [['event', '==', event]] : [])],
    limit: MAX_HISTORY_RECORDS,
  };
}
