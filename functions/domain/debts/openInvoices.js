import { sortBy, sumBy } from 'remeda';
import { Refusal } from '../refusal.js';

/** One collection or write-off settles at most this many invoices. */
const MAX_OPEN_INVOICES = 200;

export function buildOpenInvoicesQuery(customerId) {
  return {
    collection: 'invoices',
    where: [
      ['customerId', '==', customerId],
      ['status', '==', 'partial'],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: MAX_OPEN_INVOICES,
  };
}

export function sumDebt(invoices) {
  return sumBy(invoices, (invoice) => invoice.debt);
}

export function sortOldestFirst(invoices) {
  return sortBy(
    invoices,
    (invoice) => invoice.createdAt,
    (invoice) => invoice.number ?? 0,
  );
}

/** Spreads `amount` over the debts of `invoices`, oldest first. Returns `{ invoice, amount }` for each one reached. */
export function allocateOldestFirst(invoices, amount) {
  const debt = sumDebt(invoices);
  if (amount > debt) throw new Refusal('exceeds_debt', { field: 'amount', debt });

  const allocations = [];
  let unallocated = amount;
  for (const invoice of sortOldestFirst(invoices)) {
    const share = Math.min(invoice.debt, unallocated);
    if (share > 0) allocations.push({ invoice, amount: share });
    unallocated -= share;
  }
  return allocations;
}
