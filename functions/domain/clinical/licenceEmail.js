import { formatDay } from '../time/timeText.js';
import { formatLicenceExpiry } from './licenceStatus.js';

export function composeLicenceEmail({ business, owner, doctor, licence, today, appUrl }) {
  const paragraphs = [
    `Hello ${owner.name},`,
    `The licence of ${doctor.name} (${licence.number}, ${licence.issuer}) is valid through ${formatDay(licence.expiresAt)}. After that day, clinical services cannot be booked with, completed by or sold under them.`,
    'Once it is renewed, open Practitioners in Bluebell and enter the new date.',
    appUrl,
  ];
  return {
    subject: `${business.name}: the licence of ${doctor.name} ${formatLicenceExpiry(licence, today)}`,
    text: paragraphs.join('\n\n'),
  };
}
