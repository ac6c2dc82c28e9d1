import { getMinuteOfDay } from '../functions/domain/time/zonedTime.js';

// No two neighbours are more than four hours apart, so one of them is always in the midday range.
const TIMEZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Pacific/Honolulu',
  'Pacific/Auckland',
  'Australia/Brisbane',
  'Asia/Bangkok',
  'Asia/Dubai',
  'Europe/Berlin',
  'Atlantic/Azores',
  'America/Sao_Paulo',
];
const MIDDAY_MINUTES = { from: 11 * 60, to: 15 * 60 };

/** A zone in which `now` is in the middle of a working day: the machine's own if possible. */
export function findMiddayTimezone(now) {
  return [Intl.DateTimeFormat().resolvedOptions().timeZone, ...TIMEZONES].find((timezone) => {
    const minuteOfDay = getMinuteOfDay(now, timezone);
    return minuteOfDay >= MIDDAY_MINUTES.from && minuteOfDay < MIDDAY_MINUTES.to;
  });
}
