import { parseScaledDecimal } from '../decimalText.js';
import { getCurrencyDecimals } from './currency.js';

// Constructing an Intl.NumberFormat is about 50 times slower than using one.
const formatterCache = new Map();

function getFormatter({ currency, country }) {
  const cacheKey = `${currency}/${country}`;
  if (!formatterCache.has(cacheKey)) {
    const decimals = getCurrencyDecimals(currency);
    const options = { style: 'currency', currency, minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    formatterCache.set(cacheKey, new Intl.NumberFormat(`en-${country}`, options));
  }
  return formatterCache.get(cacheKey);
}

export function toMajorUnits(amount, currency) {
  return amount / 10 ** getCurrencyDecimals(currency);
}

/** Returns minor units, or NaN when `text` is not an unambiguous amount in `currency`. */
export function parseAmount(text, currency) {
  return parseScaledDecimal(text, getCurrencyDecimals(currency));
}

/** Formats without symbol or grouping, for inputs and CSV cells. `parseAmount` is its inverse. */
export function formatPlainAmount(amount, currency) {
  return toMajorUnits(amount, currency).toFixed(getCurrencyDecimals(currency));
}

export function formatMoney(amount, business) {
  const text = getFormatter(business).format(toMajorUnits(Math.abs(amount), business.currency));
  return amount < 0 ? `−${text}` : text;
}

export function formatSignedMoney(amount, business) {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, business)}`;
}

/** Strips the digits from a formatted zero, because Hermes on iOS lacks `formatToParts`. */
export function getCurrencySymbol(business) {
  return getFormatter(business)
    .format(0)
    .replace(/0([.,]0+)?/, '')
    .trim();
}
