import { idInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: idInputSchema,
  permission: 'manageAllAppointments',
  listPrefetchIds: ({ input }) => ({ waitlist: [input.id] }),

  async execute({ store, input }) {
    const { id } = await store.getRequired('waitlist', input.id);
    store.delete('waitlist', id);
    return { id };
  },
};
