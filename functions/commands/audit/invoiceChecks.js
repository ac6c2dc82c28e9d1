import { fromKeys, mapToObj } from 'remeda';
import { listInvoiceMismatches } from '../../domain/audit/invoiceInvariants.js';
import { listCounterMismatches, listNumberMismatches } from '../../domain/audit/numberInvariants.js';
import { formatInvoiceTitle } from '../../domain/invoices/invoiceRecord.js';
import { formatCreditNoteTitle } from '../../domain/receipts/creditNoteReceipt.js';
import { loadPage, loadPageById, scanLinkedRecords } from './pagedReads.js';

const INVOICE_PAGE_SIZE = 150;
const NUMBER_PAGE_SIZE = 2000;
const LINKED_COLLECTIONS = ['payments', 'debtMoves', 'revenueEntries', 'creditNotes'];

export async function checkInvoices(store, cursor) {
  const page = await loadPageById(store, { collection: 'invoices', cursor, limit: INVOICE_PAGE_SIZE });
  const recordsByInvoiceId = mapToObj(page.records, ({ id }) => [id, fromKeys(LINKED_COLLECTIONS, () => [])]);
  await Promise.all(
    LINKED_COLLECTIONS.map((collection) =>
      scanLinkedRecords(store, { collection, field: 'invoiceId', parents: page.records }, (records) =>
        records.forEach((record) => recordsByInvoiceId[record.invoiceId][collection].push(record)),
      ),
    ),
  );

  const comparisons = page.records.map((invoice) => ({
    refKind: 'invoice',
    refId: invoice.id,
    label: formatInvoiceTitle(invoice.number),
    mismatches: listInvoiceMismatches(invoice, recordsByInvoiceId[invoice.id]),
  }));
  return { page, comparisons };
}

async function checkNumbers(store, cursor, { collection, refKind, formatTitle }) {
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

  const comparisons = page.records.map((record, index) => ({
    refKind,
    refId: record.id,
    label: formatTitle(record.number),
    mismatches: listNumberMismatches(record, page.records[index - 1] ?? cursorRecord),
  }));
  if (!page.nextCursor) {
    comparisons.push({
      refKind: 'counter',
      refId: collection,
      label: 'End of the numbering',
      mismatches: listCounterMismatches(counter, page.records.at(-1) ?? cursorRecord),
    });
  }
  return { page, comparisons };
}

export function checkInvoiceNumbers(store, cursor) {
  return checkNumbers(store, cursor, { collection: 'invoices', refKind: 'invoice', formatTitle: formatInvoiceTitle });
}

export function checkCreditNoteNumbers(store, cursor) {
  const sequence = { collection: 'creditNotes', refKind: 'creditNote', formatTitle: formatCreditNoteTitle };
  return checkNumbers(store, cursor, sequence);
}
