import { idInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: idInputSchema,
  permission: 'manageCashBook',
  listPrefetchIds: ({ input }) => ({ recurringEntries: [input.id] }),

  async execute({ store, input }) {
    const { id } = await store.getRequired('recurringEntries', input.id);
    store.delete('recurringEntries', id);
    return { id };
  },
};
