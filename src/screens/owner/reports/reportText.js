import { formatMoney } from '@bluebell/functions/domain/money/amountText';

const PREVIOUS_PERIOD_NAMES = {
  today: 'yesterday',
  yesterday: 'the day before',
  week: 'the 7 days before',
  month: 'the same days last month',
  lastMonth: 'the month before',
  year: 'the same days last year',
  lastYear: 'the year before',
  custom: 'the period before',
};

/** A fall of over 100% ends below zero, where a percentage means little. */
const hasTurnedNegative = (percentChange) => percentChange < -100;

/** "9% more than the 7 days before". */
export function describeRevenueChange(percentChange, preset) {
  const periodName = PREVIOUS_PERIOD_NAMES[preset];
  if (percentChange === null) return `No revenue to compare from ${periodName}`;
  if (percentChange === 0) return `About the same as ${periodName}`;
  if (hasTurnedNegative(percentChange)) return `Less than ${periodName}, after voids and refunds`;
  return `${Math.abs(percentChange)}% ${percentChange > 0 ? 'more' : 'less'} than ${periodName}`;
}

/** "Up 9% from $120.00". `previousText` is the earlier figure, formatted. */
export function describeChange(percentChange, previousText) {
  if (percentChange === null || hasTurnedNegative(percentChange)) return `Was ${previousText}`;
  if (percentChange === 0) return 'About the same as before';
  return `${percentChange > 0 ? 'Up' : 'Down'} ${Math.abs(percentChange)}% from ${previousText}`;
}

/** What cards paid beside a revenue `amount`. When they paid everything, it also says why the revenue is zero. */
export function describeCardPaid({ amount, cardPaid }, business) {
  const text = `Plus ${formatMoney(cardPaid, business)} from courses and prepaid`;
  return amount === 0 ? `${text}, counted when sold` : text;
}
