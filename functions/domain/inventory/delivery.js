import { sumBy } from 'remeda';
import { SYSTEM_CATEGORIES } from '../cashBook/categories.js';
import { reverseRecords } from '../posting/ledgers.js';

const toSource = (id) => ({ kind: 'delivery', id, label: 'Delivery' });

function toExpenseEntry({ totalCost, account, supplier }) {
  return {
    type: 'expense',
    amount: totalCost,
    account,
    category: SYSTEM_CATEGORIES.stock,
    countsAs: 'expense',
    counterparty: supplier,
  };
}

/** Returns the delivery record and its posting, which includes an expense when `input.account` is set. */
export function planDelivery({ id, input, productsById, staffId, now, today }) {
  const delivery = {
    id,
    supplier: input.supplier ?? '',
    account: input.account ?? null,
    note: input.note ?? '',
    lines: input.lines.map((line) => {
      const { name, unit } = productsById[line.productId];
      return { ...line, name, unit };
    }),
    totalCost: sumBy(input.lines, (line) => line.totalCost),
    byStaffId: staffId,
    at: now,
    day: today,
    voided: null,
  };
  const posting = {
    event: 'delivery',
    source: toSource(id),
    note: delivery.note,
    stockMoves: input.lines.map((line) => ({ ...line, reason: 'receive' })),
    cashEntries: delivery.account && delivery.totalCost > 0 ? [toExpenseEntry(delivery)] : [],
  };
  return { delivery, posting };
}

/** `postedRecords` holds the delivery's stored `stockMoves` and `cashEntries`. */
export function planDeliveryVoid({ id, postedRecords, reason }) {
  return { event: 'void', source: toSource(id), note: reason, ...reverseRecords(postedRecords) };
}
