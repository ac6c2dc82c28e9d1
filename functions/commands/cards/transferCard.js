import { planCardTransfer } from '../../domain/cards/cardChanges.js';
import { transferCardSchema } from '../../domain/cards/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

export default {
  schema: transferCardSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ cards: [input.id], customers: [input.customerId] }),

  async execute(context) {
    const { store, input } = context;
    const [card, recipient] = await Promise.all([
      store.getRequired('cards', input.id),
      store.getRequired('customers', input.customerId),
    ]);
    const posting = planCardTransfer({ card, input });

    store.update('cards', card.id, { customerId: recipient.id });
    await commitPosting(context, posting);
    logActivity(context, {
      action: 'correction',
      summary: `Handed the card “${card.name}” to another customer`,
      reason: input.reason,
      source: posting.source,
    });
    return { id: card.id };
  },
};
