import { getMinuteOfDay } from '../functions/domain/time/zonedTime.js';

// Two hours apart and without daylight saving, so exactly one of them is always in the midday range.
const TIMEZONES = [
  'Pacific/Pago_Pago',
  'Pacific/Gambier',
  'America/Phoenix',
  'America/Panama',
  'America/Sao_Paulo',
  'Atlantic/Cape_Verde',
  'Africa/Lagos',
  'Africa/Nairobi',
  'Asia/Karachi',
  'Asia/Bangkok',
  'Asia/Tokyo',
  'Pacific/Noumea',
];
const MIDDAY_MINUTES = { from: 13 * 60, to: 15 * 60 };

/** A zone in which `now` is in the middle of a working day: one of `preferredTimezones` if possible. */
export function findMiddayTimezone(now, preferredTimezones = []) {
  return [...preferredTimezones, ...TIMEZONES].find((timezone) => {
    const minuteOfDay = getMinuteOfDay(now, timezone);
    return minuteOfDay >= MIDDAY_MINUTES.from && minuteOfDay < MIDDAY_MINUTES.to;
  });
}
