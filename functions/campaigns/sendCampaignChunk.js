import { releaseMessages } from '../delivery/sendQuota.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { loadServerContext } from '../pipeline/loadServerContext.js';
import { claimChunk } from './claimChunk.js';
import { sendLeasedMessages } from './sendLeasedMessages.js';
import { writeRecipientList } from './writeRecipientList.js';
import { writeResults } from './writeResults.js';

/** Runs `write(store, campaign)` on the current campaign, unless the lease expired and another task settled it. */
function settleLease({ dependencies, business }, { id, lease }, write) {
  return runBusinessTransaction(dependencies.db, business.id, async (store) => {
    const campaign = await store.get('campaigns', id);
    return campaign.lease?.endsAt === lease.endsAt ? write(store, campaign) : null;
  });
}

async function listRecipients(context, leasedCampaign) {
  const recipients = await writeRecipientList(context, leasedCampaign);
  return settleLease(context, leasedCampaign, (store, campaign) =>
    writeResults(store, { ...campaign, recipients, hasRecipientList: true }, { results: [] }),
  );
}

async function sendMessages(context, leasedCampaign) {
  const outcome = await sendLeasedMessages(context, leasedCampaign);
  const unsentCount = leasedCampaign.lease.count - outcome.results.filter((result) => result !== 'skipped').length;
  return settleLease(context, leasedCampaign, (store, campaign) => {
    if (unsentCount > 0) releaseMessages({ store, today: context.today }, unsentCount);
    return writeResults(store, campaign, outcome);
  });
}

/** One task of a campaign: the first lists the recipients, each later one sends a chunk. Safe to run twice. */
export async function sendCampaignChunk(dependencies, { businessId, campaignId }) {
  const { context, campaign } = await runBusinessTransaction(dependencies.db, businessId, async (store) => {
    const claimContext = await loadServerContext(dependencies, store);
    return { context: claimContext, campaign: await claimChunk(claimContext, campaignId) };
  });
  if (!campaign) return;

  const runStep = campaign.hasRecipientList ? sendMessages : listRecipients;
  const updatedCampaign = await runStep(context, campaign);
  if (updatedCampaign?.status === 'sending') {
    await dependencies.enqueueTask('sendCampaignChunk', { businessId, campaignId });
  }
}
