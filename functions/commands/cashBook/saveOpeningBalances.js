import { OPENING_BALANCES_ID, planOpeningBalances } from '../../domain/cashBook/entries.js';
import { LAST_CLOSING_ID, resolveEntryDay } from '../../domain/cashBook/entryDay.js';
import { saveOpeningBalancesSchema } from '../../domain/cashBook/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

export default {
  schema: saveOpeningBalancesSchema,
  permission: 'manageCashBook',
  listPrefetchIds: () => ({ totals: [OPENING_BALANCES_ID, LAST_CLOSING_ID] }),

  async execute(context) {
    const { store, input, today } = context;
    const [recorded, lastClosing] = await Promise.all([
      store.get('totals', OPENING_BALANCES_ID),
      store.get('totals', LAST_CLOSING_ID),
    ]);

    const day = resolveEntryDay({ day: input.day, lastClosing, today });
    const { balances, posting } = planOpeningBalances({ input, recorded, day });
    store.set('totals', OPENING_BALANCES_ID, balances);
    await commitPosting(context, posting);
    if (recorded && posting.cashEntries.length > 0) {
      logActivity(context, { action: 'correction', summary: 'Changed the opening balances of the cash book' });
    }
    return { id: OPENING_BALANCES_ID };
  },
};
