import { formatPhone } from '../phone.js';

export function listBusinessDetails(business) {
  return [business.address, formatPhone(business.phone, business.country)].filter(Boolean);
}

/** The business's name, address and phone, one per line. */
export function formatEmailFooter(business) {
  return [business.name, ...listBusinessDetails(business)].join('\n');
}
