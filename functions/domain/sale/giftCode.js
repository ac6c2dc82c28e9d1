/** Crockford's base 32, which leaves out the letters that are misread as digits. */
export const GIFT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const GIFT_CODE_LENGTH = 12;

/** Returns the stored form, `XXXX-XXXX-XXXX`, of a code typed in any case or grouping. */
export function normalizeGiftCode(text) {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/(.{4})(?=.)/g, '$1-');
}
