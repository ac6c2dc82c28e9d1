import { undoAppointmentStatusSchema } from '../../domain/appointments/schemas.js';
import { planStatusUndo } from '../../domain/appointments/statuses.js';
import { planCustomerRestore, planVisitMoves } from '../../domain/appointments/visitStatistics.js';
import { reverseRecords } from '../../domain/posting/ledgers.js';
import { formatDateTime } from '../../domain/time/timeText.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { commitVisitPosting } from './commitVisitPosting.js';
import { reserveSlots } from './reserveSlots.js';
import { writeAppointment } from './writeAppointment.js';

const TRANSITION_NAMES = {
  confirmed: 'confirmation',
  checked_in: 'check-in',
  completed: 'completion',
  cancelled: 'cancellation',
  no_show: 'no-show',
};

async function restoreCustomer(store, appointment) {
  const customer = await store.get('customers', appointment.customerId);
  const restoredFields = planCustomerRestore(customer, appointment);
  if (restoredFields) store.update('customers', customer.id, restoredFields);
}

async function reversePostings(context, appointment) {
  const { store } = context;
  const [stockMovesById] = await Promise.all([
    store.getMany('stockMoves', appointment.stockMoveIds),
    store.prefetch({ products: (appointment.consumables ?? []).map((consumable) => consumable.productId) }),
  ]);
  await commitVisitPosting(context, appointment, {
    event: 'correction',
    ...reverseRecords({ stockMoves: Object.values(stockMovesById) }),
    visitMoves: planVisitMoves(appointment, -1),
  });
}

export default {
  schema: undoAppointmentStatusSchema,
  permission: 'manageAllAppointments',
  listPrefetchIds: ({ input }) => ({ appointments: [input.id] }),

  async execute(context) {
    const { store, business, input } = context;
    const before = await store.getRequired('appointments', input.id);
    const statusFields = planStatusUndo({ appointment: before, expectedStatus: input.expectedStatus });
    const restored = { ...before, ...statusFields, stockMoveIds: [] };
    // A cancellation released the slot, which may have been booked since.
    const [after] = before.status === 'cancelled' ? await reserveSlots(context, [restored]) : [restored];

    await Promise.all([
      before.status === 'completed' && restoreCustomer(store, before),
      reversePostings(context, before),
    ]);
    await writeAppointment(context, { before, after });

    const startText = formatDateTime(before.start, business.timezone);
    logActivity(context, {
      action: 'correction',
      summary: `Took back the ${TRANSITION_NAMES[before.status]} of the visit on ${startText}`,
      source: { kind: 'appointment', id: before.id },
    });
    return { id: before.id, status: after.status };
  },
};
