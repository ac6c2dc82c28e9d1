import { getNextDueDay } from '../../domain/cashBook/recurring.js';
import { occurrenceSchema } from '../../domain/cashBook/schemas.js';

export default {
  schema: occurrenceSchema,
  permission: 'manageCashBook',
  listPrefetchIds: ({ input }) => ({ recurringEntries: [input.id] }),

  async execute({ store, input }) {
    const recurringEntry = await store.getRequired('recurringEntries', input.id);
    store.update('recurringEntries', input.id, { dueDay: getNextDueDay(recurringEntry, input.dueDay) });
    return { id: input.id };
  },
};
