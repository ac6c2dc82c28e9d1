import { formatCount } from '../text.js';
import { addDays, countDaysBetween } from '../time/days.js';

const DEBT_AGE_BUCKETS = [
  { label: '0–30 days', minAge: 0, maxAge: 30 },
  { label: '31–60 days', minAge: 31, maxAge: 60 },
  { label: '61–90 days', minAge: 61, maxAge: 90 },
  { label: 'Over 90 days', minAge: 91, maxAge: null },
];

export function formatDebtAge(invoice, today) {
  const dayCount = countDaysBetween(invoice.day, today);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} old` : 'from today';
}

/** Returns `{ label, where }` for each age bucket; `where` selects its unpaid invoices. */
export function listDebtAgeBuckets(today) {
  return DEBT_AGE_BUCKETS.map(({ label, minAge, maxAge }) => ({
    label,
    where: [
      ['status', '==', 'partial'],
      ['day', '<=', addDays(today, -minAge)],
      ...(maxAge === null ? [] : [['day', '>=', addDays(today, -maxAge)]]),
    ],
  }));
}
