export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const UTC_OFFSET_STEP_MS = 15 * MINUTE_MS;

export function toMonth(day) {
  return day.slice(0, 7);
}

export function shiftDay(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function shiftMonth(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return toMonth(date.toISOString());
}

/** Converts between instants and the days of `timeZone`, with `Intl` instead of the domain's date library. */
export function createCalendar(timeZone) {
  // The Swedish locale formats a date as YYYY-MM-DD.
  const { format: getDay } = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const startsByDay = {};

  function findDayStart(day) {
    let instant = Date.parse(day) - MAX_UTC_OFFSET_MS;
    while (getDay(instant) < day) instant += UTC_OFFSET_STEP_MS;
    return instant;
  }

  const getDayStart = (day) => (startsByDay[day] ??= findDayStart(day));
  const getMonthBounds = (month) => ({
    start: getDayStart(`${month}-01`),
    end: getDayStart(`${shiftMonth(month, 1)}-01`),
  });
  return { getDay, getDayStart, getMonthBounds };
}
