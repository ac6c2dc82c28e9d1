import { partition, pick, prop, sortBy, sumBy } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { formatMonth } from '../time/timeText.js';
import { isFlaggedShift } from '../timekeeping/shifts.js';
import { computeBasePay } from './basePay.js';

const LINE_FIELDS = ['id', 'kind', 'reason', 'amount', 'tipAmount', 'sourceMonth', 'reversesId'];

export function getPayrollId(staffId, month) {
  return `${staffId}_${month}`;
}

/**
 * Commissions are dated the day that they are posted, so they change a paid month only while it is still running.
 * The following month is unpaid until then, and takes the difference.
 */
function listLateEarningLines({ previousPayroll, previousTotals }) {
  if (!previousPayroll) return [];
  const { month: sourceMonth, paidAt: postedAfter } = previousPayroll;
  const reason = `Sales, voids and refunds after ${formatMonth(sourceMonth)} was paid`;
  const commission = (previousTotals?.commission ?? 0) - previousPayroll.commission;
  const tips = (previousTotals?.tip ?? 0) - previousPayroll.tips;
  return [
    { kind: 'late_commission', amount: commission, tipAmount: 0 },
    { kind: 'late_tips', amount: tips, tipAmount: tips },
  ]
    .filter((line) => line.amount !== 0)
    .map((line) => ({ ...line, id: line.kind, reason, sourceMonth, postedAfter, reversesId: null }));
}

/**
 * The payslip of an unpaid month. A line's `amount` is its signed effect on `payable`, and `tipAmount` is the
 * part of it that is tips.
 */
export function computePayslip(facts) {
  const { member, month, shifts, totals, payAdjustments, now } = facts;
  const basePay = computeBasePay(facts);
  const commission = totals?.commission ?? 0;
  const tips = totals?.tip ?? 0;
  const total = basePay.base + commission;

  const storedLines = sortBy(payAdjustments, prop('at'), prop('id')).map((adjustment) => pick(adjustment, LINE_FIELDS));
  const lines = [...listLateEarningLines(facts), ...storedLines];
  const [advanceLines, adjustmentLines] = partition(lines, (line) => line.kind === 'advance');
  const adjustments = sumBy(adjustmentLines, (line) => line.amount);
  const advances = negate(sumBy(advanceLines, (line) => line.amount));

  return {
    staffId: member.id,
    month,
    ...basePay,
    commission,
    total,
    tips,
    lines,
    adjustments,
    advances,
    payable: total + tips + adjustments - advances,
    flaggedShiftCount: shifts.filter((shift) => isFlaggedShift(shift, now)).length,
    paidAt: null,
  };
}

/** True for a line that the owner added, and that no other of `lines` reverses. */
export function isReversibleLine(line, lines) {
  return !line.sourceMonth && !line.reversesId && !lines.some((other) => other.reversesId === line.id);
}

export function isEmptyPayslip({ workedMs, total, tips, lines, flaggedShiftCount, paidAt }) {
  return workedMs === 0 && total === 0 && tips === 0 && lines.length === 0 && flaggedShiftCount === 0 && !paidAt;
}
