// A timesheet packs a month's shifts, pay adjustments and paid payrolls into one document, so that Payroll and the
// shift table read a few documents however many records there are. Each record has two copies: one in its member's
// timesheet, which they may read, and one in a shard of the team's, whose `staffId` is null.
import { pick, times, uniqueBy } from 'remeda';

// Few enough that a year of the team's shifts is under 60 reads.
const TEAM_SHARD_COUNT = 3;

const SHIFT_FIELDS = ['clockIn', 'clockOut', 'flags', 'isRemoved'];
const ADJUSTMENT_FIELDS = ['kind', 'reason', 'amount', 'tipAmount', 'sourceMonth', 'reversesId', 'at'];
const PAYROLL_FIELDS = ['month', 'paidAt', 'commission', 'tips'];

function getMemberTimesheetId(staffId, month) {
  return `${staffId}_${month}`;
}

function getTeamTimesheetId(shardIndex, month) {
  return `team${shardIndex}_${month}`;
}

/** The ids of the timesheets that cover `month` for one member or, without a `staffId`, for everyone. */
export function listTimesheetIds({ staffId, month }) {
  if (staffId) return [getMemberTimesheetId(staffId, month)];
  return times(TEAM_SHARD_COUNT, (shardIndex) => getTeamTimesheetId(shardIndex, month));
}

/** The two timesheets that hold a member's `month`, without their content. */
export function listTimesheetHeaders({ staffId, month }) {
  return [
    { id: getMemberTimesheetId(staffId, month), staffId, month },
    { id: getTeamTimesheetId(staffId.charCodeAt(0) % TEAM_SHARD_COUNT, month), staffId: null, month },
  ];
}

function getLastEdit({ revisions }) {
  if (revisions.length === 0) return null;
  return revisions.at(-1).before ? 'corrected' : 'added';
}

/** Returns one copy for each of `shift.months`. A copy is `{ staffId, month, fields }`, for `writeTimesheets`. */
export function planShiftCopies(shift) {
  const shifts = { [shift.id]: { ...pick(shift, SHIFT_FIELDS), lastEdit: getLastEdit(shift) } };
  return shift.months.map((month) => ({ staffId: shift.staffId, month, fields: { shifts } }));
}

export function planAdjustmentCopy(adjustment) {
  const { id, staffId, month } = adjustment;
  return { staffId, month, fields: { payAdjustments: { [id]: pick(adjustment, ADJUSTMENT_FIELDS) } } };
}

export function planPayrollCopy(payroll) {
  return { staffId: payroll.staffId, month: payroll.month, fields: { payroll: pick(payroll, PAYROLL_FIELDS) } };
}

export const PLAN_COPIES_BY_COLLECTION = {
  timeEntries: planShiftCopies,
  payAdjustments: (adjustment) => [planAdjustmentCopy(adjustment)],
  payrolls: (payroll) => [planPayrollCopy(payroll)],
};

/** Returns a member's part of a timesheet, which may be absent, as `{ shifts, payAdjustments, payroll }`. */
export function unpackMemberMonth(staffId, { shifts = {}, payAdjustments = {}, payroll = null } = {}) {
  const toRecords = (fieldsById) => Object.entries(fieldsById).map(([id, fields]) => ({ ...fields, id, staffId }));
  return { shifts: toRecords(shifts), payAdjustments: toRecords(payAdjustments), payroll };
}

/** Returns each shift once, although one that spans two months is in the timesheets of both. */
export function listTimesheetShifts(timesheets) {
  const shifts = timesheets
    .flatMap((timesheet) => Object.entries(timesheet.members ?? {}))
    .flatMap(([staffId, fields]) => unpackMemberMonth(staffId, fields).shifts);
  return uniqueBy(shifts, (shift) => shift.id);
}
