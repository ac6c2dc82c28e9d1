// A campaign sends to its recipients in index order. `nextIndex` is the first one without a result, and `lease`
// reserves the next `lease.count` for one task, so that no index is ever sent twice.
import { countBy, mapValues } from 'remeda';
import { isReadOnly } from '../subscription/status.js';

const STATUS_BY_SEND_ERROR = { rejected: 'failed', unknown: 'unconfirmed' };

/** Each result is both a recipient's status and the name of a counter on the campaign. */
export const RECIPIENT_RESULTS = ['delivered', 'failed', 'unconfirmed', 'skipped'];

export function getRecipientId(campaignId, index) {
  return `${campaignId}_${index}`;
}

export function countPendingRecipients(campaign) {
  return campaign.recipients - campaign.nextIndex;
}

/** Returns null when the message was certainly not sent and is worth a retry. */
export function toRecipientResult({ ok, error }) {
  return ok ? 'delivered' : (STATUS_BY_SEND_ERROR[error] ?? null);
}

/** Returns the `failureReason` that keeps the campaign from sending its next chunk, or null. */
export function findSendBlocker(campaign, { business, now, isSmsAvailable, remainingCount }) {
  if (business.deletedAt || isReadOnly(business, now)) return 'read_only';
  if (campaign.channel === 'sms' && !isSmsAvailable) return 'provider_failed';
  return remainingCount === 0 ? 'send_limit_reached' : null;
}

/** Returns the campaign after `results`, which belong to the recipients from `nextIndex` on, without its lease. */
export function applyResults(campaign, { results, failureReason = null }) {
  const resultCounts = countBy(results, (result) => result);
  const updatedCampaign = {
    ...campaign,
    ...mapValues(resultCounts, (count, result) => campaign[result] + count),
    nextIndex: campaign.nextIndex + results.length,
    lease: null,
  };
  if (countPendingRecipients(updatedCampaign) === 0) return { ...updatedCampaign, status: 'sent', failureReason: null };
  return failureReason ? { ...updatedCampaign, status: 'failed', failureReason } : updatedCampaign;
}
