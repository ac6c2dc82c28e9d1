import { sumBy } from 'remeda';
import { SYSTEM_CATEGORIES } from '../cashBook/categories.js';
import { negate } from '../money/arithmetic.js';
import { toTypeAndAmount } from '../posting/accounts.js';
import { Refusal } from '../refusal.js';
import { formatMonth } from '../time/timeText.js';

/** `paidAmount` is positive when money leaves `account`. */
export function createSalaryEntry(paidAmount, account) {
  return { ...toTypeAndAmount(negate(paidAmount)), account, category: SYSTEM_CATEGORIES.salary, countsAs: 'expense' };
}

function createTipsEntry(paidAmount, account) {
  return { ...toTypeAndAmount(negate(paidAmount)), account, category: SYSTEM_CATEGORIES.tipsPaid, countsAs: 'neither' };
}

function assertPayable({ payslip, expectedPayable, currentMonth }) {
  const { paidAt, month, flaggedShiftCount, payable } = payslip;
  if (paidAt) throw new Refusal('payroll_already_paid');
  if (month > currentMonth) throw new Refusal('payroll_month_not_started');
  if (flaggedShiftCount > 0) throw new Refusal('payroll_has_flagged_shifts', { flaggedShiftCount });
  if ((expectedPayable ?? payable) !== payable) throw new Refusal('payable_changed', { payable });
}

/**
 * Returns the cash entries that pay `payslip`, or for a negative payable the adjustment that carries it forward.
 * When tips cover an advance larger than the salary, the salary entry is money in: the advance overstated the expense.
 */
export function planPayout({ payslip, account, expectedPayable, currentMonth }) {
  assertPayable({ payslip, expectedPayable, currentMonth });
  const { payable, month } = payslip;
  const tipAmount = payslip.tips + sumBy(payslip.lines, (line) => line.tipAmount);

  if (payable < 0) {
    const reason = `${formatMonth(month)} ended below zero`;
    return {
      cashEntries: [],
      carryForward: { kind: 'carried', amount: payable, tipAmount, reason, sourceMonth: month },
    };
  }
  const cashEntries = [createSalaryEntry(payable - tipAmount, account), createTipsEntry(tipAmount, account)];
  return { cashEntries: cashEntries.filter((entry) => entry.amount > 0), carryForward: null };
}
