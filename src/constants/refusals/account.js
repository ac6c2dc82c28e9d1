import { MINUTE_MS } from '@bluebell/functions/domain/time/durations';
import { formatCount } from '@bluebell/functions/domain/text';
import { formatDuration } from '@bluebell/functions/domain/time/timeText';

const formatRetryDelay = ({ retryAfterMs }) => formatDuration(Math.ceil(retryAfterMs / MINUTE_MS));

export default {
  code_invalid: 'Code invalid. Use the one in the newest e-mail, or ask for a new code.',
  address_locked: (details) => `Too many wrong codes. Ask for a new one in ${formatRetryDelay(details)}.`,
  code_limit_reached: (details) =>
    `Too many codes were sent to this address. Try again in ${formatRetryDelay(details)}.`,
  network_limit_reached: (details) =>
    `Too many codes were asked for from this network. Try again in ${formatRetryDelay(details)}, or switch between Wi-Fi and mobile data.`,
  code_not_sent: 'We could not send the code just now. Try again in a moment.',
  email_rejected: 'This address does not accept mail. Check its spelling.',
  trial_limit_reached: ({ limit }) =>
    `You have already started ${limit} free trials. Subscribe for one of those businesses to start another.`,
  sole_owner: ({ businessName }) =>
    `You are the only owner of ${businessName}. Make someone else an owner, or delete the business first.`,
  not_restorable: 'This business can no longer be restored.',
  currency_fixed: 'The currency cannot change once money has been recorded.',
  sms_unavailable: 'Text messages are not set up on this server. Choose e-mail instead.',
  send_limit_reached: ({ limit, remainingCount }) =>
    `That is over the limit of ${formatCount(limit, 'message')} a day, with ${remainingCount.toLocaleString('en')} left today. Try again tomorrow.`,
};
