import { getSampleUnsubscribeUrl } from '../../campaigns/unsubscribeTokens.js';
import { assertVoucherAttached, planDraft } from '../../domain/campaigns/campaignRecord.js';
import { assertWithinSmsLimit } from '../../domain/campaigns/message.js';
import { saveCampaignSchema } from '../../domain/campaigns/schemas.js';

export default {
  schema: saveCampaignSchema,
  permission: 'manageCampaigns',
  listPrefetchIds: ({ input }) => ({
    campaigns: [input.id],
    vouchers: [input.voucherId],
    services: [input.filter.serviceId],
  }),

  async execute({ store, business, input, now, dependencies }) {
    const { id: existingId, ...fields } = input;
    const draft = planDraft({ existing: await store.getIfGiven('campaigns', existingId), fields, now });
    assertVoucherAttached(draft);

    const [voucher] = await Promise.all([
      store.getIfGiven('vouchers', draft.voucherId),
      store.getIfGiven('services', draft.filter.serviceId),
    ]);
    const campaign = { ...draft, voucherCode: voucher?.code ?? null };
    // `sendCampaign` repeats this check with each recipient's name.
    const unsubscribeUrl = getSampleUnsubscribeUrl(dependencies.settings);
    assertWithinSmsLimit(campaign, { business, customerName: '', unsubscribeUrl });

    const id = existingId ?? store.createId();
    store.set('campaigns', id, campaign);
    return { id };
  },
};
