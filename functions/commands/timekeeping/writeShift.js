import { unique } from 'remeda';
import { formatDay } from '../../domain/time/timeText.js';
import { getDay } from '../../domain/time/zonedTime.js';
import { listShiftMonths } from '../../domain/timekeeping/shifts.js';
import { recordLateBasePay } from '../payroll/recordLateBasePay.js';

/** Stores `shift`. If that changes the pay of a month that is already paid, the difference goes to the next one. */
export async function writeShift(context, shift) {
  const { store, business } = context;
  const months = listShiftMonths(shift, business.timezone);
  await recordLateBasePay(context, {
    staffId: shift.staffId,
    months: unique([...(shift.months ?? []), ...months]),
    cause: `Shift of ${formatDay(getDay(shift.clockIn, business.timezone), 'd MMMM')}`,
    applyChange: (facts) => ({ ...facts, shifts: [...facts.shifts.filter(({ id }) => id !== shift.id), shift] }),
  });
  store.set('timeEntries', shift.id, { ...shift, months });
}
