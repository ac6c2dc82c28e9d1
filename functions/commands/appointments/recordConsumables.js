import { planConsumeMoves, sumConsumables } from '../../domain/appointments/consumables.js';
import { recordConsumablesSchema } from '../../domain/appointments/schemas.js';
import { canRecordConsumables } from '../../domain/appointments/statuses.js';
import { Refusal } from '../../domain/refusal.js';
import { commitVisitPosting } from './commitVisitPosting.js';
import { loadManagedAppointment } from './loadAppointments.js';

export default {
  schema: recordConsumablesSchema,
  permission: 'manageOwnAppointments',
  listPrefetchIds: ({ input }) => ({
    appointments: [input.id],
    products: input.consumables.map((consumable) => consumable.productId),
  }),

  async execute(context) {
    const { store, input } = context;
    const consumables = sumConsumables(input.consumables);
    const [appointment] = await Promise.all([
      loadManagedAppointment(context, input.id),
      store.getMany(
        'products',
        consumables.map((consumable) => consumable.productId),
      ),
    ]);
    const { id, status, stockMoveIds } = appointment;
    if (!canRecordConsumables(appointment)) throw new Refusal('appointment_not_editable', { status });

    // Completion has already deducted the earlier quantities, so only the differences are posted.
    const stockMoves = status === 'completed' ? planConsumeMoves(consumables, appointment.consumables) : [];
    const addedMoveIds = await commitVisitPosting(context, appointment, { event: 'correction', stockMoves });
    store.update('appointments', id, { consumables, stockMoveIds: [...stockMoveIds, ...addedMoveIds] });
    return { id };
  },
};
