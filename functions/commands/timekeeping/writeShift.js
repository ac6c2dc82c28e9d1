import { difference } from 'remeda';
import { formatDay } from '../../domain/time/timeText.js';
import { getDay } from '../../domain/time/zonedTime.js';
import { listShiftMonths } from '../../domain/timekeeping/shifts.js';
import { planShiftCopies } from '../../domain/timekeeping/timesheets.js';
import { DELETE_FIELD } from '../../pipeline/BusinessStore.js';
import { recordLateBasePay } from '../payroll/recordLateBasePay.js';
import { writeTimesheets } from './timesheetStore.js';

/**
 * Stores `shift` and its copies in the timesheets. If that changes the pay of a month that is already paid, the
 * difference goes to the next one.
 */
export async function writeShift(context, shift) {
  const { store, business } = context;
  const { id, staffId } = shift;
  const months = listShiftMonths(shift, business.timezone);
  const removedMonths = difference(shift.months ?? [], months);
  await recordLateBasePay(context, {
    staffId,
    months: [...removedMonths, ...months],
    cause: `Shift of ${formatDay(getDay(shift.clockIn, business.timezone), 'd MMMM')}`,
    applyChange: (facts) => ({ ...facts, shifts: [...facts.shifts.filter((other) => other.id !== id), shift] }),
  });

  const record = { ...shift, months };
  const removals = removedMonths.map((month) => ({ staffId, month, fields: { shifts: { [id]: DELETE_FIELD } } }));
  store.set('timeEntries', id, record);
  writeTimesheets(store, [...planShiftCopies(record), ...removals]);
}
