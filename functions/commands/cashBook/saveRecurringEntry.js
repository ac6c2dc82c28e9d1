import { planRecurringEntry } from '../../domain/cashBook/recurring.js';
import { MAX_RECURRING_ENTRIES, saveRecurringEntrySchema } from '../../domain/cashBook/schemas.js';
import { Refusal } from '../../domain/refusal.js';

async function assertBelowLimit(store) {
  const limit = MAX_RECURRING_ENTRIES;
  const recurringEntries = await store.query({ collection: 'recurringEntries', limit });
  if (recurringEntries.length >= limit) throw new Refusal('too_many_recurring_entries', { limit });
}

export default {
  schema: saveRecurringEntrySchema,
  permission: 'manageCashBook',
  listPrefetchIds: ({ input }) => ({ recurringEntries: [input.id] }),

  async execute({ store, input }) {
    const { id: existingId, ...fields } = input;
    const existing = await store.getIfGiven('recurringEntries', existingId);
    if (!existing) await assertBelowLimit(store);

    const id = existingId ?? store.createId();
    store.set('recurringEntries', id, planRecurringEntry({ existing, fields }));
    return { id };
  },
};
