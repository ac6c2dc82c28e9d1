import { mapToObj, sumBy } from 'remeda';
import { toThousandths } from './arithmetic.js';
import { MINUTE_MS } from './calendar.js';
import { hasAllProducts, moveStock, reverseStockMoves } from './stock.js';

export const NEXT_STATUSES = { confirmed: ['checked_in', 'cancelled', 'no_show'], checked_in: ['completed'] };

/** Returns `{ productId: thousandths }` for recipe lines or recorded consumables. */
function sumUsage(consumables) {
  const usage = {};
  for (const { productId, qty, qtyPerSession } of consumables) {
    usage[productId] = (usage[productId] ?? 0) + toThousandths(qty ?? qtyPerSession);
  }
  return usage;
}

/** Moves stock by the difference between the appointment's `usage` and what it has deducted so far. */
function deductUsage(state, appointment, deductedUsage = {}) {
  for (const productId of Object.keys({ ...deductedUsage, ...appointment.usage })) {
    const delta = (deductedUsage[productId] ?? 0) - (appointment.usage[productId] ?? 0);
    if (delta !== 0) appointment.stockMoves.push(moveStock(state, { productId, delta }));
  }
}

export function changeStatus(state, appointment, status) {
  appointment.previousStatuses.push(appointment.status);
  appointment.status = status;
  if (status !== 'completed') return;
  appointment.usage ??= sumUsage(appointment.serviceIds.flatMap((serviceId) => state.services[serviceId].consumables));
  deductUsage(state, appointment);
}

// Bookings always override clashes, so the model needs no calendar.
export const APPOINTMENT_RULES = {
  saveAppointment: {
    accepts: (state, { customerId, staffId }) => !state.customers[customerId].isDeleted && state.staff[staffId].active,
    apply(state, input, { id }) {
      const services = input.serviceIds.map((serviceId) => state.services[serviceId]);
      state.appointments[id] = {
        ...input,
        id,
        end: input.start + sumBy(services, (service) => service.durationMin) * MINUTE_MS,
        pricesByServiceId: mapToObj(services, (service) => [service.id, service.price]),
        status: 'confirmed',
        previousStatuses: [],
        stockMoves: [],
        invoiceId: null,
      };
      if (input.isWalkIn) changeStatus(state, state.appointments[id], 'checked_in');
    },
  },
  setAppointmentStatus: {
    accepts: (state, { id, status }) => NEXT_STATUSES[state.appointments[id].status]?.includes(status),
    apply: (state, { id, status }) => changeStatus(state, state.appointments[id], status),
  },
  undoAppointmentStatus: {
    accepts(state, { id }) {
      const { invoiceId, previousStatuses, status, staffId } = state.appointments[id];
      return !invoiceId && previousStatuses.length > 0 && (status !== 'cancelled' || state.staff[staffId].active);
    },
    apply(state, { id }) {
      const appointment = state.appointments[id];
      reverseStockMoves(state, appointment.stockMoves);
      Object.assign(appointment, { status: appointment.previousStatuses.pop(), stockMoves: [] });
    },
  },
  recordConsumables: {
    accepts: (state, { id, consumables }) =>
      !['cancelled', 'no_show'].includes(state.appointments[id].status) && hasAllProducts(state, consumables),
    apply(state, { id, consumables }) {
      const appointment = state.appointments[id];
      const previousUsage = appointment.usage;
      appointment.usage = sumUsage(consumables);
      if (appointment.status === 'completed') deductUsage(state, appointment, previousUsage);
    },
  },
};
