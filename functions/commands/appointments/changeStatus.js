import { getConsumables, planConsumeMoves } from '../../domain/appointments/consumables.js';
import { planStatusChange } from '../../domain/appointments/statuses.js';
import { planVisitMoves, takeCustomerSnapshot } from '../../domain/appointments/visitStatistics.js';
import { recordCustomerVisit } from '../customers/recordCustomerVisit.js';
import { assertPerformerQualified } from './assertPerformerQualified.js';
import { commitVisitPosting } from './commitVisitPosting.js';
import { writeAppointment } from './writeAppointment.js';

/**
 * The records that a completion will probably need, so that their reads need not wait for the services. What is deducted
 * still follows the current recipes.
 */
function listCompletionRecordIds({ consumables, recipeProductIds = [], isClinical, staffId }) {
  const doctorIds = isClinical ? [staffId] : [];
  return {
    products: consumables?.map((consumable) => consumable.productId) ?? recipeProductIds,
    staff: doctorIds,
    practitionerProfiles: doctorIds,
  };
}

/** Deducts the consumables and records the customer's visit. Resolves to the fields that an undo needs. */
async function completeVisit(context, appointment) {
  const { store, today } = context;
  // The licence must cover both the day of the visit and the day of its completion.
  const licenceDay = appointment.day > today ? appointment.day : today;
  const [servicesById, customer] = await Promise.all([
    store.getMany('services', appointment.serviceIds),
    store.get('customers', appointment.customerId),
    assertPerformerQualified(store, { ...appointment, day: licenceDay }),
    store.prefetch(listCompletionRecordIds(appointment)),
  ]);

  const consumables = getConsumables(appointment, servicesById);
  const stockMoves = planConsumeMoves(consumables);
  const stockMoveIds = await commitVisitPosting(context, appointment, { event: 'visit', stockMoves });
  if (!customer.deletedAt) recordCustomerVisit(store, customer, appointment);
  return { consumables, stockMoveIds, customerSnapshot: takeCustomerSnapshot(customer) };
}

/** Moves `appointment` to `status` with all its effects. `caller.id` is null when a customer cancels online. */
export async function changeStatus(context, appointment, status) {
  const statusFields = planStatusChange({ appointment, status, staffId: context.caller.id, now: context.now });
  const completionFields = status === 'completed' ? await completeVisit(context, appointment) : {};
  const after = { ...appointment, ...statusFields, ...completionFields };

  await commitVisitPosting(context, after, { event: 'visit', visitMoves: planVisitMoves(after, 1) });
  await writeAppointment(context, { before: appointment, after });
}
