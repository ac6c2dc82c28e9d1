import { deliverMessage } from '../../campaigns/deliverMessage.js';
import { getSampleUnsubscribeUrl } from '../../campaigns/unsubscribeTokens.js';
import { reserveMessages } from '../../delivery/sendQuota.js';
import { assertSenderReady, assertVoucherAttached } from '../../domain/campaigns/campaignRecord.js';
import { assertWithinSmsLimit, composeMessage } from '../../domain/campaigns/message.js';
import { sendTestMessageSchema } from '../../domain/campaigns/schemas.js';
import { findContactProblem, getAddress } from '../../domain/messages/contact.js';
import { Refusal } from '../../domain/refusal.js';

/** Sends an unsaved message to the caller's own address, with their name in the placeholders. */
export default {
  schema: sendTestMessageSchema,
  permission: 'manageCampaigns',

  async execute(context) {
    const { store, business, caller, input, now, dependencies, afterCommit } = context;
    const { channel } = input;
    assertVoucherAttached(input);
    assertSenderReady(input, { business, isSmsAvailable: Boolean(dependencies.senders.sms) });
    const problem = findContactProblem(caller, { channel, business, now });
    if (problem) throw new Refusal('test_recipient_unreachable', { channel, problem });

    const voucher = await store.getIfGiven('vouchers', input.voucherId);
    const campaign = { ...input, voucherCode: voucher?.code };
    const unsubscribeUrl = getSampleUnsubscribeUrl(dependencies.settings);
    const facts = { business, customerName: caller.name, unsubscribeUrl };
    assertWithinSmsLimit(campaign, facts);
    await reserveMessages(context, 1);

    const to = getAddress(caller, channel);
    afterCommit(async () => {
      const message = { ...composeMessage(campaign, facts), channel, to, unsubscribeUrl };
      return { isSent: (await deliverMessage(context, message)).ok };
    });
    return { to };
  },
};
