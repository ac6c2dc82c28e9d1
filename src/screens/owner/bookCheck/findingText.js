import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';

const MAX_LINE_COUNT = 3;

const FIGURE_LABELS = {
  accounts: 'Cash book',
  adjustments: 'Bonuses and deductions',
  advances: 'Advances',
  balance: 'Balance',
  byItem: 'An item’s sales',
  byMethod: 'A payment method’s sales',
  byStaff: 'A person’s sales',
  cardPaid: 'Paid by course and prepaid cards',
  commission: 'Commission',
  debt: 'Debt',
  discount: 'Discount',
  expenses: 'Expenses',
  income: 'Other income',
  invoiceCount: 'Sales',
  lastNumber: 'Last number',
  lineTotals: 'Lines',
  netTotal: 'Total after refunds',
  newCustomerCount: 'New customers',
  number: 'Number',
  paid: 'Paid',
  payable: 'Payable',
  received: 'Money received',
  receivedAgainstRevenue: 'Money received against revenue',
  refunded: 'Refunded',
  returningCustomerCount: 'Returning customers',
  revenue: 'Revenue',
  sessionsLeft: 'Sessions left',
  settledTotal: 'Total against payments and debt',
  stock: 'In stock',
  stockValue: 'Stock value',
  subtotal: 'Subtotal',
  tax: 'Tax',
  tips: 'Tips',
  total: 'Total',
  totalSpent: 'Spent',
  unusedValue: 'Unused value',
  used: 'Times used',
  visits: 'Visits',
  writtenOff: 'Written off',
  wrongEntries: 'Missing or wrong entries',
};

const PROBLEM_TEXTS = {
  unreadable: 'is missing or cannot be read',
  dangling: 'points to a record that is gone',
};

export function getFindingTitle({ refKind, refId, label }) {
  return refKind === 'account' ? ACCOUNT_LABELS[refId] : label;
}

/** Returns one line per mismatch, up to `MAX_LINE_COUNT`. */
function describeMismatches(mismatches, formatMoney) {
  function describeMismatch({ figure, unit, stored, expected }) {
    const formatNumber = unit === 'money' ? formatMoney : formatQuantity;
    const formatValue = (value) => (value === null ? 'no figure' : formatNumber(value));
    return `${FIGURE_LABELS[figure] ?? figure}: ${formatValue(stored)}, but the records give ${formatValue(expected)}`;
  }

  const lines = mismatches.slice(0, MAX_LINE_COUNT).map(describeMismatch);
  if (mismatches.length > MAX_LINE_COUNT) lines.push(`and ${mismatches.length - MAX_LINE_COUNT} more`);
  return lines.join('\n');
}

/** Gives the stored names, which support needs to repair the record. */
function describeDefect({ collection, id, field, problem }) {
  return `“${field}” ${PROBLEM_TEXTS[problem]}\nRecord: ${collection}/${id}`;
}

export function describeFinding({ defect, mismatches }, formatMoney) {
  return defect ? describeDefect(defect) : describeMismatches(mismatches, formatMoney);
}
