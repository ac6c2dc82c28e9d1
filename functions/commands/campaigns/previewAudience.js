import { loadAudience } from '../../campaigns/loadAudience.js';
import { summarizeAudience } from '../../domain/campaigns/audience.js';
import { audienceSchema } from '../../domain/campaigns/schemas.js';

export default {
  schema: audienceSchema,
  permission: 'manageCampaigns',
  isQuery: true,

  async execute(context) {
    const { store, input } = context;
    await store.getIfGiven('services', input.filter.serviceId);
    return summarizeAudience(await loadAudience(context, input));
  },
};
