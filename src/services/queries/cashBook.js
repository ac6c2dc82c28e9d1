import { OPENING_BALANCES_ID } from '@bluebell/functions/domain/cashBook/entries';
import { LAST_CLOSING_ID } from '@bluebell/functions/domain/cashBook/entryDay';
import { MAX_RECURRING_ENTRIES, MAX_STORED_CATEGORIES } from '@bluebell/functions/domain/cashBook/schemas';
import { BALANCES_ID } from '@bluebell/functions/domain/posting/runningTotals';
import { isNullish, omitBy } from 'remeda';
import { buildLedgerQuery } from './ledgers';

export const BALANCES_QUERY = { collection: 'totals', id: BALANCES_ID };
export const LAST_CLOSING_QUERY = { collection: 'totals', id: LAST_CLOSING_ID };
export const OPENING_BALANCES_QUERY = { collection: 'totals', id: OPENING_BALANCES_ID };
export const CASH_CATEGORIES_QUERY = { collection: 'cashCategories', limit: MAX_STORED_CATEGORIES };
export const DAY_CLOSINGS_QUERY = { collection: 'dayClosings', orderBy: [['at', 'desc']] };
export const RECURRING_ENTRIES_QUERY = {
  collection: 'recurringEntries',
  orderBy: [['dueDay', 'asc']],
  limit: MAX_RECURRING_ENTRIES,
};

const PAY_COLLECTION_BY_REF_KIND = { payroll: 'payrolls', advance: 'payAdjustments' };

export function buildCashEntryQuery(id) {
  return { collection: 'cashEntries', id };
}

export function buildDayClosingQuery(id) {
  return { collection: 'dayClosings', id };
}

/** `filters` maps fields of an entry to the value required; a null value matches every entry. */
export function buildCashEntriesQuery(range, filters) {
  const where = Object.entries(omitBy(filters, isNullish)).map(([field, value]) => [field, '==', value]);
  return buildLedgerQuery({ ledger: 'cashEntries', where, range });
}

/** Sums one field of the day totals through `toDay`. An aggregate skips documents that lack any of its fields. */
export function buildCumulativeTotalQuery(field, toDay) {
  return { collection: 'dayTotals', where: [['day', '<=', toDay]], sumFields: [field] };
}

/** The payroll or advance that points to `entry`, which only the owner may read. Null for any other entry. */
export function buildPayRecordQuery(entry) {
  const collection = PAY_COLLECTION_BY_REF_KIND[entry.refKind];
  return collection ? { collection, where: [['cashEntryIds', 'array-contains', entry.id]], limit: 1 } : null;
}
