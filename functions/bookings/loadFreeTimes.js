import { loadCalendar } from '../commands/appointments/loadCalendar.js';
import { loadPerformers } from '../commands/staff/loadPerformers.js';
import { filterPerformers } from '../domain/availability/performers.js';
import { listFreeTimes } from '../domain/availability/startTimes.js';
import { isBookableDay } from '../domain/bookings/requestRules.js';
import { Refusal } from '../domain/refusal.js';
import { addDays } from '../domain/time/days.js';

export function listQualifiedStaffIds(performers, { services, day }) {
  return filterPerformers({ ...performers, services, day }).map((member) => member.id);
}

/** Resolves to `[{ start, staffIds }]` for `staffId`, or for everyone who performs all of `serviceIds`. */
export async function loadFreeTimes(context, { serviceIds, staffId, day }) {
  const { store, now, today } = context;
  const [services, performers] = await Promise.all([
    Promise.all(serviceIds.map((id) => store.getRequired('services', id))),
    loadPerformers(store),
    store.getIfGiven('staff', staffId),
  ]);
  if (services.some((service) => !service.active)) throw new Refusal('not_found', { collection: 'services' });

  const staffIds = listQualifiedStaffIds(performers, { services, day }).filter((id) => !staffId || id === staffId);
  if (staffIds.length === 0 || !isBookableDay(day, today)) return [];

  const calendar = await loadCalendar(context, { days: [day, addDays(day, 1)], staffIds, services });
  return listFreeTimes(calendar, { day, staffIds, services }).filter(({ start }) => start > now);
}
