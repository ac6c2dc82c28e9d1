import { getPayrollId } from '../../domain/payroll/payslip.js';
import { getMonth } from '../../domain/time/days.js';
import { getDay } from '../../domain/time/zonedTime.js';

/**
 * For `listPrefetchIds`: the payroll that `writeShift` checks for a shift at `instant`. The business's time zone is not
 * loaded yet, so within hours of a month's end this names another month, which costs one more round trip.
 */
export function listShiftPayrollIds(staffId, instant) {
  return [getPayrollId(staffId, getMonth(getDay(instant, 'UTC')))];
}
