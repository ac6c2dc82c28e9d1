import { getCommissionTotalsId } from '@bluebell/functions/domain/posting/runningTotals';
import { listStaffConditions } from '@bluebell/functions/domain/queryConditions';
import { addDays, getMonthRange } from '@bluebell/functions/domain/time/days';
import { getDayEnd, getDayStart } from '@bluebell/functions/domain/time/zonedTime';
import { buildOpenShiftsQuery } from '@bluebell/functions/domain/timekeeping/queries';
import { SHIFT_FLAGS } from '@bluebell/functions/domain/timekeeping/shifts';

export const MAX_TABLE_SHIFT_COUNT = 2000;
const MAX_FLAGGED_SHIFT_COUNT = 50;
const SHIFT_LOOKBACK_DAYS = 2;

export const FLAGGED_SHIFTS_QUERY = {
  collection: 'timeEntries',
  where: [['flags', 'array-contains-any', SHIFT_FLAGS]],
  limit: MAX_FLAGGED_SHIFT_COUNT,
};

/** Pinned, so that the clock button knows its state offline. */
export function buildOwnOpenShiftQuery(staffId) {
  return { ...buildOpenShiftsQuery(staffId), persist: 'pinned' };
}

export function buildShiftQuery(id) {
  return { collection: 'timeEntries', id };
}

/** Also returns shifts from the days before `range`, because one of them may extend into it. */
export function buildShiftRangeQuery({ range, staffId, timezone }) {
  return {
    collection: 'timeEntries',
    where: [
      ...listStaffConditions(staffId),
      ['clockIn', '>=', getDayStart(addDays(range.fromDay, -SHIFT_LOOKBACK_DAYS), timezone)],
      ['clockIn', '<', getDayEnd(range.toDay, timezone)],
    ],
    orderBy: [['clockIn', 'desc']],
    limit: MAX_TABLE_SHIFT_COUNT,
  };
}

export function buildPayRatesQuery(staffId) {
  return { collection: 'payRates', id: staffId };
}

export function buildCommissionTotalsQuery({ staffId, month }) {
  return { collection: 'commissionTotals', id: getCommissionTotalsId(staffId, month) };
}

/** `purpose` is `commission` or `tip`. The optional instants `postedAfter` and `postedUntil` narrow the month. */
export function buildCommissionsQuery({ staffId, purpose, month, postedAfter, postedUntil, timezone }) {
  const { fromDay, toDay } = getMonthRange(month);
  return {
    collection: 'commissions',
    where: [
      ['staffId', '==', staffId],
      ['purpose', '==', purpose],
      postedAfter ? ['at', '>', postedAfter] : ['at', '>=', getDayStart(fromDay, timezone)],
      ['at', '<=', Math.min(getDayEnd(toDay, timezone) - 1, postedUntil ?? Infinity)],
    ],
    orderBy: [['at', 'desc']],
  };
}
