import { getInstant } from '../../functions/domain/time/zonedTime.js';
import { addService } from './catalogBuilders.js';

/** Converts a local `HH:MM` of the test salon to an instant. `day` defaults to the salon's first day, a Monday. */
export function toSalonInstant(time, day = '2027-03-01') {
  const [hours, minutes] = time.split(':').map(Number);
  return getInstant(day, hours * 60 + minutes, 'Asia/Ho_Chi_Minh');
}

/**
 * Books the practitioner at 10:00 and resolves to the stored appointment. Adds a customer and a one-hour service
 * unless `overrides` names them. Pass `override: true` to book over another appointment.
 */
export async function addAppointment(salon, overrides = {}, commandOptions = {}) {
  const input = {
    customerId: overrides.customerId ?? (await salon.runCommand('saveCustomer', { name: 'Linh Tran' })).id,
    serviceIds: overrides.serviceIds ?? [(await addService(salon)).id],
    staffId: salon.staff.practitioner.id,
    start: toSalonInstant('10:00'),
    ...overrides,
  };
  const { id } = await salon.runCommand('saveAppointment', input, commandOptions);
  return salon.getRecord('appointments', id);
}

/** Moves an appointment through `statuses` in order, and resolves to the stored appointment. */
export async function advanceAppointment(salon, id, statuses) {
  for (const status of statuses) await salon.runCommand('setAppointmentStatus', { id, status });
  return salon.getRecord('appointments', id);
}

/** Books, checks in and completes a visit, whether or not its slot is free. */
export async function addCompletedAppointment(salon, overrides = {}) {
  const { id } = await addAppointment(salon, { isWalkIn: true, override: true, ...overrides });
  return advanceAppointment(salon, id, ['completed']);
}
