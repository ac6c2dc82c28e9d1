import { sumBy } from 'remeda';
import { getMonth } from '../time/days.js';
import { getSignedAmount } from './accounts.js';
import { addAtPath } from './nestedTotals.js';

export const BALANCES_ID = 'balances';

const COUNT_FIELD_BY_STATUS = { completed: 'visitCount', no_show: 'noShowCount', cancelled: 'cancellationCount' };

export function getCommissionTotalsId(staffId, month) {
  return `${staffId}_${month}`;
}

export function parseCommissionTotalsId(id) {
  const [staffId, month = ''] = id.split('_');
  return { staffId, month };
}

/** For each ledger, what one record adds to other documents, as `[[collection, id, ...field], delta]` pairs. */
const LIST_DELTAS_BY_LEDGER = {
  revenueEntries: ({ customerId, voucherId, invoiceCount, lines }) => [
    [['customerAccounts', customerId, 'totalSpent'], sumBy(lines, (line) => line.revenue)],
    [['vouchers', voucherId, 'used'], invoiceCount],
  ],
  debtMoves: ({ customerId, amount }) => [
    [['customerAccounts', customerId, 'debt'], amount],
    [['totals', BALANCES_ID, 'debt'], amount],
  ],
  cashEntries: (entry) => [[['totals', BALANCES_ID, 'accounts', entry.account], getSignedAmount(entry)]],
  commissions: ({ staffId, day, purpose, amount }) => [
    [['commissionTotals', getCommissionTotalsId(staffId, getMonth(day)), purpose], amount],
  ],
  visitMoves: ({ customerId, status, count }) => [[['customers', customerId, COUNT_FIELD_BY_STATUS[status]], count]],
};

/** Adds `{ ledger: records }` into `totals`, shaped `{ collection: { id: fields } }`, and returns it. */
export function sumRunningTotals(recordsByLedger, totals = {}) {
  for (const [ledger, listDeltas] of Object.entries(LIST_DELTAS_BY_LEDGER)) {
    for (const [path, delta] of (recordsByLedger[ledger] ?? []).flatMap(listDeltas)) {
      const [, documentId] = path;
      if (documentId) addAtPath(totals, path, delta);
    }
  }
  return totals;
}
