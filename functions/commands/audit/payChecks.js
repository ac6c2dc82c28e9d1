import { indexBy } from 'remeda';
import { listEarningMismatches } from '../../domain/audit/balanceInvariants.js';
import { describePayslip, describeRecord } from '../../domain/audit/findings.js';
import { listPayrollMismatches } from '../../domain/audit/payrollInvariants.js';
import { listUnreadableFields } from '../../domain/audit/recordShapes.js';
import { parseCommissionTotalsId, sumRunningTotals } from '../../domain/posting/runningTotals.js';
import { checkRecords } from './checkRecords.js';
import { loadPageById } from './loadPage.js';
import { scanLedger } from './scanLedger.js';

// Each record of a page is one person's month, whose commissions are scanned.
const EARNINGS_PAGE_SIZE = 12;
const PAYROLL_PAGE_SIZE = 50;

async function describePayslipRecord(store, collection, record) {
  const isIdentified = !listUnreadableFields(collection, record).some((field) => ['staffId', 'month'].includes(field));
  if (!isIdentified) return describeRecord(collection, record);
  return describePayslip(record, await store.get('staff', record.staffId));
}

function checkPayslipRecords(store, options) {
  const describeSubject = (collection, record) => describePayslipRecord(store, collection, record);
  return checkRecords(store, { ...options, describeSubject });
}

/** Returns the `[staffId, day]` that sorts at or after every commission of a `commissionTotals` record. */
function toCommissionCursor(totalsId) {
  const { staffId, month } = parseCommissionTotalsId(totalsId);
  return [staffId, `${month}-31`];
}

export async function checkEarnings(store, cursor) {
  const collection = 'commissionTotals';
  const page = await loadPageById(store, { collection, cursor, limit: EARNINGS_PAGE_SIZE });
  const rebuiltById = {};
  // The ranges of consecutive pages touch and the outer ends are open, so a month without totals is rebuilt too.
  const commissionsQuery = {
    collection: 'commissions',
    orderBy: [['staffId'], ['day']],
    startAfter: page.cursor && toCommissionCursor(page.cursor),
    endAt: page.nextCursor && toCommissionCursor(page.nextCursor),
  };
  const addRecord = (commission) => sumRunningTotals({ commissions: [commission] }, { [collection]: rebuiltById });
  const ledgerFindings = await scanLedger(store, commissionsQuery, { addRecord });

  const storedById = indexBy(page.records, (totals) => totals.id);
  const ids = Object.keys({ ...storedById, ...rebuiltById });
  const findings = await checkPayslipRecords(store, {
    collection,
    records: ids.map((id) => ({ ...storedById[id], ...parseCommissionTotalsId(id), id })),
    listMismatches: (totals) => listEarningMismatches(totals, rebuiltById[totals.id]),
  });
  return { page, findings: [...findings, ...ledgerFindings] };
}

export async function checkPayrolls(store, cursor) {
  const adjustmentFindings = [];
  async function listMismatches(payroll) {
    const where = [
      ['month', '==', payroll.month],
      ['staffId', '==', payroll.staffId],
    ];
    const payAdjustments = [];
    const addRecord = (adjustment) => payAdjustments.push(adjustment);
    const [damagedAdjustments, ...cashEntries] = await Promise.all([
      scanLedger(store, { collection: 'payAdjustments', where }, { addRecord }),
      ...payroll.cashEntryIds.map((id) => store.get('cashEntries', id)),
    ]);
    adjustmentFindings.push(...damagedAdjustments);
    return listPayrollMismatches(payroll, { payAdjustments, cashEntries });
  }

  const collection = 'payrolls';
  const page = await loadPageById(store, { collection, cursor, limit: PAYROLL_PAGE_SIZE });
  const findings = await checkPayslipRecords(store, { collection, records: page.records, listMismatches });
  return { page, findings: [...findings, ...adjustmentFindings] };
}
