import { addDays } from '../time/days.js';

const DEBT_AGE_BUCKETS = [
  { label: '0–30 days', minAge: 0, maxAge: 30 },
  { label: '31–60 days', minAge: 31, maxAge: 60 },
  { label: '61–90 days', minAge: 61, maxAge: 90 },
  { label: 'Over 90 days', minAge: 91, maxAge: null },
];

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
