import { indexBy } from 'remeda';
import { listDayMismatches } from '../../domain/audit/dayInvariants.js';
import { DAY_TOTAL_LEDGERS, sumDayTotals } from '../../domain/posting/dayTotals.js';
import { checkRecords } from './checkRecords.js';
import { loadPageById } from './loadPage.js';
import { buildRangeQuery, scanLedger } from './scanLedger.js';

const DAY_PAGE_SIZE = 14;

export async function checkDays(store, cursor) {
  const collection = 'dayTotals';
  const page = await loadPageById(store, { collection, cursor, limit: DAY_PAGE_SIZE });
  const rebuiltByDay = {};
  function sumLedger(ledger) {
    const addRecord = (record) => sumDayTotals({ [ledger]: [record] }, rebuiltByDay);
    return scanLedger(store, buildRangeQuery(ledger, 'day', page), { addRecord });
  }
  const ledgerFindings = (await Promise.all(DAY_TOTAL_LEDGERS.map(sumLedger))).flat();

  // A day that has ledger records but no stored totals is compared as if they were empty.
  const storedByDay = indexBy(page.records, (totals) => totals.id);
  const days = Object.keys({ ...storedByDay, ...rebuiltByDay }).sort();
  const findings = await checkRecords(store, {
    collection,
    records: days.map((day) => storedByDay[day] ?? { id: day }),
    listMismatches: (totals) => listDayMismatches(totals, rebuiltByDay[totals.id] ?? {}),
  });
  return { page, findings: [...findings, ...ledgerFindings] };
}
