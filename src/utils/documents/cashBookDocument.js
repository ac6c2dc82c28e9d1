import { markup } from '@bluebell/functions/domain/html';
import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay, formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { sumBy } from 'remeda';
import { ACCOUNT_LABELS } from '../../constants/moneyLabels';
import { createDocument } from './documentPage';
import { renderTable } from './documentTable';

const STYLES = markup`<style>table { font-size: 0.85em; }</style>`;
const STATEMENT_FIELDS = ['opening', 'moneyIn', 'moneyOut', 'closing'];

const toNumericColumn = (title) => ({ title, isNumeric: true });

function renderStatements(statements, business) {
  const formatSums = (group) =>
    STATEMENT_FIELDS.map((field) =>
      formatMoney(
        sumBy(group, (statement) => statement[field]),
        business,
      ),
    );
  return renderTable({
    columns: [{ title: 'Account' }, ...['Opening', 'In', 'Out', 'Closing'].map(toNumericColumn)],
    rows: statements.map((statement) => [ACCOUNT_LABELS[statement.account], ...formatSums([statement])]),
    totalRow: statements.length > 1 && ['All accounts', ...formatSums(statements)],
  });
}

function renderEntries(entries, business) {
  const formatAmount = (amount) => (amount === undefined ? '' : formatMoney(amount, business));
  const sumByType = (type) => sumBy(entries, (entry) => (entry.type === type ? entry.amount : 0));

  function toRow({ day, title, category, partyName, note, authorName, account, type, amount, balanceAfter }) {
    const details = joinCaption(ACCOUNT_LABELS[account], category !== title && category, note, `by ${authorName}`);
    return [
      markup`<span class="numeric">${formatDay(day, 'd MMM yyyy')}</span>`,
      markup`${joinCaption(title, partyName)}<div class="muted">${details}</div>`,
      type === 'revenue' && formatAmount(amount),
      type === 'expense' && formatAmount(amount),
      formatAmount(balanceAfter),
    ];
  }

  return renderTable({
    columns: [{ title: 'Day' }, { title: 'Entry' }, ...['In', 'Out', 'Balance'].map(toNumericColumn)],
    rows: entries.map(toRow),
    totalRow: ['Total', '', formatAmount(sumByType('revenue')), formatAmount(sumByType('expense')), ''],
  });
}

/** `entries` are oldest first, each with its `title`, `partyName` and `authorName`. */
export function createCashBookDocument({ business, range, subtitle, statements, entries }) {
  const body = markup`
    ${STYLES}
    <h2>Balances</h2>
    ${renderStatements(statements, business)}
    <h2>Entries</h2>
    ${renderEntries(entries, business)}`;
  return createDocument({ business, title: 'Cash book', subtitle, subject: formatDayRange(range), body });
}
