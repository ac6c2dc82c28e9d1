import { sumBy } from 'remeda';
import { scaleAmount } from './arithmetic.js';
import { HOUR_MS, shiftMonth } from './calendar.js';

const NO_EARNINGS = { amount: 0, tips: 0 };

/** Adds to the first unpaid month from `fromMonth` on, and returns it. `tips` is the part of `amount` that is tips. */
export function addEarnings(member, fromMonth, { amount, tips = 0 }) {
  let month = fromMonth;
  while (member.payrollsByMonth[month]) month = shiftMonth(month, 1);
  const earnings = member.earningsByMonth[month] ?? NO_EARNINGS;
  member.earningsByMonth[month] = { amount: earnings.amount + amount, tips: earnings.tips + tips };
  return month;
}

export function listShifts(state, staffId) {
  return Object.values(state.shifts).filter((shift) => shift.staffId === staffId && !shift.isRemoved);
}

export function getTimeInMonth(state, { clockIn, clockOut }, month) {
  const { start, end } = state.calendar.getMonthBounds(month);
  return Math.max(0, Math.min(clockOut, end) - Math.max(clockIn, start));
}

function computeBasePay(state, member, month) {
  const rate = member.rates.findLast(({ rateFrom }) => rateFrom <= month);
  if (!rate) return 0;
  if (rate.payBasis === 'hourly') {
    const shifts = listShifts(state, member.id).filter((shift) => shift.clockOut && !shift.isFlagged);
    const workedMs = sumBy(shifts, (shift) => getTimeInMonth(state, shift, month));
    return scaleAmount(rate.baseRate, workedMs, HOUR_MS);
  }
  const isAbsent = member.absences.some(
    ({ lastMonth, returnMonth }) => lastMonth < month && (!returnMonth || month < returnMonth),
  );
  return isAbsent ? 0 : rate.baseRate;
}

export function getPayslip(state, member, month) {
  if (member.payrollsByMonth[month]) return member.payrollsByMonth[month];
  const { amount, tips } = member.earningsByMonth[month] ?? NO_EARNINGS;
  const base = computeBasePay(state, member, month);
  return { base, tips, payable: base + amount };
}

/** After a change of shifts or pay terms, carries each paid month's difference in base pay to an unpaid month. */
export function settleBasePay(state, staffId) {
  const member = state.staff[staffId];
  for (const [month, payroll] of Object.entries(member.payrollsByMonth)) {
    const base = computeBasePay(state, member, month);
    addEarnings(member, month, { amount: base - payroll.settledBase });
    payroll.settledBase = base;
  }
}
