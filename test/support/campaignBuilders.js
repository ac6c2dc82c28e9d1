import { times } from 'remeda';
import { sendCampaign } from '../../functions/campaigns/sendCampaign.js';
import { sendCampaignChunk } from '../../functions/campaigns/sendCampaignChunk.js';

let subscriberCount = 0;

/** Adds a customer with marketing consent and a unique phone and e-mail address, and resolves to the record. */
export async function addSubscriber(salon, overrides = {}) {
  subscriberCount += 1;
  const { id } = await salon.runCommand('saveCustomer', {
    name: `Customer ${subscriberCount}`,
    email: `customer${subscriberCount}.${salon.id}@example.com`,
    phone: `+84912${String(subscriberCount).padStart(6, '0')}`,
    marketingOptIn: true,
    ...overrides,
  });
  return salon.getRecord('customers', id);
}

export function addSubscribers(salon, count) {
  return Promise.all(times(count, () => addSubscriber(salon)));
}

/** Saves a draft e-mail to everyone, and resolves to its id. */
export async function addDraft(salon, overrides = {}) {
  const input = { channel: 'email', filter: {}, subject: 'Spring offers', body: 'Hello {name}', ...overrides };
  return (await salon.runCommand('saveCampaign', input)).id;
}

export function callSendCampaign(salon, campaignId, { as = 'owner' } = {}) {
  return sendCampaign(salon.dependencies, { auth: salon.getAuth(as), data: { campaignId } });
}

export function runNextChunk(salon) {
  return sendCampaignChunk(salon.dependencies, salon.queuedTasks.shift().data);
}

export async function runQueuedChunks(salon) {
  while (salon.queuedTasks.length > 0) await runNextChunk(salon);
}

/** Starts or retries a campaign, runs its tasks until none is left, and resolves to the stored campaign. */
export async function runCampaign(salon, campaignId) {
  await callSendCampaign(salon, campaignId);
  await runQueuedChunks(salon);
  return salon.getRecord('campaigns', campaignId);
}

/** Makes the sender's calls fail as `errors` lists, by call index; a null entry, or any later call, succeeds. */
export function stubSendErrors(salon, channel, errors) {
  const sender = salon.dependencies.senders[channel];
  const remainingErrors = [...errors];
  salon.dependencies.senders[channel] = {
    async send(...sendArguments) {
      const error = remainingErrors.shift();
      return error ? { ok: false, error } : sender.send(...sendArguments);
    },
  };
}

/** Sets how many of the trial's 200 daily messages the salon has used on its first day. */
export function setUsedQuota(salon, count) {
  return salon.ref.collection('sendQuotas').doc('2027-03-01').set({ count });
}
