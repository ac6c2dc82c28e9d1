import { times, zip } from 'remeda';
import { findExclusionReason } from '../domain/campaigns/audience.js';
import { composeMessage, isOverSmsLimit } from '../domain/campaigns/message.js';
import { getRecipientId, toRecipientResult } from '../domain/campaigns/progress.js';
import { getAddress } from '../domain/messages/contact.js';
import { readBusinessSnapshot } from '../pipeline/BusinessStore.js';
import { deliverMessage } from './deliverMessage.js';
import { createUnsubscribeUrls } from './unsubscribeTokens.js';

function loadLeasedCustomers({ dependencies, business }, { id, nextIndex, lease }) {
  return readBusinessSnapshot(dependencies.db, business.id, async (store) => {
    const recipients = await Promise.all(
      times(lease.count, (offset) => store.get('campaignRecipients', getRecipientId(id, nextIndex + offset))),
    );
    return Promise.all(recipients.map(({ customerId }) => store.get('customers', customerId)));
  });
}

/** Checks the customer again, because they may have opted out or been renamed since the list was written. */
async function sendToCustomer(context, { campaign, customer, unsubscribeUrl }) {
  const { business, now } = context;
  const { channel } = campaign;
  const message = composeMessage(campaign, { business, customerName: customer.name, unsubscribeUrl });
  if (findExclusionReason(customer, { channel, business, now }) || isOverSmsLimit(channel, message.text)) {
    return 'skipped';
  }
  const to = getAddress(customer, channel);
  return toRecipientResult(await deliverMessage(context, { ...message, channel, to, unsubscribeUrl }));
}

/** Sends one message at a time and stops at the first provider failure. Resolves to `{ results, failureReason }`. */
export async function sendLeasedMessages(context, campaign) {
  const customers = await loadLeasedCustomers(context, campaign);
  const unsubscribeUrls = await createUnsubscribeUrls(context, { customers, channel: campaign.channel });

  const results = [];
  for (const [customer, unsubscribeUrl] of zip(customers, unsubscribeUrls)) {
    const result = await sendToCustomer(context, { campaign, customer, unsubscribeUrl });
    if (result) results.push(result);
    if (!result || result === 'unconfirmed') return { results, failureReason: 'provider_failed' };
  }
  return { results, failureReason: null };
}
