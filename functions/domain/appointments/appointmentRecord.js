import { difference, isDeepEqual, pick } from 'remeda';
import { getVisitTimes } from '../availability/visitTimes.js';
import { mergeFields } from '../mergeFields.js';
import { Refusal } from '../refusal.js';
import { listDays } from '../time/days.js';
import { DAY_MS } from '../time/durations.js';
import { getDay } from '../time/zonedTime.js';
import { sumConsumables, sumRecipes } from './consumables.js';

const APPOINTMENT_DEFAULTS = {
  status: 'confirmed',
  statusHistory: [],
  source: 'admin',
  note: '',
  seriesId: null,
  roomBookings: [],
  consumables: null,
  stockMoveIds: [],
  invoiceId: null,
};

/** These fields refer to the customer's chart, so they are reset when the customer changes. */
const CHART_MARKER_DEFAULTS = { visitNoteStatus: 'none', consentedServiceIds: [] };

const SLOT_FIELDS = ['staffId', 'start', 'serviceIds'];

/** Returns the services in booking order. Those in `bookedItems` keep the name, price and duration as booked. */
export function listBookedServices({ serviceIds, servicesById, bookedItems = [] }) {
  return serviceIds.map((serviceId) => ({
    ...servicesById[serviceId],
    ...bookedItems.find((item) => item.serviceId === serviceId),
  }));
}

/** `occupiedDays` has a second day when the visit or its clean-up runs past midnight. */
export function getDayFields({ start, cleanupEnd }, timezone) {
  const day = getDay(start, timezone);
  return { day, occupiedDays: listDays({ fromDay: day, toDay: getDay(cleanupEnd - 1, timezone) }) };
}

export function hasSlotChanged(before, after) {
  return !before || !isDeepEqual(pick(before, SLOT_FIELDS), pick(after, SLOT_FIELDS));
}

/** Returns the record to store, apart from its `roomBookings`, which the availability check assigns. */
export function planAppointment({ existing, fields, servicesById, timezone, now }) {
  const appointment = mergeFields({ defaults: { ...APPOINTMENT_DEFAULTS, createdAt: now }, existing, fields });
  const { serviceIds, start, consumables } = appointment;

  const addedServices = difference(serviceIds, existing?.serviceIds ?? []).map((id) => servicesById[id]);
  const archivedService = addedServices.find((service) => !service.active);
  if (archivedService) throw new Refusal('service_not_bookable', { field: 'serviceIds', name: archivedService.name });

  const services = listBookedServices({ serviceIds, servicesById, bookedItems: existing?.items });
  const { end, cleanupEnd } = getVisitTimes(start, services);
  if (end - start > DAY_MS) throw new Refusal('appointment_too_long', { field: 'serviceIds' });

  const isSameCustomer = appointment.customerId === existing?.customerId;
  return {
    ...appointment,
    ...(isSameCustomer ? {} : CHART_MARKER_DEFAULTS),
    end,
    cleanupEnd,
    ...getDayFields({ start, cleanupEnd }, timezone),
    items: services.map(({ id, name, price, durationMin }) => ({ serviceId: id, name, price, durationMin })),
    isClinical: services.some((service) => service.isClinical),
    recipeProductIds: sumRecipes(services).map((consumable) => consumable.productId),
    consumables: consumables && sumConsumables([...consumables, ...sumRecipes(addedServices)]),
  };
}
