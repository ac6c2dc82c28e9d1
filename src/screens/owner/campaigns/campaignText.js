import { SMS_HOURS } from '@bluebell/functions/domain/messages/quietHours';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';

export const CHANNEL_DISPLAY = {
  email: { label: 'E-mail', icon: 'mail' },
  sms: { label: 'SMS', icon: 'chatbubble' },
};

export const SMS_HOURS_TEXT = `${formatMinuteOfDay(SMS_HOURS.startMinute)} and ${formatMinuteOfDay(SMS_HOURS.endMinute)}`;

const BADGE_BY_STATUS = {
  draft: { label: 'Draft', hue: 'grey' },
  sending: { label: 'Sending', hue: 'blue' },
  sent: { label: 'Sent', hue: 'green' },
  failed: { label: 'Failed', hue: 'red' },
};

export function getCampaignBadge({ status, failureReason }) {
  return failureReason === 'stopped' ? { label: 'Stopped', hue: 'orange' } : BADGE_BY_STATUS[status];
}

export function describeAudience(filter, servicesById) {
  const description = joinCaption(
    filter.birthdayThisMonth && 'Birthday this month',
    filter.noVisitDays && `No visit in ${formatCount(filter.noVisitDays, 'day')}`,
    filter.hasActiveCard && 'Has an active card',
    filter.cardEndingDays && `Card ends within ${formatCount(filter.cardEndingDays, 'day')}`,
    filter.serviceId && `Had ${servicesById[filter.serviceId]?.name ?? 'a service'}`,
  );
  return description || 'Everyone';
}

export function getCampaignTitle({ name, channel }) {
  return name || `${CHANNEL_DISPLAY[channel].label} campaign`;
}
