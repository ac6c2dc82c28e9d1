import { idInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: idInputSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ parkedCarts: [input.id] }),

  async execute({ store, input }) {
    const { id } = await store.getRequired('parkedCarts', input.id);
    store.delete('parkedCarts', id);
    return { id };
  },
};
