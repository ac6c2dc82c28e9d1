import { getReversalId } from '../../domain/cashBook/correction.js';
import { buildTransferEntries } from '../../domain/cashBook/entries.js';
import { correctCashTransferSchema } from '../../domain/cashBook/schemas.js';
import { commitCorrection } from './commitCorrection.js';

export default {
  schema: correctCashTransferSchema,
  permission: 'manageCashBook',
  listPrefetchIds: ({ input }) => ({ cashEntries: [input.id, getReversalId(input.id)] }),

  execute(context) {
    const { store, input, today } = context;
    if (!input.replacement) return commitCorrection(context, []);

    const entries = buildTransferEntries({ id: store.createId(), fields: input.replacement, day: today });
    return commitCorrection(context, entries);
  },
};
