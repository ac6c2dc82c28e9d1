import { getReversalId } from '../../domain/cashBook/correction.js';
import { buildManualEntries } from '../../domain/cashBook/entries.js';
import { correctCashEntrySchema } from '../../domain/cashBook/schemas.js';
import { commitCorrection } from './commitCorrection.js';
import { loadCategories } from './loadCategories.js';

export default {
  schema: correctCashEntrySchema,
  permission: 'manageCashBook',
  listPrefetchIds: ({ input }) => ({ cashEntries: [input.id, getReversalId(input.id)] }),

  async execute(context) {
    const { store, input, today } = context;
    if (!input.replacement) return commitCorrection(context, []);

    const categories = await loadCategories(store);
    const entries = buildManualEntries({ id: store.createId(), fields: input.replacement, categories, day: today });
    return commitCorrection(context, entries);
  },
};
