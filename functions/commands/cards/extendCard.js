import { planCardExtension } from '../../domain/cards/cardChanges.js';
import { extendCardSchema } from '../../domain/cards/schemas.js';
import { formatDay } from '../../domain/time/timeText.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

export default {
  schema: extendCardSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ cards: [input.id] }),

  async execute(context) {
    const { store, input, today } = context;
    const card = await store.getRequired('cards', input.id);
    const posting = planCardExtension({ card, input, today });

    // Must precede the posting, which derives the card's status from `expiresAt`.
    store.update('cards', card.id, { expiresAt: input.expiresAt });
    await commitPosting(context, posting);
    logActivity(context, {
      action: 'correction',
      summary: `Extended the card “${card.name}” to ${formatDay(input.expiresAt)}`,
      reason: input.reason,
      source: posting.source,
    });
    return { id: card.id };
  },
};
