import { composeMessage, isOverSmsLimit } from '@bluebell/functions/domain/campaigns/message';
import { MAX_SMS_LENGTH } from '@bluebell/functions/domain/messages/contact';
import { countSmsParts } from '@bluebell/functions/domain/messages/smsParts';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { firstBy } from 'remeda';

/** The characters and parts of the longest SMS that the audience gets. Undefined for an e-mail, and while loading. */
export function describeSmsLength(campaign, { business, audience, messaging }) {
  if (campaign.channel !== 'sms' || !messaging) return undefined;

  const unsubscribeUrl = messaging.sampleUnsubscribeUrl;
  const texts = ['', ...(audience?.longestNames ?? [])].map(
    (customerName) => composeMessage(campaign, { business, customerName, unsubscribeUrl }).text,
  );
  const longestText = firstBy(texts, [(text) => text.length, 'desc']);
  return joinCaption(
    isOverSmsLimit(campaign.channel, longestText) && 'Too long',
    `${longestText.length} of ${MAX_SMS_LENGTH} characters`,
    formatCount(countSmsParts(longestText), 'part'),
    'longest name and opt-out link included',
  );
}
