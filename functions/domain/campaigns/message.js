import { formatEmailFooter } from '../business/businessText.js';
import { MAX_SMS_LENGTH } from '../messages/contact.js';
import { Refusal } from '../refusal.js';
import { fillPlaceholders, hasPlaceholder, VOUCHER_PLACEHOLDER } from './placeholders.js';

export const DEFAULT_SUBJECT = 'News from {business}';

/** An attached voucher that the text does not mention gets a line of its own. */
function getBodyTemplate(campaign) {
  const needsVoucherLine = campaign.voucherCode && !hasPlaceholder(campaign, VOUCHER_PLACEHOLDER);
  return needsVoucherLine ? `${campaign.body}\nYour code: ${VOUCHER_PLACEHOLDER}` : campaign.body;
}

/** Returns the message as one customer gets it: `text` is `content` plus `footer`. An SMS has no `subject`. */
export function composeMessage(campaign, { business, customerName, unsubscribeUrl }) {
  const facts = { business, customerName, voucherCode: campaign.voucherCode };
  // A decomposed letter would count as up to three characters of an SMS.
  const content = fillPlaceholders(getBodyTemplate(campaign), facts).normalize('NFC');
  if (campaign.channel === 'sms') {
    const optOutLine = `Opt out: ${unsubscribeUrl}`;
    return { content, footer: optOutLine, text: `${content}\n${optOutLine}` };
  }
  const subject = fillPlaceholders(campaign.subject || DEFAULT_SUBJECT, facts).replace(/\s+/g, ' ');
  const footer = `${formatEmailFooter(business)}\nUnsubscribe: ${unsubscribeUrl}`;
  return { subject, content, footer, text: `${content}\n\n${footer}` };
}

export function isOverSmsLimit(channel, text) {
  return channel === 'sms' && text.length > MAX_SMS_LENGTH;
}

/** Takes the arguments of `composeMessage`. */
export function assertWithinSmsLimit(campaign, facts) {
  if (campaign.channel !== 'sms') return;
  const { text } = composeMessage(campaign, facts);
  if (isOverSmsLimit(campaign.channel, text)) {
    throw new Refusal('sms_too_long', { field: 'body', excessLength: text.length - MAX_SMS_LENGTH });
  }
}
