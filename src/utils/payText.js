import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { formatExactWorkedTime } from '@bluebell/functions/domain/timekeeping/shifts';

export const PAY_LINE_LABELS = {
  bonus: 'Bonus',
  deduction: 'Deduction',
  advance: 'Advance',
  carried: 'Carried forward',
  late_base: 'Late change to base pay',
  late_commission: 'Late change to commission',
  late_tips: 'Late change to tips',
};

export function getPayLineTitle({ kind, reversesId }) {
  return reversesId ? `${PAY_LINE_LABELS[kind]} taken back` : PAY_LINE_LABELS[kind];
}

export function shouldShowTips(payslip, business) {
  return business.acceptsTips || payslip.tips !== 0;
}

export function formatPayRate({ payBasis, baseRate }, business) {
  if (baseRate === 0) return 'No base pay';
  return `${formatMoney(baseRate, business)} ${payBasis === 'hourly' ? 'an hour' : 'a month'}`;
}

/** Explains how a payslip's base pay came about. */
export function describeBasePay(payslip, business) {
  const rate = formatPayRate(payslip, business);
  if (payslip.baseRate === 0) return rate;
  if (payslip.payBasis === 'hourly') return `${formatExactWorkedTime(payslip.workedMs)} at ${rate}`;
  return payslip.base === 0 ? 'Not employed in this month' : rate;
}
