import { groupBy, indexBy } from 'remeda';
import { sumNestedTotals } from '../posting/nestedTotals.js';
import { getMonth, getWeekRange, listDays } from '../time/days.js';

/** The first unit whose `maxDayCount` holds the range is used, which keeps a chart at 31 bars or fewer. */
const UNITS = [
  { unit: 'day', maxDayCount: 31, getKey: (day) => day },
  { unit: 'week', maxDayCount: 92, getKey: (day) => getWeekRange(day).fromDay },
  { unit: 'month', maxDayCount: Infinity, getKey: getMonth },
];

/** Splits `range` into days, weeks or months, each `{ fromDay, toDay, totals }`. Intervals with no records remain. */
export function splitIntoIntervals(range, dayTotals) {
  const days = listDays(range);
  const totalsByDay = indexBy(dayTotals, (totals) => totals.day);
  const { unit, getKey } = UNITS.find(({ maxDayCount }) => days.length <= maxDayCount);
  const intervals = Object.values(groupBy(days, getKey)).map((intervalDays) => ({
    fromDay: intervalDays[0],
    toDay: intervalDays.at(-1),
    totals: sumNestedTotals(intervalDays.map((day) => totalsByDay[day] ?? {})),
  }));
  return { unit, intervals };
}
