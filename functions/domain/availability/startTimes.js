import { times } from 'remeda';
import { MINUTE_MS } from '../time/durations.js';
import { getDayEnd, getDayStart } from '../time/zonedTime.js';
import { createAvailabilityCheck } from './availability.js';

export const SLOT_MINUTES = 15;
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

/** Lists the starts on `day`, from `notBefore` on, at which someone in `staffIds` is free, as `{ start, staffIds }`. */
export function listFreeTimes(calendar, { day, staffIds, services, notBefore = 0 }) {
  const { timezone } = calendar.business;
  const dayStart = getDayStart(day, timezone);
  const slotCount = (getDayEnd(day, timezone) - dayStart) / SLOT_MS;
  const checks = staffIds.map((staffId) => createAvailabilityCheck(calendar, { staffId, day, services }));

  return times(slotCount, (index) => dayStart + index * SLOT_MS)
    .filter((start) => start >= notBefore)
    .map((start) => ({ start, staffIds: staffIds.filter((_, index) => checks[index](start).conflicts.length === 0) }))
    .filter((freeTime) => freeTime.staffIds.length > 0);
}
