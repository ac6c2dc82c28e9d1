import { planCategory } from '../../domain/cashBook/categoryRecord.js';
import { MAX_RECURRING_ENTRIES, saveCashCategorySchema } from '../../domain/cashBook/schemas.js';
import { loadCategories } from './loadCategories.js';

/** Posted entries keep the name that they were recorded with; monthly entries follow a rename. */
async function renameInRecurringEntries(store, { oldName, newName }) {
  const recurringEntries = await store.query({
    collection: 'recurringEntries',
    where: [['category', '==', oldName]],
    limit: MAX_RECURRING_ENTRIES,
  });
  recurringEntries.forEach(({ id }) => store.update('recurringEntries', id, { category: newName }));
}

export default {
  schema: saveCashCategorySchema,
  permission: 'manageBusiness',

  async execute({ store, input }) {
    const { existing, record } = planCategory({ input, categories: await loadCategories(store) });
    if (existing) await renameInRecurringEntries(store, { oldName: existing.name, newName: record.name });

    const id = existing?.id ?? store.createId();
    store.set('cashCategories', id, record);
    return { id };
  },
};
