// A receipt is plain data, `{ title, notice, facts, sections }`, which the screen, the printer and the e-mail render.
// A fact is `{ label, value }`; a section is `{ title, rows }`; a row is `{ label, caption, code, value, isTotal }`,
// plus a `source` (`{ refKind, refId }`) when it stands for another record.
import { formatMoney } from '../money/amountText.js';
import { formatDateTime } from '../time/timeText.js';

/** Skips falsy rows and empty sections, and formats each row's `amount` as its `value`. */
export function compileSections(sections, business) {
  const formatRow = ({ amount, ...row }) =>
    amount === undefined ? row : { ...row, value: formatMoney(amount, business) };
  return sections
    .map((section) => ({ ...section, rows: section.rows.filter(Boolean).map(formatRow) }))
    .filter((section) => section.rows.length > 0);
}

export function listReceiptFacts(record, { business, customerName, staffById }) {
  return [
    { label: 'Date', value: formatDateTime(record.createdAt, business.timezone) },
    { label: 'Customer', value: customerName },
    { label: 'Cashier', value: staffById[record.staffId]?.name },
  ].filter((fact) => fact.value);
}
