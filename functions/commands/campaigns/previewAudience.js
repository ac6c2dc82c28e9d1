import { CONTACT_SHARD_IDS } from '../../campaigns/contactStore.js';
import { loadAudience } from '../../campaigns/loadAudience.js';
import { summarizeAudience } from '../../domain/campaigns/audience.js';
import { audienceSchema } from '../../domain/campaigns/schemas.js';

export default {
  schema: audienceSchema,
  permission: 'manageCampaigns',
  isQuery: true,
  listPrefetchIds: ({ input }) => ({ campaignContacts: CONTACT_SHARD_IDS, services: [input.filter.serviceId] }),

  async execute(context) {
    const { store, input } = context;
    await store.getIfGiven('services', input.filter.serviceId);
    return summarizeAudience(await loadAudience(context, input));
  },
};
