import { markup } from '@bluebell/functions/domain/html';
import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { formatDateTime, formatMonth } from '@bluebell/functions/domain/time/timeText';
import { formatWorkedTime } from '@bluebell/functions/domain/timekeeping/shifts';
import { ACCOUNT_LABELS } from '../../constants/moneyLabels';
import { describeBasePay, getPayLineTitle, shouldShowTips } from '../payText';
import { createDocument } from './documentPage';
import { renderTable } from './documentTable';

const COLUMNS = [{}, { isNumeric: true }];

function describeStatus({ paidAt, payable, account }, { timezone }) {
  if (!paidAt) return 'Not paid yet. These figures can still change.';
  const paidText = formatDateTime(paidAt, timezone);
  return payable < 0 ? `Carried forward on ${paidText}.` : `Paid on ${paidText}. Account: ${ACCOUNT_LABELS[account]}.`;
}

export function createPayslipDocument({ business, name, payslip }) {
  const toRow = (title, amount, detail) => [
    markup`${title}${detail && markup`<p class="muted">${detail}</p>`}`,
    formatMoney(amount, business),
  ];
  const earningsTable = renderTable({
    columns: COLUMNS,
    rows: [
      toRow('Base pay', payslip.base, describeBasePay(payslip, business)),
      toRow('Commission', payslip.commission),
    ],
    totalRow: toRow('Total', payslip.total),
  });
  const payableTable = renderTable({
    columns: COLUMNS,
    rows: [
      toRow('Earnings', payslip.total),
      ...(shouldShowTips(payslip, business) ? [toRow('Tips', payslip.tips)] : []),
      ...payslip.lines.map((line) => toRow(getPayLineTitle(line), line.amount, line.reason)),
    ],
    totalRow: toRow('Payable', payslip.payable),
  });

  return createDocument({
    business,
    title: `Payslip for ${name}`,
    subtitle: formatMonth(payslip.month),
    body: markup`
      <p>${describeStatus(payslip, business)}</p>
      <p>Hours worked: ${formatWorkedTime(payslip.workedMs)}</p>
      <h2>Earnings</h2>
      ${earningsTable}
      <h2>Payment</h2>
      ${payableTable}`,
  });
}
