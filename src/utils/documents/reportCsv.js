import { formatPlainAmount } from '@bluebell/functions/domain/money/amountText';
import { buildReportTables } from './reportTables';

function toCsvRows({ title, header, rows, totalRow }) {
  return [[], [title], header, ...rows, ...(totalRow ? [totalRow] : [])];
}

/** Returns what `shareCsv` takes: the report's tables, one under another. */
export function createReportCsv(content) {
  const { business, report } = content;
  const { range, previousRange } = report;
  const tables = buildReportTables(content, {
    formatAmount: (amount) => formatPlainAmount(amount, business.currency),
    formatChange: (percentChange) => percentChange,
    formatDate: (day) => day,
  });

  return {
    title: `Report ${range.fromDay} to ${range.toDay}`,
    rows: [
      ['Business', business.name],
      ['Currency', business.currency],
      ['This period', range.fromDay, range.toDay],
      ['Period before', previousRange.fromDay, previousRange.toDay],
      ...Object.values(tables).flat().flatMap(toCsvRows),
    ],
  };
}
