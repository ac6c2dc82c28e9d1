import { formatPhone } from '../phone.js';

const PLACEHOLDER_PATTERN = /\{+[^{}\n]*\}+/g;

export const VOUCHER_PLACEHOLDER = '{voucher}';
export const PHONE_PLACEHOLDER = '{business_phone}';

export function getFirstName(name) {
  return name.split(/\s/)[0];
}

const GET_VALUE_BY_PLACEHOLDER = {
  '{first_name}': ({ customerName }) => getFirstName(customerName),
  '{name}': ({ customerName }) => customerName,
  '{business}': ({ business }) => business.name,
  [PHONE_PLACEHOLDER]: ({ business }) => formatPhone(business.phone, business.country),
  [VOUCHER_PLACEHOLDER]: ({ voucherCode }) => voucherCode,
};

export function findUnknownPlaceholder(text) {
  return text.match(PLACEHOLDER_PATTERN)?.find((placeholder) => !GET_VALUE_BY_PLACEHOLDER[placeholder]);
}

/** An SMS draft may still hold a subject, which is not sent. */
export function hasPlaceholder({ channel, subject, body }, placeholder) {
  const sentTexts = channel === 'sms' ? [body] : [subject, body];
  return sentTexts.some((text) => text?.includes(placeholder));
}

/** `facts` is `{ customerName, business, voucherCode }`. A placeholder that has no value stays as typed. */
export function fillPlaceholders(text, facts) {
  return text.replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => GET_VALUE_BY_PLACEHOLDER[placeholder]?.(facts) ?? placeholder,
  );
}
