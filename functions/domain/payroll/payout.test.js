import fc from 'fast-check';
import { sumBy } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { getSignedAmount } from '../posting/accounts.js';
import { planPayout } from './payout.js';

function planPayoutOf({ payable, tips }) {
  const payslip = { month: '2027-03', payable, tips, lines: [], flaggedShiftCount: 0, paidAt: null };
  return planPayout({ payslip, account: 'bank', currentMonth: '2027-03' });
}

test('pays tips in an entry that is no expense', () => {
  expect(planPayoutOf({ payable: 590_000, tips: 60_000 }).cashEntries).toEqual([
    { type: 'expense', amount: 530_000, account: 'bank', category: 'Salaries', countsAs: 'expense' },
    { type: 'expense', amount: 60_000, account: 'bank', category: 'Tips paid out', countsAs: 'neither' },
  ]);
});

test('reduces the salary expense by the part of an advance that tips cover', () => {
  expect(planPayoutOf({ payable: 20_000, tips: 60_000 }).cashEntries).toMatchObject([
    { type: 'revenue', amount: 40_000, countsAs: 'expense' },
    { type: 'expense', amount: 60_000, countsAs: 'neither' },
  ]);
});

test('carries a negative payable forward together with its tips', () => {
  expect(planPayoutOf({ payable: -40_000, tips: 60_000 })).toMatchObject({
    cashEntries: [],
    carryForward: { amount: -40_000, tipAmount: 60_000 },
  });
});

test('pays out or carries forward exactly the payable', () => {
  const amount = fc.integer({ min: -1e9, max: 1e9 });
  const property = fc.property(amount, amount, (payable, tips) => {
    const { cashEntries, carryForward } = planPayoutOf({ payable, tips });

    expect(negate(sumBy(cashEntries, getSignedAmount)) + (carryForward?.amount ?? 0)).toBe(payable);
  });
  fc.assert(property, { seed: 1 });
});
