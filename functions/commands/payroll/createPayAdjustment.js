import { getPayrollId } from '../../domain/payroll/payslip.js';
import { addMonths } from '../../domain/time/days.js';
import { planAdjustmentCopy } from '../../domain/timekeeping/timesheets.js';
import { writeTimesheets } from '../timekeeping/timesheetStore.js';

const ADJUSTMENT_DEFAULTS = { tipAmount: 0, sourceMonth: null, reversesId: null, account: null, cashEntryIds: [] };

async function findUnpaidMonth(store, staffId, fromMonth) {
  let month = fromMonth;
  while (await store.get('payrolls', getPayrollId(staffId, month))) month = addMonths(month, 1);
  return month;
}

/** Adds a line to the payslip of `adjustment.month`, or to the next unpaid one. Returns its `{ id, month }`. */
export async function createPayAdjustment({ store, caller, now, today }, adjustment) {
  const month = await findUnpaidMonth(store, adjustment.staffId, adjustment.month);
  const record = { ...ADJUSTMENT_DEFAULTS, ...adjustment, month, byStaffId: caller.id, at: now, day: today };
  const id = store.create('payAdjustments', record);
  writeTimesheets(store, [planAdjustmentCopy({ ...record, id })]);
  return { id, month };
}
