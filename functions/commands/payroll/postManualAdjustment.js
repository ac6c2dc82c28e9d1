import { formatSignedMoney } from '../../domain/money/amountText.js';
import { negate } from '../../domain/money/arithmetic.js';
import { createSalaryEntry } from '../../domain/payroll/payout.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { createPayAdjustment } from './createPayAdjustment.js';
import { postAnonymousEntries } from './postAnonymousEntries.js';

function postAdvance(context, { amount, account, reversesId }) {
  const label = reversesId ? 'Salary advance returned' : 'Salary advance';
  const cashEntries = [createSalaryEntry(negate(amount), account)];
  return postAnonymousEntries(context, { kind: 'advance', label, cashEntries });
}

/** Stores and logs a bonus, deduction or advance, or its reversal. Only an advance moves money immediately. */
export async function postManualAdjustment(context, member, adjustment) {
  const { kind, amount, reason, reversesId } = adjustment;
  const cashEntryIds = kind === 'advance' ? await postAdvance(context, adjustment) : [];

  const amountText = formatSignedMoney(amount, context.business);
  logActivity(context, {
    action: 'payroll',
    summary: `${member.name}: ${kind} ${reversesId ? 'taken back' : 'recorded'}, ${amountText} on the payslip`,
    reason,
    source: { kind: 'staff', id: member.id },
  });
  return createPayAdjustment(context, { ...adjustment, cashEntryIds });
}
