import { buildManualEntries } from '../../domain/cashBook/entries.js';
import { LAST_CLOSING_ID, resolveEntryDay } from '../../domain/cashBook/entryDay.js';
import { addCashEntrySchema } from '../../domain/cashBook/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { loadCategories } from './loadCategories.js';

export default {
  schema: addCashEntrySchema,
  permission: 'manageCashBook',
  listPrefetchIds: () => ({ totals: [LAST_CLOSING_ID] }),

  async execute(context) {
    const { store, input, today } = context;
    const [categories, lastClosing] = await Promise.all([loadCategories(store), store.get('totals', LAST_CLOSING_ID)]);

    const id = store.createId();
    const day = resolveEntryDay({ day: input.day, lastClosing, today });
    const cashEntries = buildManualEntries({ id, fields: input, categories, day });
    await commitPosting(context, { event: 'manual', cashEntries });
    return { id };
  },
};
