import { computePayslip, getPayrollId } from '../../domain/payroll/payslip.js';
import { getCommissionTotalsId } from '../../domain/posting/runningTotals.js';
import { listStaffConditions } from '../../domain/queryConditions.js';
import { addMonths } from '../../domain/time/days.js';
import { buildMonthShiftsQuery } from '../../domain/timekeeping/queries.js';

function buildMonthAdjustmentsQuery({ month, staffId }) {
  return { collection: 'payAdjustments', where: [['month', '==', month], ...listStaffConditions(staffId)] };
}

async function loadMemberFacts(store, member, month) {
  const previousMonth = addMonths(month, -1);
  const [payRates, payroll, totals, previousPayroll, previousTotals] = await Promise.all([
    store.get('payRates', member.id),
    store.get('payrolls', getPayrollId(member.id, month)),
    store.get('commissionTotals', getCommissionTotalsId(member.id, month)),
    store.get('payrolls', getPayrollId(member.id, previousMonth)),
    store.get('commissionTotals', getCommissionTotalsId(member.id, previousMonth)),
  ]);
  return { member, payRates, payroll, totals, previousPayroll, previousTotals };
}

/** Returns one payslip per member: the frozen record if `month` is paid, and the current figures otherwise. */
export async function loadPayslips({ store, business, now }, { members, month }) {
  const scope = { month, staffId: members.length === 1 ? members[0].id : null };
  const [shifts, payAdjustments, ...memberFacts] = await Promise.all([
    store.query(buildMonthShiftsQuery(scope)),
    store.query(buildMonthAdjustmentsQuery(scope)),
    ...members.map((member) => loadMemberFacts(store, member, month)),
  ]);

  return memberFacts.map(({ payroll, ...facts }) => {
    if (payroll) return payroll;
    const belongsToMember = (record) => record.staffId === facts.member.id;
    return computePayslip({
      ...facts,
      shifts: shifts.filter(belongsToMember),
      payAdjustments: payAdjustments.filter(belongsToMember),
      month,
      timezone: business.timezone,
      now,
    });
  });
}
