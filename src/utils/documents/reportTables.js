import { sumQuantities } from '@bluebell/functions/domain/quantity';
import { partition, sum } from 'remeda';

// The tables of a report, as `{ title, note, header, rows, totalRow }`. The first column is text; the rest are numbers.

const DAY_COLUMNS = [
  { title: 'Revenue', key: 'revenue' },
  { title: 'Tax', key: 'tax', isOptional: true },
  { title: 'Courses, prepaid', key: 'cardPaid', isOptional: true },
  { title: 'Tips', key: 'tips', isOptional: true },
  { title: 'Received', key: 'received' },
  { title: 'Expenses', key: 'expenses' },
];

const BREAKDOWN_COLUMNS = [
  { title: 'Quantity', key: 'qty', isOptional: true, isQuantity: true },
  { title: 'Courses, prepaid', key: 'cardPaid', isOptional: true },
  { title: 'Amount', key: 'amount' },
];

/** An optional column is left out when every record has zero in it. */
function buildSummedTable({ title, labelTitle, columns, records }, formatAmount) {
  const shownColumns = columns.filter(({ key, isOptional }) => !isOptional || records.some((record) => record[key]));
  const formatSums = (group) =>
    shownColumns.map(({ key, isQuantity }) => {
      const values = group.map((record) => record[key]);
      return isQuantity ? sumQuantities(values) : formatAmount(sum(values));
    });
  return {
    title,
    header: [labelTitle, ...shownColumns.map((column) => column.title)],
    rows: records.map((record) => [record.label, ...formatSums([record])]),
    totalRow: ['Total', ...formatSums(records)],
  };
}

function buildFigureTable({ title, explanation, lines }, { formatAmount, formatChange }) {
  function toRow({ label, value, previousValue, percentChange, isCount }) {
    const formatValue = isCount ? String : formatAmount;
    return [
      label,
      formatValue(value),
      formatValue(previousValue),
      percentChange === null ? '' : formatChange(percentChange),
    ];
  }
  const [[totalLine], otherLines] = partition(lines, (line) => line.isTotal);
  const header = ['Figure', 'This period', 'Period before', 'Change (%)'];
  return { title, note: explanation, header, rows: otherLines.map(toRow), totalRow: totalLine && toRow(totalLine) };
}

/** `formatters` (`formatAmount`, `formatChange`, `formatDate`) decide whether cells are for reading or a spreadsheet. */
export function buildReportTables({ report, currentTotals, today }, formatters) {
  const { formatAmount, formatDate } = formatters;
  const toBreakdownTable = ({ title, rows, labelTitle = 'Name' }) =>
    buildSummedTable({ title, labelTitle, columns: BREAKDOWN_COLUMNS, records: rows }, formatAmount);
  const days = report.days.map((figures) => ({ ...figures, label: formatDate(figures.day) }));

  return {
    figureTables: Object.values(report.figureSections).map((section) => buildFigureTable(section, formatters)),
    breakdownTables: Object.values(report.breakdownSections)
      .filter(({ rows }) => rows.length > 0)
      .map(toBreakdownTable),
    currentTables: [
      toBreakdownTable({
        title: `Debts outstanding on ${formatDate(today)}`,
        labelTitle: 'Age',
        rows: currentTotals.debtAges,
      }),
      {
        title: `Stock and cards on ${formatDate(today)}`,
        header: ['Figure', 'Amount'],
        rows: [
          ['Stock value, at average cost', formatAmount(currentTotals.stockValue)],
          ['Unused card value', formatAmount(currentTotals.unusedCardValue)],
        ],
      },
    ],
    dayTable: buildSummedTable(
      { title: 'Day by day', labelTitle: 'Day', columns: DAY_COLUMNS, records: days },
      formatAmount,
    ),
  };
}
