// A finding is `{ refKind, refId, label, mismatches, defect }`. A `defect` is null, or `{ collection, id, field,
// problem }` where `problem` is `unreadable` or `dangling`.
import { formatInvoiceTitle } from '../invoices/invoiceRecord.js';
import { formatCreditNoteTitle } from '../receipts/creditNoteReceipt.js';
import { joinCaption } from '../text.js';
import { formatDay, formatMonth } from '../time/timeText.js';
import { listUnreadableFields } from './recordShapes.js';

const DAMAGED_RECORD_LABEL = 'Damaged record';

const SUBJECT_BY_COLLECTION = {
  cards: { refKind: 'card', labelField: 'name' },
  creditNotes: { refKind: 'creditNote', labelField: 'number', formatLabel: formatCreditNoteTitle },
  customers: { refKind: 'customer', labelField: 'name' },
  dayTotals: { refKind: 'day', labelField: 'id', formatLabel: formatDay },
  invoices: { refKind: 'invoice', labelField: 'number', formatLabel: formatInvoiceTitle },
  products: { refKind: 'product', labelField: 'name' },
  vouchers: { refKind: 'voucher', labelField: 'code' },
};

/** Returns the `{ refKind, refId, label }` of a record that may be damaged. `refKind` is null when it has no screen. */
export function describeRecord(collection, record) {
  const { refKind = null, labelField, formatLabel = String } = SUBJECT_BY_COLLECTION[collection] ?? {};
  const hasLabel = labelField && !listUnreadableFields(collection, record).includes(labelField);
  return { refKind, refId: record.id, label: hasLabel ? formatLabel(record[labelField]) : DAMAGED_RECORD_LABEL };
}

/** `member` is null when their staff record is missing. */
export function describePayslip({ staffId, month }, member) {
  return { refKind: 'payslip', refId: staffId, month, label: joinCaption(member?.name, formatMonth(month)) };
}

/** Returns one finding about `subject` when it has a defect or a mismatch, and none otherwise. */
export function listFindings(subject, { mismatches = [], defect = null }) {
  return defect || mismatches.length > 0 ? [{ ...subject, mismatches, defect }] : [];
}

export function findShapeDefect(collection, record) {
  const [field] = listUnreadableFields(collection, record);
  return field ? { collection, id: record.id, field, problem: 'unreadable' } : null;
}

export function createDanglingDefect(collection, record, field) {
  return { collection, id: record.id, field, problem: 'dangling' };
}
