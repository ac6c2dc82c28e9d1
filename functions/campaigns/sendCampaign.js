import { getSendQuota } from '../delivery/sendQuota.js';
import { assertSenderReady, canAnnounceVoucher } from '../domain/campaigns/campaignRecord.js';
import { assertWithinSmsLimit } from '../domain/campaigns/message.js';
import { sendCampaignSchema } from '../domain/campaigns/schemas.js';
import { assertPermission } from '../domain/permissions.js';
import { parseInput, Refusal } from '../domain/refusal.js';
import { isReadOnly } from '../domain/subscription/status.js';
import { runWithCurrentFormat } from '../migrations/currentFormat.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { getStaffClaims, loadMembership } from '../pipeline/loadMembership.js';
import { loadServerContext } from '../pipeline/loadServerContext.js';
import { loadAudience } from './loadAudience.js';
import { getSampleUnsubscribeUrl } from './unsubscribeTokens.js';

/** Checks a draft against its current audience, and resolves to the fields that its first sending sets. */
async function prepareDraft(context, draft) {
  const { dependencies, store, business, now, today } = context;
  const [voucher, { recipients }, { limit, remainingCount }] = await Promise.all([
    store.getIfGiven('vouchers', draft.voucherId),
    loadAudience(context, draft),
    getSendQuota(context),
  ]);
  if (voucher && !canAnnounceVoucher(voucher, today)) {
    throw new Refusal('campaign_voucher_ended', { field: 'voucherId' });
  }
  const voucherFields = { voucherCode: voucher?.code ?? null, voucherUsesAtStart: voucher?.used ?? 0 };

  if (recipients.length === 0) throw new Refusal('campaign_has_no_recipients');
  const campaign = { ...draft, ...voucherFields };
  const unsubscribeUrl = getSampleUnsubscribeUrl(dependencies.settings);
  for (const { name } of recipients) assertWithinSmsLimit(campaign, { business, customerName: name, unsubscribeUrl });

  if (recipients.length > remainingCount) throw new Refusal('send_limit_reached', { limit, remainingCount });
  return { ...voucherFields, recipients: recipients.length, sentAt: now };
}

async function markAsSending(context, campaign) {
  const { dependencies, store, business, now } = context;
  if (isReadOnly(business, now)) throw new Refusal('read_only');
  assertSenderReady(campaign, { business, isSmsAvailable: Boolean(dependencies.senders.sms) });
  const startFields = campaign.status === 'draft' ? await prepareDraft(context, campaign) : {};
  store.update('campaigns', campaign.id, { ...startFields, status: 'sending', failureReason: null });
}

/** Starts a draft, or resumes a failed campaign where it stopped. Any further call sends nothing more. */
export async function sendCampaign(dependencies, { auth, data }) {
  const claims = getStaffClaims(auth);
  const { campaignId } = parseInput(sendCampaignSchema, data);
  const { db } = dependencies;
  const { businessId } = claims;

  async function startCampaign(store) {
    // The campaign shares the caller's round trip, but `not_found` must not precede the permission check.
    const [{ caller }] = await Promise.all([loadMembership(store, claims), store.get('campaigns', campaignId)]);
    assertPermission(caller, 'manageCampaigns');
    const campaign = await store.getRequired('campaigns', campaignId);
    if (['sending', 'sent'].includes(campaign.status)) return;
    await markAsSending(await loadServerContext(dependencies, store), campaign);
  }

  await runWithCurrentFormat(db, businessId, () => runBusinessTransaction(db, businessId, startCampaign));
  await dependencies.enqueueTask('sendCampaignChunk', { businessId, campaignId });
  return { id: campaignId };
}
