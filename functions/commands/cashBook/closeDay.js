import { pick } from 'remeda';
import { buildDrawerEntriesQuery, planClosing, summarizeDrawer } from '../../domain/cashBook/closing.js';
import { LAST_CLOSING_ID } from '../../domain/cashBook/entryDay.js';
import { closeDaySchema } from '../../domain/cashBook/schemas.js';
import { BALANCES_ID } from '../../domain/posting/runningTotals.js';
import { commitPosting } from '../../pipeline/commitPosting.js';

export default {
  schema: closeDaySchema,
  permission: 'manageCashBook',

  async execute(context) {
    const { store, caller, input, now, today } = context;
    const [balances, lastClosing, todayTotals, todayEntries] = await Promise.all([
      store.get('totals', BALANCES_ID),
      store.get('totals', LAST_CLOSING_ID),
      store.get('dayTotals', today),
      store.query(buildDrawerEntriesQuery(today)),
    ]);

    const drawer = summarizeDrawer({ balances, lastClosing, todayEntries });
    const { closing, posting } = planClosing({
      id: store.createId(),
      input,
      drawer,
      todayTotals,
      staffId: caller.id,
      now,
      today,
    });
    store.create('dayClosings', closing);
    store.set('totals', LAST_CLOSING_ID, pick(closing, ['day', 'at', 'leftInDrawer']));
    await commitPosting(context, posting);
    return { id: closing.id };
  },
};
