import { planCardCancellation } from '../../domain/cards/cardChanges.js';
import { idWithReasonSchema } from '../../domain/fieldSchemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

export default {
  schema: idWithReasonSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ cards: [input.id] }),

  async execute(context) {
    const { store, input } = context;
    const card = await store.getRequired('cards', input.id);
    const posting = planCardCancellation({ card, input });

    await commitPosting(context, posting);
    logActivity(context, {
      action: 'void',
      summary: `Cancelled the card “${card.name}”`,
      reason: input.reason,
      source: posting.source,
    });
    return { id: card.id };
  },
};
