import { buildManualEntries } from '../../domain/cashBook/entries.js';
import { getNextDueDay } from '../../domain/cashBook/recurring.js';
import { occurrenceSchema } from '../../domain/cashBook/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { loadCategories } from './loadCategories.js';

export default {
  schema: occurrenceSchema,
  permission: 'manageCashBook',
  listPrefetchIds: ({ input }) => ({ recurringEntries: [input.id] }),

  async execute(context) {
    const { store, input, today } = context;
    const [recurringEntry, categories] = await Promise.all([
      store.getRequired('recurringEntries', input.id),
      loadCategories(store),
    ]);

    store.update('recurringEntries', input.id, { dueDay: getNextDueDay(recurringEntry, input.dueDay) });
    const id = store.createId();
    const cashEntries = buildManualEntries({ id, fields: recurringEntry, categories, day: today });
    await commitPosting(context, { event: 'recurring', cashEntries });
    return { id };
  },
};
