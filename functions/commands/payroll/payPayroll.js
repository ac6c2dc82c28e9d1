import { planPayout } from '../../domain/payroll/payout.js';
import { getPayrollId } from '../../domain/payroll/payslip.js';
import { payPayrollSchema } from '../../domain/payroll/schemas.js';
import { getMonth } from '../../domain/time/days.js';
import { formatMonth } from '../../domain/time/timeText.js';
import { planPayrollCopy } from '../../domain/timekeeping/timesheets.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { writeTimesheets } from '../timekeeping/timesheetStore.js';
import { createPayAdjustment } from './createPayAdjustment.js';
import { listPayslipRecordIds, loadPayslip } from './loadPayslips.js';
import { postAnonymousEntries } from './postAnonymousEntries.js';

export default {
  schema: payPayrollSchema,
  permission: 'managePayroll',
  listPrefetchIds: ({ input }) => listPayslipRecordIds(input),

  async execute(context) {
    const { store, caller, input, now, today } = context;
    const { staffId, month, account, expectedPayable } = input;
    const member = await store.getRequired('staff', staffId);
    const payslip = await loadPayslip(context, { member, month });
    const { cashEntries, carryForward } = planPayout({
      payslip,
      account,
      expectedPayable,
      currentMonth: getMonth(today),
    });

    const id = getPayrollId(staffId, month);
    const label = `Payroll ${formatMonth(month)}`;
    const cashEntryIds = await postAnonymousEntries(context, { kind: 'payroll', label, cashEntries });
    const payroll = { ...payslip, id, paidAt: now, byStaffId: caller.id, account, cashEntryIds };
    store.create('payrolls', payroll);
    writeTimesheets(store, [planPayrollCopy(payroll)]);
    if (carryForward) await createPayAdjustment(context, { ...carryForward, staffId, month });
    logActivity(context, {
      action: 'payroll',
      summary: `Marked ${formatMonth(month)} paid for ${member.name}`,
      source: { kind: 'staff', id: staffId },
    });
    return { id, payable: payslip.payable };
  },
};
