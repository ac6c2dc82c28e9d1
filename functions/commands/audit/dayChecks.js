import { indexBy } from 'remeda';
import { listDayMismatches } from '../../domain/audit/dayInvariants.js';
import { sumDayTotals } from '../../domain/posting/dayTotals.js';
import { formatDay } from '../../domain/time/timeText.js';
import { loadPageById, scanRecords } from './pagedReads.js';

const DAY_PAGE_SIZE = 14;
const DAY_TOTAL_LEDGERS = ['revenueEntries', 'payments', 'debtMoves', 'cashEntries', 'visitMoves'];

export async function checkDays(store, cursor) {
  const page = await loadPageById(store, { collection: 'dayTotals', cursor, limit: DAY_PAGE_SIZE });
  // The ranges of consecutive pages touch and both ends are open, so a day whose totals are missing is rebuilt too.
  const where = [cursor && ['day', '>', cursor], page.nextCursor && ['day', '<=', page.nextCursor]].filter(Boolean);
  const rebuiltByDay = {};
  await Promise.all(
    DAY_TOTAL_LEDGERS.map((collection) =>
      scanRecords(store, { collection, where, orderBy: [['day']] }, (records) =>
        sumDayTotals({ [collection]: records }, rebuiltByDay),
      ),
    ),
  );

  const storedByDay = indexBy(page.records, (totals) => totals.id);
  const days = Object.keys({ ...storedByDay, ...rebuiltByDay }).sort();
  const comparisons = days.map((day) => ({
    refKind: 'day',
    refId: day,
    label: formatDay(day),
    mismatches: listDayMismatches(storedByDay[day] ?? {}, rebuiltByDay[day] ?? {}),
  }));
  return { page, comparisons };
}
