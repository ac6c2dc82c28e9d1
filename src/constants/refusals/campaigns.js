import { formatCount } from '@bluebell/functions/domain/text';

export default {
  business_address_missing: 'Marketing e-mail must show your postal address. The owner can add it in Settings.',
  business_phone_missing:
    'This message shows your phone number, but there is none yet. The owner can add it in Settings.',
  campaign_has_no_recipients: 'Nobody in this audience can get this message. Choose a wider audience.',
  campaign_needs_voucher: 'The message has a place for a voucher code. Choose a voucher, or take {voucher} out.',
  campaign_not_draft: 'This campaign has already gone out. Open it and choose “Use again” to make a new one.',
  campaign_voucher_ended: 'The attached voucher has ended, is used up or is turned off. Choose another.',
  sms_too_long: ({ excessLength }) =>
    `With the name and the opt-out link, this SMS is ${formatCount(excessLength, 'character')} too long. Shorten it.`,
  test_recipient_unreachable: ({ channel, problem }) =>
    problem === 'foreign_number'
      ? 'During the trial, SMS goes only to numbers in your own country.'
      : `Your staff record has no ${channel === 'sms' ? 'phone number' : 'e-mail address'}. The owner can add it under Staff.`,
};
