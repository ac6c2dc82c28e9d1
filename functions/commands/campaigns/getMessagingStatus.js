import { z } from 'zod';
import { getSampleUnsubscribeUrl } from '../../campaigns/unsubscribeTokens.js';
import { getSendQuota } from '../../delivery/sendQuota.js';

export default {
  schema: z.strictObject({}),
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
