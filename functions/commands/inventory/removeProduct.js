import { APPOINTMENT_STATUSES } from '../../domain/appointments/statuses.js';
import { idInputSchema } from '../../domain/fieldSchemas.js';

// Includes cancellations and no-shows, because they can be undone.
const UNCOMPLETED_STATUSES = APPOINTMENT_STATUSES.filter((status) => status !== 'completed');

async function isProductReferenced(store, productId) {
  const [moves, services, uncompletedAppointments] = await Promise.all([
    store.query({ collection: 'stockMoves', where: [['productId', '==', productId]], limit: 1 }),
    store.query({ collection: 'services', select: ['consumables'] }),
    // Consumables that were recorded on a visit become stock moves only at its completion.
    store.query({
      collection: 'appointments',
      where: [
        ['status', 'in', UNCOMPLETED_STATUSES],
        ['consumables', '!=', null],
      ],
      select: ['consumables'],
    }),
  ]);
  const consumables = [...services, ...uncompletedAppointments].flatMap((record) => record.consumables);
  return moves.length > 0 || consumables.some((consumable) => consumable.productId === productId);
}

/** Deletes a product that no other record refers to, and archives any other. */
export default {
  schema: idInputSchema,
  permission: 'manageStock',
  listPrefetchIds: ({ input }) => ({ products: [input.id] }),

  async execute({ store, input }) {
    const [{ id }, isReferenced] = await Promise.all([
      store.getRequired('products', input.id),
      isProductReferenced(store, input.id),
    ]);

    if (isReferenced) store.update('products', id, { active: false });
    else store.delete('products', id);
    return { id, isArchived: isReferenced };
  },
};
