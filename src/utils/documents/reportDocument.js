import { markup } from '@bluebell/functions/domain/html';
import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { formatDay, formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { createDocument } from './documentPage';
import { renderTable } from './documentTable';
import { renderRevenueChart } from './reportChart';
import { buildReportTables } from './reportTables';

const STYLES = markup`
  <style>
    table { font-size: 0.9em; }
    .keep-together th.numeric { width: 20%; }
    .day-table { break-before: page; }
    .day-table table { font-size: 0.75em; white-space: nowrap; }
  </style>`;

function formatPercentChange(percentChange) {
  if (percentChange === 0) return '0';
  return `${percentChange > 0 ? '+' : '−'}${Math.abs(percentChange).toLocaleString('en')}`;
}

function renderSection({ title, note, header, rows, totalRow }, className) {
  const columns = header.map((columnTitle, index) => ({ title: columnTitle, isNumeric: index > 0 }));
  return markup`
    <section class="${className}">
      <h2>${title}</h2>
      ${note && markup`<p class="muted">${note}</p>`}
      ${renderTable({ columns, rows, totalRow })}
    </section>`;
}

export function createReportDocument(content) {
  const { business, today, report } = content;
  const { figureTables, breakdownTables, currentTables, dayTable } = buildReportTables(content, {
    formatAmount: (amount) => formatMoney(amount, business),
    formatChange: formatPercentChange,
    formatDate: (day) => formatDay(day, 'd MMM yyyy'),
  });

  const notes = [
    `Amounts in ${business.currency}. Prepared on ${formatDay(today)}. The period before is ${formatDayRange(report.previousRange)}.`,
    'Revenue is net of voids and refunds, each on the day it was made.',
    'A course or prepaid card is revenue when it is sold; what it later pays for is shown beside revenue.',
  ];
  const body = markup`
    ${STYLES}
    <p class="muted">${notes.join(' ')}</p>
    <h2>Revenue by ${report.unit}</h2>
    ${renderRevenueChart(report, business.currency)}
    ${[...figureTables, ...breakdownTables, ...currentTables].map((table) => renderSection(table, 'keep-together'))}
    ${renderSection(dayTable, 'day-table')}`;
  return createDocument({ business, title: 'Financial report', subtitle: formatDayRange(report.range), body });
}
