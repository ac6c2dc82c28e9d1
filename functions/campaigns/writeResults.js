import { applyResults, getRecipientId } from '../domain/campaigns/progress.js';

/** Stores `outcome`, which is `{ results, failureReason }`, releases the lease, and returns the updated campaign. */
export function writeResults(store, campaign, outcome) {
  outcome.results.forEach((status, offset) => {
    store.update('campaignRecipients', getRecipientId(campaign.id, campaign.nextIndex + offset), { status });
  });
  const updatedCampaign = applyResults(campaign, outcome);
  store.set('campaigns', campaign.id, updatedCampaign);
  return updatedCampaign;
}
