import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { Refusal } from './refusal.js';

/** Returns the E.164 form of `text` as dialled from `country`, or null when it is not a possible number. */
export function parsePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Returns `fields` with its `phone`, if it has one, in E.164. */
export function normalizePhoneField(fields, country) {
  if (!fields.phone) return fields;
  const phone = parsePhone(fields.phone, country);
  if (!phone) throw new Refusal('invalid_phone', { field: 'phone' });
  return { ...fields, phone };
}

/** National format for numbers in `country`, international for the rest. */
export function formatPhone(phone, country) {
  if (!phone) return '';
  const phoneNumber = parsePhoneNumberFromString(phone, country);
  if (!phoneNumber) return phone;
  const nationalText = phoneNumber.formatNational();
  return parsePhone(nationalText, country) === phoneNumber.number ? nationalText : phoneNumber.formatInternational();
}

/** A business's country decides how its phone numbers are parsed, so it must have a numbering plan. */
export function isCountryCode(code) {
  return isSupportedCountry(code);
}
