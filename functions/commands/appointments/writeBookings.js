import { hasSlotChanged, planAppointment } from '../../domain/appointments/appointmentRecord.js';
import { reserveSlots } from './reserveSlots.js';
import { writeAppointment } from './writeAppointment.js';

async function planChange({ store, business, now }, { existing = null, fields }) {
  const { customerId, staffId, serviceIds } = { ...existing, ...fields };
  const [servicesById] = await Promise.all([
    store.getMany('services', serviceIds),
    store.getRequired('staff', staffId),
    // The appointment of a customer who was deleted since can still be moved.
    customerId !== existing?.customerId && store.getRequired('customers', customerId),
  ]);
  const appointment = planAppointment({ existing, fields, servicesById, timezone: business.timezone, now });
  return { before: existing, after: { ...appointment, id: existing?.id ?? store.createId() } };
}

/**
 * Plans, checks and stores `bookings`, each `{ existing?, fields }`, and resolves to the stored appointments.
 * Refuses with `appointment_conflict` unless `input.override` is set by a caller who may override.
 */
export async function writeBookings(context, bookings) {
  const plannedChanges = await Promise.all(bookings.map((booking) => planChange(context, booking)));
  const slotChanges = plannedChanges.filter(({ before, after }) => hasSlotChanged(before, after));
  const reservedAppointments = await reserveSlots(
    context,
    slotChanges.map(({ after }) => after),
  );

  const changes = plannedChanges.map(({ before, after }) => ({
    before,
    after: reservedAppointments.find(({ id }) => id === after.id) ?? after,
  }));
  for (const change of changes) await writeAppointment(context, change);
  return changes.map(({ after }) => after);
}
