// Arithmetic on days (`YYYY-MM-DD`) and months (`YYYY-MM`). Both have no zone, and compare as strings.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns midnight in the device's zone, for libraries that take a Date. */
export function toLocalDate(day) {
  return parseISO(day);
}

export function fromLocalDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function addDays(day, dayCount) {
  return fromLocalDate(addDaysToDate(toLocalDate(day), dayCount));
}

export function countDaysBetween(fromDay, toDay) {
  return differenceInCalendarDays(toLocalDate(toDay), toLocalDate(fromDay));
}

/** Both ends are included. */
export function listDays({ fromDay, toDay }) {
  return Array.from({ length: countDaysBetween(fromDay, toDay) + 1 }, (_, index) => addDays(fromDay, index));
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(day) {
  return getISODay(toLocalDate(day));
}

export function getWeekRange(day) {
  const fromDay = addDays(day, 1 - getWeekday(day));
  return { fromDay, toDay: addDays(fromDay, 6) };
}

export function getMonth(day) {
  return day.slice(0, 7);
}

export function addMonths(month, monthCount) {
  return getMonth(fromLocalDate(addMonthsToDate(toLocalDate(month), monthCount)));
}

export function getMonthRange(month) {
  return { fromDay: `${month}-01`, toDay: fromLocalDate(lastDayOfMonth(toLocalDate(month))) };
}

/** Both ends are included. */
export function listMonths(fromMonth, toMonth) {
  const months = [];
  for (let month = fromMonth; month <= toMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}
