import { chunk, unique } from 'remeda';
import { computePayslip, getPayrollId, isEmptyPayslip } from '../../domain/payroll/payslip.js';
import { getCommissionTotalsId } from '../../domain/posting/runningTotals.js';
import { MAX_DISJUNCTION_SIZE } from '../../domain/queryConditions.js';
import { isEmployedInMonth } from '../../domain/staff/employment.js';
import { addMonths, getMonthRange } from '../../domain/time/days.js';
import { listTimesheetIds, unpackMemberMonth } from '../../domain/timekeeping/timesheets.js';
import { assertCurrentFormat } from '../../migrations/currentFormat.js';
import { listStaff } from '../staff/listStaff.js';
import { loadTimesheetMembers } from '../timekeeping/timesheetStore.js';

/** The previous month is needed for what was earned in it after it was paid. */
function listSourceMonths(month) {
  return [month, addMonths(month, -1)];
}

/** For `listPrefetchIds`: all that `loadPayslip` reads or, without a `staffId`, the team's timesheets. */
export function listPayslipRecordIds({ staffId, month }) {
  const months = listSourceMonths(month);
  const timesheets = months.flatMap((sourceMonth) => listTimesheetIds({ staffId, month: sourceMonth }));
  if (!staffId) return { timesheets };
  return {
    timesheets,
    staff: [staffId],
    payRates: [staffId],
    payrolls: [getPayrollId(staffId, month)],
    commissionTotals: months.map((sourceMonth) => getCommissionTotalsId(staffId, sourceMonth)),
  };
}

async function loadTimesheets({ store, business }, { staffId, month }) {
  assertCurrentFormat(business);
  const [members, previousMembers] = await Promise.all(
    listSourceMonths(month).map((sourceMonth) => loadTimesheetMembers(store, { staffId, month: sourceMonth })),
  );
  return { month, members, previousMembers };
}

/** Resolves to `{ payroll }` if the month is paid, and otherwise to the records that `computePayslip` needs. */
async function loadPayFacts(store, staffId, { month, members, previousMembers }) {
  const { shifts, payAdjustments, payroll } = unpackMemberMonth(staffId, members[staffId]);
  if (payroll) return { payroll: await store.get('payrolls', getPayrollId(staffId, month)) };

  const previousPayroll = previousMembers[staffId]?.payroll;
  const [payRates, totals, previousTotals] = await Promise.all([
    store.get('payRates', staffId),
    store.get('commissionTotals', getCommissionTotalsId(staffId, month)),
    previousPayroll && store.get('commissionTotals', getCommissionTotalsId(staffId, previousPayroll.month)),
  ]);
  return { month, shifts, payAdjustments, payRates, totals, previousPayroll, previousTotals };
}

async function loadMemberPayslip({ store, business, now }, member, timesheets) {
  const { payroll, ...facts } = await loadPayFacts(store, member.id, timesheets);
  return payroll ?? computePayslip({ ...facts, member, timezone: business.timezone, now });
}

/** Resolves to the frozen record if `month` is paid, and to the current figures otherwise. */
export async function loadPayslip(context, { member, month }) {
  return loadMemberPayslip(context, member, await loadTimesheets(context, { staffId: member.id, month }));
}

/** Resolves to those of `staffIds` who have a commission or a tip in `month`, such as a void of an earlier sale. */
async function filterIdsWithCommissions(store, staffIds, month) {
  const { fromDay, toDay } = getMonthRange(month);
  const loadCommissions = (ids) =>
    store.query({
      collection: 'commissions',
      where: [
        ['staffId', 'in', ids],
        ['day', '>=', fromDay],
        ['day', '<=', toDay],
      ],
      select: ['staffId'],
    });
  const commissions = await Promise.all(chunk(staffIds, MAX_DISJUNCTION_SIZE).map(loadCommissions));
  return commissions.flat().map((commission) => commission.staffId);
}

/** Omits the month before the previous one, whose late earnings would take further reads. */
function toPreviousTimesheets({ month, previousMembers }) {
  return { month: addMonths(month, -1), members: previousMembers, previousMembers: {} };
}

async function countUnpaidMembers(context, staff, timesheets) {
  const { month, members } = timesheets;
  const unpaidStaff = staff
    .filter((member) => isEmployedInMonth(member, month) || members[member.id])
    .filter((member) => !members[member.id]?.payroll);
  const payslips = await Promise.all(unpaidStaff.map((member) => loadMemberPayslip(context, member, timesheets)));
  return payslips.filter(({ payable, flaggedShiftCount }) => payable > 0 || flaggedShiftCount > 0).length;
}

/**
 * Resolves to the `payslips` of everyone who is employed in `month` or has anything on its payslip, and
 * `previousUnpaidCount`, the number of members who are still owed pay for the month before.
 */
export async function loadTeamPayroll(context, month) {
  const { store, caller } = context;
  const timesheets = await loadTimesheets(context, { month });
  const knownIds = unique([caller.id, ...Object.keys({ ...timesheets.members, ...timesheets.previousMembers })]);
  const previousTimesheets = toPreviousTimesheets(timesheets);
  const previousUnpaidIds = knownIds.filter((id) => !previousTimesheets.members[id]?.payroll);
  // The store caches these facts, so usually nothing remains to be read after the staff query.
  const [staff] = await Promise.all([
    listStaff(store),
    ...knownIds.map((id) => loadPayFacts(store, id, timesheets)),
    ...previousUnpaidIds.map((id) => loadPayFacts(store, id, previousTimesheets)),
  ]);

  // Former members are checked together, so that their number does not multiply the reads.
  const isListed = (member) => isEmployedInMonth(member, month) || knownIds.includes(member.id);
  const otherIds = staff.filter((member) => !isListed(member)).map((member) => member.id);
  const earnerIds = await filterIdsWithCommissions(store, otherIds, month);
  const members = staff.filter((member) => isListed(member) || earnerIds.includes(member.id));

  const [previousUnpaidCount, ...payslips] = await Promise.all([
    countUnpaidMembers(context, staff, previousTimesheets),
    ...members.map((member) => loadMemberPayslip(context, member, timesheets)),
  ]);
  return {
    payslips: payslips.filter((payslip, index) => isEmployedInMonth(members[index], month) || !isEmptyPayslip(payslip)),
    previousUnpaidCount,
  };
}
