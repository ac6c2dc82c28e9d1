import { getSampleUnsubscribeUrl } from '../../campaigns/unsubscribeTokens.js';
import { getSendQuota } from '../../delivery/sendQuota.js';
import { emptyInputSchema } from '../../domain/fieldSchemas.js';

export default {
  schema: emptyInputSchema,
  permission: 'manageCampaigns',
  isQuery: true,

  async execute(context) {
    const { senders, settings } = context.dependencies;
    return {
      ...(await getSendQuota(context)),
      isSmsAvailable: Boolean(senders.sms),
      sampleUnsubscribeUrl: getSampleUnsubscribeUrl(settings),
    };
  },
};
