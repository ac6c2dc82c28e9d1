import { mergeFields } from '../mergeFields.js';
import { Refusal } from '../refusal.js';
import { getVoucherStatus } from '../sale/voucher.js';
import { hasPlaceholder, PHONE_PLACEHOLDER, VOUCHER_PLACEHOLDER } from './placeholders.js';

const CAMPAIGN_DEFAULTS = {
  name: '',
  subject: '',
  voucherId: null,
  voucherUsesAtStart: 0,
  status: 'draft',
  failureReason: null,
  sentAt: null,
  recipients: 0,
  delivered: 0,
  failed: 0,
  unconfirmed: 0,
  skipped: 0,
  hasRecipientList: false,
  nextIndex: 0,
  lease: null,
};

export function assertDraft(campaign) {
  if (campaign.status !== 'draft') throw new Refusal('campaign_not_draft');
}

export function planDraft({ existing, fields, now }) {
  if (existing) assertDraft(existing);
  return mergeFields({ defaults: { ...CAMPAIGN_DEFAULTS, createdAt: now }, existing, fields });
}

export function assertVoucherAttached(campaign) {
  if (hasPlaceholder(campaign, VOUCHER_PLACEHOLDER) && !campaign.voucherId) {
    throw new Refusal('campaign_needs_voucher', { field: 'voucherId' });
  }
}

/** Refuses unless the business's profile and the deployment provide everything that the message needs. */
export function assertSenderReady(campaign, { business, isSmsAvailable }) {
  if (campaign.channel === 'sms' && !isSmsAvailable) throw new Refusal('sms_unavailable');
  if (campaign.channel === 'email' && !business.address) throw new Refusal('business_address_missing');
  if (hasPlaceholder(campaign, PHONE_PLACEHOLDER) && !business.phone) throw new Refusal('business_phone_missing');
}

/** A voucher that starts later may be announced now. */
export function canAnnounceVoucher(voucher, today) {
  return ['active', 'not_started'].includes(getVoucherStatus(voucher, today));
}
