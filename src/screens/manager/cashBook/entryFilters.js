import { addRunningBalances, getAccountBalance } from '@bluebell/functions/domain/cashBook/statement';
import { joinCaption } from '@bluebell/functions/domain/text';
import { COUNTS_AS_LABELS, ENTRY_TYPE_DISPLAY } from './entryDisplay';

/** Each key is a field of a cash entry. */
export const NO_ENTRY_FILTERS = { type: null, countsAs: null, category: null, byStaffId: null };

export function countFilters(filters) {
  return Object.values(filters).filter(Boolean).length;
}

export function describeFilters({ type, countsAs, category }, authorName) {
  return joinCaption(
    ENTRY_TYPE_DISPLAY[type]?.label,
    COUNTS_AS_LABELS[countsAs],
    category,
    authorName && `By ${authorName}`,
  );
}

/** Adds running balances unless `filters` hide entries, since each balance builds on all that follow it. */
export function addBalancesIfUnfiltered(entries, { account, filters }, totals) {
  if (!totals || countFilters(filters) > 0) return entries;
  return addRunningBalances(entries, getAccountBalance(totals.balances, account));
}
