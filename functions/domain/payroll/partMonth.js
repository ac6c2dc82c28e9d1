import { prorateAmount } from '../money/arithmetic.js';
import { isEmployedOnDay } from '../staff/employment.js';
import { getMonthRange, listDays } from '../time/days.js';
import { isReversibleLine } from './payslip.js';

/**
 * The deduction that would prorate a monthly base by the calendar days of employment. Returns null when `payslip` is
 * paid or hourly, covers a whole month, or already has a deduction.
 */
export function suggestPartMonthDeduction(payslip, member) {
  const { month, payBasis, base, lines, paidAt } = payslip;
  const hasDeduction = lines.some((line) => line.kind === 'deduction' && isReversibleLine(line, lines));
  if (paidAt || payBasis !== 'monthly' || hasDeduction) return null;

  const days = listDays(getMonthRange(month));
  const employedDayCount = days.filter((day) => isEmployedOnDay(member, day)).length;
  const amount = base - prorateAmount(base, employedDayCount, days.length);
  return amount > 0 ? { amount, employedDayCount, monthDayCount: days.length } : null;
}
