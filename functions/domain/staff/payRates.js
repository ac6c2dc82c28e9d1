import { isDeepEqual, pick } from 'remeda';

const DEFAULT_RATE = { payBasis: 'monthly', baseRate: 0 };
export const DEFAULT_COMMISSION_RATES = { service: null, product: null, card: null };

/** Returns the `{ payBasis, baseRate }` in force in `month`. `payRates` is null until pay has been set. */
export function getRateInMonth(payRates, month) {
  const rate = payRates?.rates.findLast(({ fromMonth }) => fromMonth <= month);
  return pick(rate ?? DEFAULT_RATE, ['payBasis', 'baseRate']);
}

function planRates({ existing, input, currentMonth }) {
  const rates = existing?.rates ?? [];
  const fromMonth = input.rateFrom ?? currentMonth;
  const currentRate = getRateInMonth(existing, currentMonth);
  const rate = { payBasis: input.payBasis ?? currentRate.payBasis, baseRate: input.baseRate ?? currentRate.baseRate };

  // Resending the current rate must not cancel a raise that starts in a later month.
  if (!input.rateFrom && isDeepEqual(rate, currentRate)) return rates;
  return [...rates.filter((earlierRate) => earlierRate.fromMonth < fromMonth), { fromMonth, ...rate }];
}

/** Returns the `payRates` record after a `saveStaff` input. A rate applies from `input.rateFrom` onwards. */
export function planPayRates({ existing, input, currentMonth }) {
  return {
    rates: planRates({ existing, input, currentMonth }),
    commissionRates: { ...DEFAULT_COMMISSION_RATES, ...existing?.commissionRates, ...input.commissionRates },
  };
}

export function hasPayChanged(existing, payRates) {
  const { rates = [], commissionRates = DEFAULT_COMMISSION_RATES } = existing ?? {};
  return !isDeepEqual({ rates, commissionRates }, payRates);
}
