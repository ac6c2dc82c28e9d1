import { idInputSchema } from '../../domain/fieldSchemas.js';

/** Stops after the chunk in flight. `sendCampaign` resumes a stopped campaign as it does a failed one. */
export default {
  schema: idInputSchema,
  permission: 'manageCampaigns',
  listPrefetchIds: ({ input }) => ({ campaigns: [input.id] }),

  async execute({ store, input }) {
    const { id, status } = await store.getRequired('campaigns', input.id);
    if (status === 'sending') store.update('campaigns', id, { status: 'failed', failureReason: 'stopped' });
    return { id };
  },
};
