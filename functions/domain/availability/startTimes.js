import { times } from 'remeda';
import { MINUTE_MS } from '../time/durations.js';
import { getDayEnd, getDayStart } from '../time/zonedTime.js';
import { createAvailabilityCheck } from './availability.js';

export const SLOT_MINUTES = 15;
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export function listSlotStarts(day, timezone) {
  const dayStart = getDayStart(day, timezone);
  return times((getDayEnd(day, timezone) - dayStart) / SLOT_MS, (index) => dayStart + index * SLOT_MS);
}

/** Returns a function that maps a start on `day` to those of `staffIds` who are free for `services`. */
export function createFreeStaffLookup(calendar, { day, staffIds, services }) {
  const checks = staffIds.map((staffId) => createAvailabilityCheck(calendar, { staffId, day, services }));
  return (start) => staffIds.filter((_, index) => checks[index](start).conflicts.length === 0);
}

/** Lists the starts on `day`, from `notBefore` on, at which someone in `staffIds` is free, as `{ start, staffIds }`. */
export function listFreeTimes(calendar, { day, staffIds, services, notBefore = 0 }) {
  const listFreeStaffIds = createFreeStaffLookup(calendar, { day, staffIds, services });
  return listSlotStarts(day, calendar.business.timezone)
    .filter((start) => start >= notBefore)
    .map((start) => ({ start, staffIds: listFreeStaffIds(start) }))
    .filter((freeTime) => freeTime.staffIds.length > 0);
}
