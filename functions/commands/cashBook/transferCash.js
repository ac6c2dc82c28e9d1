import { buildTransferEntries } from '../../domain/cashBook/entries.js';
import { LAST_CLOSING_ID, resolveEntryDay } from '../../domain/cashBook/entryDay.js';
import { transferCashSchema } from '../../domain/cashBook/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';

export default {
  schema: transferCashSchema,
  permission: 'manageCashBook',
  listPrefetchIds: () => ({ totals: [LAST_CLOSING_ID] }),

  async execute(context) {
    const { store, input, today } = context;
    const day = resolveEntryDay({ day: input.day, lastClosing: await store.get('totals', LAST_CLOSING_ID), today });

    const id = store.createId();
    await commitPosting(context, { event: 'transfer', cashEntries: buildTransferEntries({ id, fields: input, day }) });
    return { id };
  },
};
