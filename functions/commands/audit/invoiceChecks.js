import { fromKeys, mapToObj } from 'remeda';
import { describeRecord, listFindings } from '../../domain/audit/findings.js';
import { listInvoiceMismatches } from '../../domain/audit/invoiceInvariants.js';
import { listCounterMismatches, listNumberMismatches } from '../../domain/audit/numberInvariants.js';
import { checkRecords } from './checkRecords.js';
import { loadPage, loadPageById } from './loadPage.js';
import { scanLinkedLedgers } from './scanLedger.js';

const INVOICE_PAGE_SIZE = 150;
const NUMBER_PAGE_SIZE = 2000;
const LINKED_COLLECTIONS = ['payments', 'debtMoves', 'revenueEntries', 'creditNotes'];

export async function checkInvoices(store, cursor) {
  const collection = 'invoices';
  const page = await loadPageById(store, { collection, cursor, limit: INVOICE_PAGE_SIZE });
  const recordsByInvoiceId = mapToObj(page.records, ({ id }) => [id, fromKeys(LINKED_COLLECTIONS, () => [])]);
  const link = { collections: LINKED_COLLECTIONS, field: 'invoiceId', page };
  const ledgerFindings = await scanLinkedLedgers(store, link, (ledger, record) =>
    recordsByInvoiceId[record.invoiceId][ledger].push(record),
  );

  const listMismatches = (invoice) => listInvoiceMismatches(invoice, recordsByInvoiceId[invoice.id]);
  const findings = await checkRecords(store, { collection, records: page.records, listMismatches });
  return { page, findings: [...findings, ...ledgerFindings] };
}

/** The query skips a record whose number is unreadable, which therefore shows as a gap. `checkInvoices` names it. */
async function checkNumbers(store, cursor, collection) {
  const [cursorRecord, counter] = await Promise.all([
    store.getIfGiven(collection, cursor),
    store.get('counters', collection),
  ]);
  const page = await loadPage(store, {
    collection,
    where: [['number', '>', 0]],
    orderBy: [['number'], ['__name__']],
    startAfter: cursorRecord && [cursorRecord.number, cursorRecord.id],
    select: ['number'],
    limit: NUMBER_PAGE_SIZE,
  });

  const findings = page.records.flatMap((record, index) => {
    const mismatches = listNumberMismatches(record, page.records[index - 1] ?? cursorRecord);
    return mismatches.length > 0 ? listFindings(describeRecord(collection, record), { mismatches }) : [];
  });
  if (page.nextCursor) return { page, findings };

  const counterSubject = { refKind: 'counter', refId: collection, label: 'End of the numbering' };
  const mismatches = listCounterMismatches(counter, page.records.at(-1) ?? cursorRecord);
  return { page, findings: [...findings, ...listFindings(counterSubject, { mismatches })] };
}

export function checkInvoiceNumbers(store, cursor) {
  return checkNumbers(store, cursor, 'invoices');
}

export function checkCreditNoteNumbers(store, cursor) {
  return checkNumbers(store, cursor, 'creditNotes');
}
