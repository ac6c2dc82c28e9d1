import { assertDraft } from '../../domain/campaigns/campaignRecord.js';
import { idInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: idInputSchema,
  permission: 'manageCampaigns',
  listPrefetchIds: ({ input }) => ({ campaigns: [input.id] }),

  async execute({ store, input }) {
    assertDraft(await store.getRequired('campaigns', input.id));
    store.delete('campaigns', input.id);
    return { id: input.id };
  },
};
