import { mapValues, omit, pick } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { getSignedAmount, toTypeAndAmount } from './accounts.js';
import { negateStockMove, sortLatestFirst } from './stockBalance.js';

/** The fields that `completePosting` adds to every ledger record. */
const METADATA_FIELDS = ['id', 'at', 'day', 'byStaffId', 'event', 'refKind', 'refId', 'refLabel', 'note'];

function negateFields(record, fieldNames) {
  return { ...record, ...mapValues(pick(record, fieldNames), (value) => negate(value)) };
}

export function negateRevenueLine(line) {
  return negateFields(line, ['qty', 'revenue', 'cardPaid', 'tax', 'discount']);
}

/** The append-only collections, each with the function that returns a record's opposite. */
const NEGATE_BY_LEDGER = {
  revenueEntries: (entry) => ({
    ...negateFields(entry, ['invoiceCount', 'newCustomerCount', 'returningCustomerCount']),
    lines: entry.lines.map(negateRevenueLine),
  }),
  payments: (payment) => negateFields(payment, ['amount']),
  debtMoves: (move) => negateFields(move, ['amount']),
  cardMoves: (move) => negateFields(move, ['delta']),
  stockMoves: negateStockMove,
  commissions: (commission) => negateFields(commission, ['amount']),
  visitMoves: (move) => negateFields(move, ['count']),
  cashEntries: (entry) => ({ ...entry, ...toTypeAndAmount(negate(getSignedAmount(entry))) }),
};

export const LEDGERS = Object.keys(NEGATE_BY_LEDGER);

/** Maps `{ ledger: storedRecords }` to the records that cancel them, ready for a new posting. */
export function reverseRecords(recordsByLedger) {
  return mapValues(recordsByLedger, (records, ledger) => {
    // The value of a stock move depends on the level before it, so only the reverse order restores that value.
    const orderedRecords = ledger === 'stockMoves' ? sortLatestFirst(records) : records;
    return orderedRecords.map((record) => ({
      ...NEGATE_BY_LEDGER[ledger](omit(record, METADATA_FIELDS)),
      reversesId: record.id,
    }));
  });
}
