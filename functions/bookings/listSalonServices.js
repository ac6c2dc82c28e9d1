import { pick, sortBy } from 'remeda';
import { loadPerformers } from '../commands/staff/loadPerformers.js';
import { assertAcceptsRequests } from '../domain/bookings/requestRules.js';
import { salonSchema } from '../domain/bookings/schemas.js';
import { createCustomerHandler } from './createCustomerHandler.js';
import { listQualifiedStaffIds } from './loadFreeTimes.js';

const MAX_SERVICE_COUNT = 2000;

export const listSalonServices = createCustomerHandler({
  schema: salonSchema,
  isQuery: true,

  async execute({ store, business, now, today }) {
    assertAcceptsRequests({ business, now });
    const [services, performers] = await Promise.all([
      store.query({ collection: 'services', where: [['active', '==', true]], limit: MAX_SERVICE_COUNT }),
      loadPerformers(store),
    ]);

    const offeredServices = services
      .map((service) => ({
        ...pick(service, ['id', 'name', 'category', 'durationMin', 'price']),
        staffIds: listQualifiedStaffIds(performers, { services: [service], day: today }),
      }))
      .filter((service) => service.staffIds.length > 0);
    return {
      salon: pick(business, ['name', 'address', 'phone', 'currency', 'country', 'timezone']),
      services: sortBy(offeredServices, (service) => service.name),
      staff: performers.staff.map((member) => pick(member, ['id', 'name'])),
    };
  },
});
