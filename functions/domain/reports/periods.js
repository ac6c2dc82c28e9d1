import { addDays, addMonths, countDaysBetween, getMonth, getMonthRange } from '../time/days.js';

function isMonthEnd(day) {
  return day === getMonthRange(getMonth(day)).toDay;
}

function countMonths({ fromDay, toDay }) {
  const toMonthIndex = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return toMonthIndex(toDay) - toMonthIndex(fromDay) + 1;
}

/** Moves a range that starts on the 1st back by whole months. A month's last day stays a last day. */
function subtractMonths({ fromDay, toDay }, monthCount) {
  const shiftDay = (day) => addMonths(getMonth(day), -monthCount) + day.slice(7);
  const { toDay: monthEnd } = getMonthRange(getMonth(shiftDay(toDay)));
  const endsWithMonth = isMonthEnd(toDay) || shiftDay(toDay) > monthEnd;
  return { fromDay: shiftDay(fromDay), toDay: endsWithMonth ? monthEnd : shiftDay(toDay) };
}

function compareByDays(range) {
  const dayCount = countDaysBetween(range.fromDay, range.toDay) + 1;
  return { range, previousRange: { fromDay: addDays(range.fromDay, -dayCount), toDay: addDays(range.fromDay, -1) } };
}

function compareByMonths(range, monthCount) {
  return { range, previousRange: subtractMonths(range, monthCount) };
}

/** A running month or year is compared with the same days of the one before, not with the whole of it. */
const GET_PERIOD_BY_PRESET = {
  today: (today) => compareByDays({ fromDay: today, toDay: today }),
  yesterday: (today) => getPresetPeriod('today', addDays(today, -1)),
  week: (today) => compareByDays({ fromDay: addDays(today, -6), toDay: today }),
  month: (today) => compareByMonths({ fromDay: `${getMonth(today)}-01`, toDay: today }, 1),
  lastMonth: (today) => compareByMonths(getMonthRange(addMonths(getMonth(today), -1)), 1),
  year: (today) => compareByMonths({ fromDay: `${today.slice(0, 4)}-01-01`, toDay: today }, 12),
  lastYear: (today) => getPresetPeriod('year', `${Number(today.slice(0, 4)) - 1}-12-31`),
};

/** A period is `{ range, previousRange }`: the days to report, and the days to compare them with. */
export function getPresetPeriod(preset, today) {
  return GET_PERIOD_BY_PRESET[preset](today);
}

export function getCustomPeriod(range) {
  const isWholeMonths = range.fromDay.endsWith('-01') && isMonthEnd(range.toDay);
  return isWholeMonths ? compareByMonths(range, countMonths(range)) : compareByDays(range);
}
