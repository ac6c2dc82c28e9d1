import { mapValues } from 'remeda';
import { sumNestedTotals } from '../posting/nestedTotals.js';
import { computeBreakdowns } from './breakdowns.js';
import { computeFigures } from './figures.js';
import { splitIntoIntervals } from './intervals.js';

function addPreviousAmounts(rows, previousRows) {
  const previousAmounts = new Map(previousRows.map((row) => [row.id, row.amount]));
  return rows.map((row) => ({ ...row, previousAmount: previousAmounts.get(row.id) ?? 0 }));
}

/** Everything that a report shows about `range`, from its day totals and those of the range before. */
export function buildReport({ range, dayTotals, previousDayTotals }) {
  const { unit, intervals } = splitIntoIntervals(range, dayTotals);
  const totals = sumNestedTotals(intervals.map((interval) => interval.totals));
  const previousTotals = sumNestedTotals(previousDayTotals);
  const previousBreakdowns = computeBreakdowns(previousTotals);
  return {
    figures: computeFigures(totals),
    previousFigures: computeFigures(previousTotals),
    breakdowns: mapValues(computeBreakdowns(totals), (rows, name) =>
      addPreviousAmounts(rows, previousBreakdowns[name]),
    ),
    unit,
    intervals: intervals.map(({ totals: intervalTotals, ...days }) => ({ ...days, ...computeFigures(intervalTotals) })),
    days: dayTotals.map((totalsOfDay) => ({ day: totalsOfDay.day, ...computeFigures(totalsOfDay) })),
  };
}
