import { mapToObj, mergeDeep, zip } from 'remeda';
import { describePayslip, listFindings } from '../../domain/audit/findings.js';
import { listTimesheetMismatches } from '../../domain/audit/timesheetInvariants.js';
import { hasCurrentFormat } from '../../domain/business/dataFormat.js';
import { listTimesheetHeaders, PLAN_COPIES_BY_COLLECTION } from '../../domain/timekeeping/timesheets.js';
import { loadPageById } from './loadPage.js';
import { scanLedger } from './scanLedger.js';

// A page scans every shift that its members have ever had.
const STAFF_PAGE_SIZE = 2;
const MIN_MONTH = '0000-01';
const MAX_MONTH = '9999-12';

/** Resolves to a member's `{ month: fields }` from their own timesheets, and the same from the team's. */
function loadStoredTimesheets(store, staffId) {
  const [firstHeaders, lastHeaders] = [MIN_MONTH, MAX_MONTH].map((month) => listTimesheetHeaders({ staffId, month }));
  async function loadRange([first, last]) {
    const where = [
      ['__name__', '>=', first.id],
      ['__name__', '<=', last.id],
    ];
    const timesheets = await store.query({ collection: 'timesheets', where });
    return mapToObj(timesheets, ({ id, members }) => [id.slice(-MIN_MONTH.length), members?.[staffId] ?? {}]);
  }
  return Promise.all(zip(firstHeaders, lastHeaders).map(loadRange));
}

/** Resolves to a member's `{ month: fields }` from the records themselves, and to findings about damaged records. */
async function rebuildTimesheets(store, staffId) {
  const rebuiltByMonth = {};
  function addCopy({ month, fields }) {
    rebuiltByMonth[month] = mergeDeep(rebuiltByMonth[month] ?? {}, fields);
  }
  function scanCollection([collection, planCopies]) {
    const addRecord = (record) => planCopies(record).forEach(addCopy);
    return scanLedger(store, { collection, where: [['staffId', '==', staffId]] }, { addRecord });
  }
  const findingLists = await Promise.all(Object.entries(PLAN_COPIES_BY_COLLECTION).map(scanCollection));
  return { rebuiltByMonth, recordFindings: findingLists.flat() };
}

async function checkMemberTimesheets(store, member) {
  const staffId = member.id;
  const [[ownByMonth, teamByMonth], { rebuiltByMonth, recordFindings }] = await Promise.all([
    loadStoredTimesheets(store, staffId),
    rebuildTimesheets(store, staffId),
  ]);
  const monthFindings = Object.keys({ ...ownByMonth, ...teamByMonth, ...rebuiltByMonth }).flatMap((month) =>
    listFindings(describePayslip({ staffId, month }, member), {
      mismatches: listTimesheetMismatches([ownByMonth[month], teamByMonth[month]], rebuiltByMonth[month]),
    }),
  );
  return [...monthFindings, ...recordFindings];
}

export async function checkTimesheets(store, cursor) {
  const page = await loadPageById(store, { collection: 'staff', cursor, limit: STAFF_PAGE_SIZE });
  // Until the migration, the timesheets are incomplete and nothing reads them.
  if (!hasCurrentFormat(await store.getBusiness())) return { page, findings: [] };

  const findingLists = await Promise.all(page.records.map((member) => checkMemberTimesheets(store, member)));
  return { page, findings: findingLists.flat() };
}
