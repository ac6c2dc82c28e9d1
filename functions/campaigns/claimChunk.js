import { times } from 'remeda';
import { getSendQuota, reserveMessages } from '../delivery/sendQuota.js';
import { countPendingRecipients, findSendBlocker } from '../domain/campaigns/progress.js';
import { isInQuietHours } from '../domain/messages/quietHours.js';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations.js';
import { writeResults } from './writeResults.js';

export const TASK_TIMEOUT_SECONDS = 540;
const LEASE_MS = TASK_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS;
const CHUNK_SIZE = 25;

/** The task that held the lease crashed. Any of its messages may have been sent, so none is sent again. */
function abandonLease(store, campaign) {
  const results = times(campaign.lease.count, () => 'unconfirmed');
  writeResults(store, campaign, { results, failureReason: 'interrupted' });
}

/**
 * Leases the campaign's next recipients to the calling task and reserves their quota; before the recipient list
 * exists, the lease has a count of 0. Resolves to the leased campaign, or null when the task has nothing to do.
 */
export async function claimChunk(context, campaignId) {
  const { dependencies, store, business, now } = context;
  const [campaign, { remainingCount }] = await Promise.all([store.get('campaigns', campaignId), getSendQuota(context)]);
  if (campaign.status !== 'sending') return null;
  if (campaign.lease) {
    if (now >= campaign.lease.endsAt) abandonLease(store, campaign);
    return null;
  }

  const isSmsAvailable = Boolean(dependencies.senders.sms);
  const failureReason = findSendBlocker(campaign, { business, now, isSmsAvailable, remainingCount });
  if (failureReason) {
    store.update('campaigns', campaignId, { status: 'failed', failureReason });
    return null;
  }
  if (isInQuietHours(campaign.channel, now, business.timezone)) return null;

  const count = campaign.hasRecipientList ? Math.min(CHUNK_SIZE, countPendingRecipients(campaign), remainingCount) : 0;
  await reserveMessages(context, count);
  const lease = { count, endsAt: now + LEASE_MS };
  store.update('campaigns', campaignId, { lease });
  return { ...campaign, lease };
}
