import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { emailSchema } from '../fieldSchemas.js';
import { getSubscriptionStatus } from '../subscription/status.js';

export const MAX_SMS_LENGTH = 320;
export const ADDRESS_FIELD_BY_CHANNEL = { email: 'email', sms: 'phone' };

export function getAddress(person, channel) {
  return person[ADDRESS_FIELD_BY_CHANNEL[channel]];
}

/** Countries can share a calling code, so the code decides only for a number that no country claims. */
function isDomestic(phoneNumber, country) {
  if (phoneNumber.country) return phoneNumber.country === country;
  return phoneNumber.countryCallingCode === getCountryCallingCode(country);
}

/** Returns why `person` cannot be reached on `channel` (`no_address`, `foreign_number`), or null. */
export function findContactProblem(person, { channel, business, now }) {
  if (channel === 'email') return emailSchema.safeParse(person.email).success ? null : 'no_address';

  const phoneNumber = parsePhoneNumberFromString(person.phone ?? '');
  if (!phoneNumber?.isPossible()) return 'no_address';
  const isTrial = getSubscriptionStatus(business, now) === 'trial';
  return isTrial && !isDomestic(phoneNumber, business.country) ? 'foreign_number' : null;
}
