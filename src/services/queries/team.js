import { getCommissionTotalsId } from '@bluebell/functions/domain/posting/runningTotals';
import { getMonthRange } from '@bluebell/functions/domain/time/days';
import { getDayEnd, getDayStart } from '@bluebell/functions/domain/time/zonedTime';
import { buildOpenShiftsQuery } from '@bluebell/functions/domain/timekeeping/queries';
import { SHIFT_FLAGS } from '@bluebell/functions/domain/timekeeping/shifts';

const MAX_FLAGGED_SHIFT_COUNT = 50;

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

/** Without a `staffId` it returns the team's timesheets. */
export function buildTimesheetsQuery({ staffId = null, fromMonth, toMonth }) {
  return {
    collection: 'timesheets',
    where: [
      ['staffId', '==', staffId],
      ['month', '>=', fromMonth],
      ['month', '<=', toMonth],
    ],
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
