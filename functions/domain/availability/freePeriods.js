import { sortBy } from 'remeda';
import { MINUTES_PER_DAY } from '../time/durations.js';
import { SLOT_MINUTES } from './startTimes.js';

/**
 * Lists the gaps of at least one slot that `busyPeriods` leave in a day, from the first slot at or after `fromMinute`.
 * Periods are `{ startMinute, endMinute }` in local time, and busy ones may overlap or extend beyond the day.
 */
export function listFreePeriods(busyPeriods, fromMinute = 0) {
  const gaps = [];
  let startMinute = Math.ceil(fromMinute / SLOT_MINUTES) * SLOT_MINUTES;
  for (const busyPeriod of sortBy(busyPeriods, (period) => period.startMinute)) {
    gaps.push({ startMinute, endMinute: busyPeriod.startMinute });
    startMinute = Math.max(startMinute, busyPeriod.endMinute);
  }
  gaps.push({ startMinute, endMinute: MINUTES_PER_DAY });
  return gaps.filter((gap) => gap.endMinute - gap.startMinute >= SLOT_MINUTES);
}
