import { formatPlainAmount } from '@bluebell/functions/domain/money/amountText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';

const AMOUNT_TITLES = {
  baseRate: 'Rate',
  base: 'Base',
  commission: 'Commission',
  total: 'Total',
  tips: 'Tips',
  adjustments: 'Adjustments',
  advances: 'Advances',
  payable: 'Payable',
};

/** Each of `payslips` must carry its member's `name`. */
export function buildPayrollRows(payslips, { currency, timezone }) {
  const header = ['Name', 'Month', 'Pay basis', 'Hours', ...Object.values(AMOUNT_TITLES), 'Currency', 'Paid on'];
  const rows = payslips.map((payslip) => [
    payslip.name,
    payslip.month,
    payslip.payBasis,
    payslip.hours.toFixed(2),
    ...Object.keys(AMOUNT_TITLES).map((field) => formatPlainAmount(payslip[field], currency)),
    currency,
    payslip.paidAt ? getDay(payslip.paidAt, timezone) : '',
  ]);
  return [header, ...rows];
}
