import { NEXT_STATUSES } from '../model/appointments.js';
import { MINUTE_MS } from '../model/calendar.js';
import { pickProducts } from './catalog.js';
import { pickCustomer } from './customers.js';

function generateBooking(state, random) {
  const customer = pickCustomer(state, random);
  if (!customer) return undefined;
  const isWalkIn = random.nextBoolean();
  return {
    customerId: customer.id,
    staffId: random.pickRecord(state.staff, ({ active }) => active).id,
    serviceIds: random.nextArray(1, 2, () => random.pickRecord(state.services).id),
    start: state.now + (isWalkIn ? 0 : random.nextInt(0, 3000) * MINUTE_MS),
    isWalkIn,
    override: true,
  };
}

function generateStatusChange(state, random) {
  const appointment = random.pickRecord(state.appointments, ({ status }) => status in NEXT_STATUSES);
  if (!appointment) return undefined;
  const statuses = NEXT_STATUSES[appointment.status] ?? ['completed'];
  return { id: appointment.id, status: random.nextBoolean() ? statuses[0] : random.pickOne(statuses) };
}

function generateStatusUndo(state, random) {
  const canUndo = ({ invoiceId, previousStatuses }) => !invoiceId && previousStatuses.length > 0;
  const appointment = random.pickRecord(state.appointments, canUndo);
  return appointment && { id: appointment.id, override: true };
}

function generateConsumables(state, random) {
  const appointment = random.pickRecord(state.appointments, ({ status }) => !['cancelled', 'no_show'].includes(status));
  const consumables = pickProducts(state, random, 0, 2).map(({ id }) => ({
    productId: id,
    qty: random.nextQuantity(2),
  }));
  return appointment && { id: appointment.id, consumables };
}

export const APPOINTMENT_GENERATORS = [
  { name: 'saveAppointment', weight: 5, isFrontDesk: true, generate: generateBooking },
  { name: 'setAppointmentStatus', weight: 10, isFrontDesk: true, generate: generateStatusChange },
  { name: 'undoAppointmentStatus', weight: 2, isFrontDesk: true, generate: generateStatusUndo },
  { name: 'recordConsumables', weight: 2, isFrontDesk: true, generate: generateConsumables },
];
