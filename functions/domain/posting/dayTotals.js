import { negate } from '../money/arithmetic.js';
import { toThousandths } from '../quantity.js';
import { getSignedAmount, isMoneyMethod } from './accounts.js';
import { addAtPath } from './nestedTotals.js';

function listLineDeltas({ kind, refId, staffId, qty, revenue, cardPaid, tax, discount }) {
  return [
    [['revenue'], revenue],
    [['cardPaid'], cardPaid],
    [['tax'], tax],
    [['discount'], discount],
    [['byItem', kind, refId, 'qtyThousandths'], toThousandths(qty)],
    [['byItem', kind, refId, 'revenue'], revenue],
    [['byItem', kind, refId, 'cardPaid'], cardPaid],
    [['byStaff', staffId, 'revenue'], revenue],
    [['byStaff', staffId, 'cardPaid'], cardPaid],
  ];
}

/** For each ledger, the `[path, delta]` pairs that one of its records adds to its day. */
const LIST_DELTAS_BY_LEDGER = {
  revenueEntries: (entry) => [
    [['invoiceCount'], entry.invoiceCount],
    [['newCustomerCount'], entry.newCustomerCount],
    [['returningCustomerCount'], entry.returningCustomerCount],
    ...entry.lines.flatMap(listLineDeltas),
  ],
  payments: ({ method, purpose, amount }) => [
    [['byMethod', method], purpose === 'sale' ? amount : 0],
    [['received', method], isMoneyMethod(method) ? amount : 0],
    [['tips'], purpose === 'tip' ? amount : 0],
  ],
  debtMoves: ({ purpose, amount }) => [
    [['debt', purpose], amount],
    [['byMethod', 'account'], purpose === 'sale' ? amount : 0],
  ],
  cashEntries: (entry) => [
    [['accounts', entry.account, entry.type === 'revenue' ? 'in' : 'out'], entry.amount],
    [['income', entry.category], entry.countsAs === 'income' ? getSignedAmount(entry) : 0],
    [['expenses', entry.category], entry.countsAs === 'expense' ? negate(getSignedAmount(entry)) : 0],
  ],
  visitMoves: ({ status, count }) => [[['visits', status], count]],
};

export const DAY_TOTAL_LEDGERS = Object.keys(LIST_DELTAS_BY_LEDGER);

/**
 * Adds `{ ledger: records }` into `totalsByDay` and returns it. A posting passes its own records to get
 * its increments; a rebuild passes all stored records, in as many calls as it needs.
 */
export function sumDayTotals(recordsByLedger, totalsByDay = {}) {
  for (const [ledger, listDeltas] of Object.entries(LIST_DELTAS_BY_LEDGER)) {
    for (const record of recordsByLedger[ledger] ?? []) {
      for (const [path, delta] of listDeltas(record)) addAtPath(totalsByDay, [record.day, ...path], delta);
    }
  }
  return totalsByDay;
}
