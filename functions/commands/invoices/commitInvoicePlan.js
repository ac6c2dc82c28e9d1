import { commitPosting } from '../../pipeline/commitPosting.js';

/** Commits a posting together with the changes that it makes to existing invoices. */
export function commitInvoicePlan(context, { invoiceUpdates, posting }) {
  invoiceUpdates.forEach(({ id, ...fields }) => context.store.update('invoices', id, fields));
  return commitPosting(context, posting);
}
