import { idInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: idInputSchema,
  permission: 'manageAllAppointments',
  listPrefetchIds: ({ input }) => ({ timeOff: [input.id] }),

  async execute({ store, input }) {
    const { id } = await store.getRequired('timeOff', input.id);
    store.delete('timeOff', id);
    return { id };
  },
};
