import { indexBy } from 'remeda';
import { listEarningMismatches } from '../../domain/audit/balanceInvariants.js';
import { listPayrollMismatches } from '../../domain/audit/payrollInvariants.js';
import { getCommissionTotalsId, sumRunningTotals } from '../../domain/posting/runningTotals.js';
import { joinCaption } from '../../domain/text.js';
import { formatMonth } from '../../domain/time/timeText.js';
import { loadPageById, scanLinkedRecords } from './pagedReads.js';

// A page scans every commission that its members have ever earned.
const STAFF_PAGE_SIZE = 2;
const PAYROLL_PAGE_SIZE = 50;
const MIN_MONTH = '0000-01';
const MAX_MONTH = '9999-12';

function createPayslipComparison({ member, month, mismatches }) {
  return {
    refKind: 'payslip',
    refId: member.id,
    month,
    label: joinCaption(member.name, formatMonth(month)),
    mismatches,
  };
}

async function compareEarnings(store, member) {
  const rebuiltTotals = { commissionTotals: {} };
  const [storedTotals] = await Promise.all([
    store.query({
      collection: 'commissionTotals',
      where: [
        ['__name__', '>=', getCommissionTotalsId(member.id, MIN_MONTH)],
        ['__name__', '<=', getCommissionTotalsId(member.id, MAX_MONTH)],
      ],
    }),
    scanLinkedRecords(store, { collection: 'commissions', field: 'staffId', parents: [member] }, (commissions) =>
      sumRunningTotals({ commissions }, rebuiltTotals),
    ),
  ]);

  const storedById = indexBy(storedTotals, (totals) => totals.id);
  const rebuiltById = rebuiltTotals.commissionTotals;
  return Object.keys({ ...storedById, ...rebuiltById }).map((id) =>
    createPayslipComparison({
      member,
      month: id.slice(-MIN_MONTH.length),
      mismatches: listEarningMismatches(storedById[id], rebuiltById[id]),
    }),
  );
}

export async function checkEarnings(store, cursor) {
  const page = await loadPageById(store, { collection: 'staff', cursor, limit: STAFF_PAGE_SIZE });
  const comparisonLists = await Promise.all(page.records.map((member) => compareEarnings(store, member)));
  return { page, comparisons: comparisonLists.flat() };
}

async function comparePayroll(store, payroll) {
  const { staffId, month, cashEntryIds } = payroll;
  const where = [
    ['month', '==', month],
    ['staffId', '==', staffId],
  ];
  const [member, payAdjustments, ...cashEntries] = await Promise.all([
    store.getRequired('staff', staffId),
    store.query({ collection: 'payAdjustments', where }),
    ...cashEntryIds.map((id) => store.get('cashEntries', id)),
  ]);
  const mismatches = listPayrollMismatches(payroll, { payAdjustments, cashEntries: cashEntries.filter(Boolean) });
  return createPayslipComparison({ member, month, mismatches });
}

export async function checkPayrolls(store, cursor) {
  const page = await loadPageById(store, { collection: 'payrolls', cursor, limit: PAYROLL_PAGE_SIZE });
  return { page, comparisons: await Promise.all(page.records.map((payroll) => comparePayroll(store, payroll))) };
}
