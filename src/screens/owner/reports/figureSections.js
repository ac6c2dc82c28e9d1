import { negate } from '@bluebell/functions/domain/money/arithmetic';
import { getPercentChange } from '@bluebell/functions/domain/reports/figures';
import { mapValues } from 'remeda';

const INVOICES_ROUTE = { name: 'Invoices' };

const getCashBookRoute = (countsAs) => ({ name: 'CashBook', params: { countsAs } });

/**
 * Each line shows the figure named `key`. `isDeducted` shows it negated; `isOptional` hides it while it is zero in
 * both periods; `route` shows its records, by default the ReportRecords screen.
 */
const FIGURE_SECTIONS = {
  profit: {
    title: 'Profit',
    lines: [
      { key: 'revenue', label: 'Revenue', route: INVOICES_ROUTE },
      { key: 'tax', label: 'Tax', isDeducted: true, isOptional: true, route: INVOICES_ROUTE },
      { key: 'otherIncome', label: 'Other income', isOptional: true, route: getCashBookRoute('income') },
      { key: 'expenses', label: 'Expenses', isDeducted: true, route: getCashBookRoute('expense') },
      { key: 'writtenOff', label: 'Debts written off', isDeducted: true, isOptional: true },
      { key: 'profit', label: 'Profit', isTotal: true, route: null },
    ],
  },
  received: {
    title: 'Revenue and money received',
    explanation:
      'Revenue counts a sale when it is made, paid or not. Money received counts payments when they come in.',
    lines: [
      { key: 'revenue', label: 'Revenue', route: INVOICES_ROUTE },
      {
        key: 'soldOnAccount',
        label: 'Sales left as debt',
        isDeducted: true,
        route: { name: 'Invoices', params: { method: 'account' } },
      },
      { key: 'debtCollected', label: 'Debts collected' },
      { key: 'tips', label: 'Tips for the team', isOptional: true },
      { key: 'received', label: 'Money received', isTotal: true },
    ],
  },
  activity: {
    title: 'Visits and sales',
    lines: [
      { key: 'visitCount', label: 'Visits', isCount: true },
      { key: 'noShowCount', label: 'No-shows', isCount: true },
      { key: 'invoiceCount', label: 'Sales', isCount: true, route: INVOICES_ROUTE },
      { key: 'averageSale', label: 'Average sale', route: INVOICES_ROUTE },
      { key: 'discount', label: 'Discounts given', isOptional: true, route: INVOICES_ROUTE },
      { key: 'cardPaid', label: 'Paid by course and prepaid cards', isOptional: true },
    ],
  },
  customers: {
    title: 'New and returning customers',
    explanation: 'A customer is new on the day of their first sale, and returning on each later day with a sale.',
    lines: [
      { key: 'newCustomerCount', label: 'New', isCount: true },
      { key: 'returningCustomerCount', label: 'Returning', isCount: true },
    ],
  },
};

/** Fills in each line's `value`, `previousValue` and `percentChange`, for the screen, the PDF and the CSV file. */
export function buildFigureSections({ figures, previousFigures }) {
  function addValues(line) {
    const [current, previous] = [figures[line.key], previousFigures[line.key]];
    const applySign = (amount) => (line.isDeducted ? negate(amount) : amount);
    return {
      route: { name: 'ReportRecords', params: { figure: line.key } },
      ...line,
      value: applySign(current),
      previousValue: applySign(previous),
      percentChange: getPercentChange(current, previous),
    };
  }

  const isShown = (line) => !line.isOptional || line.value !== 0 || line.previousValue !== 0;
  return mapValues(FIGURE_SECTIONS, (section) => ({ ...section, lines: section.lines.map(addValues).filter(isShown) }));
}
