import { toMajorUnits } from '@bluebell/functions/domain/money/amountText';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { round } from 'remeda';

const MAGNITUDES = [
  { threshold: 1e9, divisor: 1e9, suffix: 'B' },
  { threshold: 1e6, divisor: 1e6, suffix: 'M' },
  { threshold: 1e4, divisor: 1e3, suffix: 'k' },
];
const DAYS_PER_WEEK = 7;

/** "1,240", "12.4k" or "6.2M", in major units. Hermes on iOS lacks Intl's compact notation. */
export function formatCompactAmount(amount, currency) {
  const value = toMajorUnits(Math.abs(amount), currency);
  const { divisor = 1, suffix = '' } = MAGNITUDES.find(({ threshold }) => value >= threshold) ?? {};
  const scaledValue = value / divisor;
  const hasFraction = scaledValue < (suffix ? 100 : 10);
  const text = round(scaledValue, hasFraction ? 1 : 0).toLocaleString('en');
  return `${amount < 0 ? '−' : ''}${text}${suffix}`;
}

/** The axis label of the interval that starts on `day`. */
export function formatAxisDay(day, { unit, intervalCount }) {
  if (unit === 'month') return formatDay(day, 'MMM');
  if (unit === 'week') return formatDay(day, 'd MMM');
  return formatDay(day, intervalCount <= DAYS_PER_WEEK ? 'EEE' : 'd');
}
