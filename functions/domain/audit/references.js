const LIST_REFERENCES_BY_COLLECTION = {
  cards: (card) => [
    // Undoing an import deletes a customer whose cards are all cancelled.
    ['customerId', 'customers', card.status === 'cancelled' ? null : card.customerId],
    ['invoiceId', 'invoices', card.invoiceId],
  ],
  commissionTotals: (totals) => [['staffId', 'staff', totals.staffId]],
  invoices: (invoice) => [
    ['customerId', 'customers', invoice.customerId],
    ['staffId', 'staff', invoice.staffId],
    ['voucherId', 'vouchers', invoice.voucherId],
  ],
  payrolls: (payroll) => [
    ['staffId', 'staff', payroll.staffId],
    ...payroll.cashEntryIds.map((id) => ['cashEntryIds', 'cashEntries', id]),
  ],
  stockMoves: (move) => [['productId', 'products', move.productId]],
};

/** Returns `{ field, targetCollection, targetId }` for each record that a readable `record` needs to exist. */
export function listReferences(collection, record) {
  return (LIST_REFERENCES_BY_COLLECTION[collection]?.(record) ?? [])
    .map(([field, targetCollection, targetId]) => ({ field, targetCollection, targetId }))
    .filter((reference) => reference.targetId !== null);
}
