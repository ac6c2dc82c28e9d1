import currencyCodes from 'currency-codes';

const currenciesByCode = new Map(currencyCodes.data.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code) {
  return currenciesByCode.has(code);
}

export function listCurrencies() {
  return currencyCodes.data.map(({ code, currency }) => ({ code, name: currency }));
}

/** Reads ISO 4217, because Intl reports other decimals for 16 currencies. */
export function getCurrencyDecimals(code) {
  if (!isCurrencyCode(code)) throw new RangeError(`code must be an ISO 4217 currency, got ${code}`);
  return currenciesByCode.get(code).digits;
}
