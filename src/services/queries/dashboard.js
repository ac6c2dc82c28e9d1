import { addDays } from '@bluebell/functions/domain/time/days';

const RECENT_DAY_COUNT = 14;
const MAX_RECENT_VISIT_COUNT = 20;

/** Recent visits, up to and including `toDay`, whose customer arrived, and which have no invoice. */
export function buildRecentUnbilledVisitsQuery({ today, toDay }) {
  return {
    collection: 'appointments',
    where: [
      ['status', 'in', ['checked_in', 'completed']],
      ['invoiceId', '==', null],
      ['day', '>=', addDays(today, -RECENT_DAY_COUNT)],
      ['day', '<=', toDay],
    ],
    orderBy: [['day', 'desc']],
    limit: MAX_RECENT_VISIT_COUNT,
  };
}

export function buildTodayTotalsQuery(today) {
  return { collection: 'dayTotals', id: today };
}
