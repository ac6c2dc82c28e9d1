import { isDeepEqual } from 'remeda';
import { prorateAmount } from '../money/arithmetic.js';
import { isEmployedInMonth } from '../staff/employment.js';
import { getRateInMonth } from '../staff/payRates.js';
import { getMonthRange, listMonths } from '../time/days.js';
import { HOUR_MS } from '../time/durations.js';
import { sumWorkedMs } from '../timekeeping/shifts.js';

function getPayTerms({ member, payRates }, month) {
  return { ...getRateInMonth(payRates, month), isEmployed: isEmployedInMonth(member, month) };
}

/** Hourly pay sums the month's time first and rounds once. */
export function computeBasePay({ member, payRates, shifts, month, timezone }) {
  const { payBasis, baseRate, isEmployed } = getPayTerms({ member, payRates }, month);
  const workedMs = sumWorkedMs(shifts, getMonthRange(month), timezone);
  const monthlyBase = isEmployed ? baseRate : 0;
  const base = payBasis === 'hourly' ? prorateAmount(baseRate, workedMs, HOUR_MS) : monthlyBase;
  return { payBasis, baseRate, workedMs, hours: workedMs / HOUR_MS, base };
}

/** The months up to `currentMonth` whose rate or employment differs between two `{ member, payRates }` states. */
export function listMonthsWithChangedTerms({ before, after, currentMonth }) {
  const rateMonths = [before, after].flatMap(({ payRates }) => payRates?.rates ?? []).map((rate) => rate.fromMonth);
  const [firstMonth = currentMonth] = rateMonths.sort();
  return listMonths(firstMonth, currentMonth).filter(
    (month) => !isDeepEqual(getPayTerms(before, month), getPayTerms(after, month)),
  );
}
