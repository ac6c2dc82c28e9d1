import { partition, sumBy } from 'remeda';
import { negate, sumAmounts } from '../money/arithmetic.js';
import { getSignedAmount } from '../posting/accounts.js';
import { compareAmounts } from './mismatches.js';

/** `payAdjustments` are those of the payroll's person and month, and `cashEntries` are those that paid it. */
export function listPayrollMismatches(payroll, { payAdjustments, cashEntries }) {
  const { base, commission, total, tips, adjustments, advances, payable, lines } = payroll;
  const [advanceLines, adjustmentLines] = partition(lines, (line) => line.kind === 'advance');
  // A line with `postedAfter` is computed from the previous month's commissions, and has no adjustment record.
  const recordedLines = lines.filter((line) => !line.postedAfter);
  return [
    ...compareAmounts('total', { stored: total, expected: base + commission }),
    ...compareAmounts('adjustments', { stored: adjustments, expected: sumAmounts(adjustmentLines) }),
    ...compareAmounts('advances', { stored: advances, expected: negate(sumAmounts(advanceLines)) }),
    ...compareAmounts('lineTotals', { stored: sumAmounts(recordedLines), expected: sumAmounts(payAdjustments) }),
    ...compareAmounts('payable', { stored: payable, expected: base + commission + tips + sumAmounts(lines) }),
    ...compareAmounts('paid', { stored: Math.max(payable, 0), expected: negate(sumBy(cashEntries, getSignedAmount)) }),
  ];
}
