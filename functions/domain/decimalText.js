const UNGROUPED_DIGITS = /^\d*$/;
// Groups of two are allowed before the last, as in the Indian 12,34,567.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,\s'’])(\d{2,3}\1)*\d{3}$/;
const TRAILING_FRACTION = /^(.*)([.,])(\d*)$/;

function splitFraction(text, decimals) {
  const [, integerText, mark, fractionText] = TRAILING_FRACTION.exec(text) ?? [];
  const isDecimalMark = mark && !integerText.includes(mark) && fractionText.length <= decimals;
  return isDecimalMark ? { integerText, fractionText } : { integerText: text, fractionText: '' };
}

/**
 * Parses an unsigned number as typed in any locale, and returns it multiplied by 10^decimals, or NaN.
 * A lone point or comma is the decimal mark when the digits after it fit `decimals`, else a group separator.
 */
export function parseScaledDecimal(text, decimals) {
  if (!/\d/.test(text)) return NaN;
  const { integerText, fractionText } = splitFraction(text.trim(), decimals);
  if (!UNGROUPED_DIGITS.test(integerText) && !GROUPED_DIGITS.test(integerText)) return NaN;
  const scaledValue = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(decimals, '0'));
  return Number.isSafeInteger(scaledValue) ? scaledValue : NaN;
}

export function parseDecimal(text, decimals) {
  return parseScaledDecimal(text, decimals) / 10 ** decimals;
}
