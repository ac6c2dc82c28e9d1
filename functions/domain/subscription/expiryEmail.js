import { formatDateTime } from '../time/timeText.js';
import { formatExpiryHeadline, getCurrentPeriod } from './countdown.js';
import { isReadOnly } from './status.js';

export function composeExpiryEmail({ business, owner, now, appUrl }) {
  const headline = formatExpiryHeadline(business, now);
  const consequence = isReadOnly(business, now)
    ? `${business.name} is now read-only on Bluebell.`
    : `From ${formatDateTime(getCurrentPeriod(business).endsAt, business.timezone)}, ${business.name} will be read-only on Bluebell.`;
  const paragraphs = [
    `Hello ${owner.name},`,
    `${headline}. ${consequence}`,
    'Nothing is deleted: you can still read, print and export everything. To take bookings and payments, open Settings and choose Subscription.',
    appUrl,
  ];
  return { subject: `${business.name}: ${headline}`, text: paragraphs.join('\n\n') };
}
