import { computeBasePay } from '../../domain/payroll/basePay.js';
import { getPayrollId } from '../../domain/payroll/payslip.js';
import { formatMonth } from '../../domain/time/timeText.js';
import { createPayAdjustment } from './createPayAdjustment.js';

/** Reads the shifts themselves, not their timesheet, so that a clock event never waits for a migration. */
async function loadBasePayFacts({ store, business }, { staffId, month }) {
  const where = [
    ['months', 'array-contains', month],
    ['staffId', '==', staffId],
  ];
  const [member, payRates, shifts] = await Promise.all([
    store.get('staff', staffId),
    store.get('payRates', staffId),
    store.query({ collection: 'timeEntries', where }),
  ]);
  return { member, payRates, shifts, month, timezone: business.timezone };
}

/**
 * For each paid month among `months`, adds the difference that `applyChange(facts)` makes to base pay to the next
 * unpaid payslip. Call it before writing the change, because it reads the previous state from the store.
 */
export async function recordLateBasePay(context, { staffId, months, cause, applyChange }) {
  const payrolls = await Promise.all(
    months.map((month) => context.store.get('payrolls', getPayrollId(staffId, month))),
  );

  for (const { month } of payrolls.filter(Boolean)) {
    const facts = await loadBasePayFacts(context, { staffId, month });
    const amount = computeBasePay(applyChange(facts)).base - computeBasePay(facts).base;
    if (amount === 0) continue;
    const reason = `${cause}, after ${formatMonth(month)} was paid`;
    await createPayAdjustment(context, { staffId, month, kind: 'late_base', amount, reason, sourceMonth: month });
  }
}
