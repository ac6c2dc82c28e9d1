import { fromKeys } from 'remeda';
import { ACCOUNT_BY_METHOD, isMoneyMethod, toTypeAndAmount } from './accounts.js';
import { LEDGERS } from './ledgers.js';

export const PAYMENT_CATEGORIES = { sale: 'Sales', collection: 'Debt collected', tip: 'Tips', refund: 'Refunds' };

function toCashEntry(payment, event) {
  const isRefund = payment.amount < 0 && event !== 'correction';
  return {
    ...toTypeAndAmount(payment.amount),
    account: ACCOUNT_BY_METHOD[payment.method],
    category: PAYMENT_CATEGORIES[isRefund ? 'refund' : payment.purpose],
    countsAs: 'neither',
    customerId: payment.customerId ?? null,
  };
}

/**
 * Returns the records to store for `posting`, by ledger: adds a cash entry for each money payment, and adds
 * time, author and source to every record. A record's own value, such as a back-dated `day`, takes precedence.
 */
export function completePosting(posting, { now, today, staffId }) {
  const { event, source, note = '', payments = [], cashEntries = [] } = posting;
  const metadata = {
    at: now,
    day: today,
    byStaffId: staffId,
    event,
    refKind: source?.kind ?? null,
    refId: source?.id ?? null,
    refLabel: source?.label ?? null,
    note,
  };
  const paymentEntries = payments
    .filter((payment) => isMoneyMethod(payment.method))
    .map((payment) => toCashEntry(payment, event));
  const recordsByLedger = { ...posting, cashEntries: [...cashEntries, ...paymentEntries] };
  return fromKeys(LEDGERS, (ledger) => (recordsByLedger[ledger] ?? []).map((record) => ({ ...metadata, ...record })));
}
