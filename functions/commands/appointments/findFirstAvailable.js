import { assertCanManageColumn } from '../../domain/appointments/access.js';
import { findFirstAvailableSchema } from '../../domain/appointments/schemas.js';
import { filterPerformers } from '../../domain/availability/performers.js';
import { listFreeTimes } from '../../domain/availability/startTimes.js';
import { Refusal } from '../../domain/refusal.js';
import { addDays, listDays } from '../../domain/time/days.js';
import { getDay } from '../../domain/time/zonedTime.js';
import { loadPerformers } from '../staff/loadPerformers.js';
import { loadCalendar } from './loadCalendar.js';

const SEARCH_DAY_COUNT = 28;

export default {
  schema: findFirstAvailableSchema,
  permission: 'manageOwnAppointments',
  listPrefetchIds: ({ input }) => ({
    services: input.serviceIds,
    staff: [input.staffId],
    practitionerProfiles: [input.staffId],
  }),
  isQuery: true,

  async execute(context) {
    const { store, business, caller, input, now } = context;
    assertCanManageColumn(caller, input.staffId);
    const [servicesById, candidates] = await Promise.all([
      store.getMany('services', input.serviceIds),
      loadPerformers(store, input.staffId),
    ]);
    const services = input.serviceIds.map((serviceId) => servicesById[serviceId]);
    const notBefore = Math.max(now, input.notBefore ?? now);
    const fromDay = getDay(notBefore, business.timezone);

    // One day at a time, because the first day usually has a free time.
    for (const day of listDays({ fromDay, toDay: addDays(fromDay, SEARCH_DAY_COUNT - 1) })) {
      const staffIds = filterPerformers({ ...candidates, services, day }).map((member) => member.id);
      if (staffIds.length === 0) break;
      const calendar = await loadCalendar(context, { days: [day, addDays(day, 1)], staffIds, services });
      const [freeTime] = listFreeTimes(calendar, { day, staffIds, services, notBefore });
      if (freeTime) return { start: freeTime.start, staffId: freeTime.staffIds[0] };
    }
    throw new Refusal('no_free_time', { dayCount: SEARCH_DAY_COUNT });
  },
};
