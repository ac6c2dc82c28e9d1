import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';

function describeDates({ startsAt, endsAt }, today) {
  if (startsAt > today) return `from ${formatDay(startsAt, 'd MMM yyyy')}`;
  return endsAt && `until ${formatDay(endsAt, 'd MMM yyyy')}`;
}

export function describeVoucherDiscount({ type, value }, business) {
  return type === 'percent' ? `${value}% off` : `${formatMoney(value, business)} off`;
}

/** "on $250.00 or more · until 22 Feb 2027". */
export function describeVoucherConditions(voucher, business, today) {
  const minSpendText = voucher.minSpend > 0 && `on ${formatMoney(voucher.minSpend, business)} or more`;
  return joinCaption(minSpendText, describeDates(voucher, today));
}
