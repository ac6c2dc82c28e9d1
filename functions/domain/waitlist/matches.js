import { sortBy } from 'remeda';
import { isOverlapping } from '../availability/intervals.js';
import { filterPerformers } from '../availability/performers.js';
import { createFreeStaffLookup, listSlotStarts } from '../availability/startTimes.js';
import { getVisitTimes } from '../availability/visitTimes.js';
import { getInstant } from '../time/zonedTime.js';

/** When a visit may start, in minutes of the day. The outer bounds matter to a business without opening hours. */
export const DAY_PARTS = {
  any: { startMinute: 8 * 60, endMinute: 21 * 60 },
  morning: { startMinute: 8 * 60, endMinute: 12 * 60 },
  afternoon: { startMinute: 12 * 60, endMinute: 17 * 60 },
  evening: { startMinute: 17 * 60, endMinute: 21 * 60 },
};

function listDayPartStarts(day, dayPart, timezone) {
  const partStart = getInstant(day, DAY_PARTS[dayPart].startMinute, timezone);
  const partEnd = getInstant(day, DAY_PARTS[dayPart].endMinute, timezone);
  return listSlotStarts(day, timezone).filter((start) => start >= partStart && start < partEnd);
}

function findMatch(calendar, entry, { day, servicesById, staff, profiles, now, freedInterval }) {
  const services = entry.serviceIds.map((serviceId) => servicesById[serviceId]);
  const staffIds = filterPerformers({ staff, profiles, services, day })
    .map((member) => member.id)
    .filter((staffId) => !entry.staffId || staffId === entry.staffId);

  const listFreeStaffIds = createFreeStaffLookup(calendar, { day, staffIds, services });
  const freeStart = listDayPartStarts(day, entry.dayPart, calendar.business.timezone)
    .filter((start) => start >= now)
    .filter((start) => !freedInterval || isOverlapping(getVisitTimes(start, services), freedInterval))
    .find((start) => listFreeStaffIds(start).length > 0);
  return freeStart && { entry, start: freeStart, staffId: listFreeStaffIds(freeStart)[0] };
}

/**
 * Returns `{ entry, start, staffId }` for each of `entries` that fits on `day`, longest wait first.
 * With `freedInterval`, only times that use some of that interval count.
 */
export function findWaitlistMatches(calendar, entries, options) {
  const entriesOfDay = entries.filter((entry) => entry.days.includes(options.day));
  return sortBy(entriesOfDay, (entry) => entry.createdAt)
    .map((entry) => findMatch(calendar, entry, options))
    .filter(Boolean);
}
