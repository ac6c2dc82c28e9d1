import { suggestPartMonthDeduction } from './partMonth.js';

const PAYSLIP = { month: '2026-12', payBasis: 'monthly', base: 310_000, lines: [], paidAt: null };
const NEW_MEMBER = { startDay: '2026-12-28', inactivePeriods: [] };
const DEDUCTION_LINE = { id: 'first', kind: 'deduction', amount: -100_000, reversesId: null };

test('deducts the days before the first day', () => {
  expect(suggestPartMonthDeduction(PAYSLIP, NEW_MEMBER)).toEqual({
    amount: 270_000,
    employedDayCount: 4,
    monthDayCount: 31,
  });
});

test('deducts the days after the last day', () => {
  const member = { startDay: null, inactivePeriods: [{ lastDay: '2026-12-10', returnDay: null }] };

  expect(suggestPartMonthDeduction(PAYSLIP, member)).toMatchObject({ amount: 210_000, employedDayCount: 10 });
});

test('deducts the days between a last day and a return', () => {
  const member = { startDay: null, inactivePeriods: [{ lastDay: '2026-12-10', returnDay: '2026-12-14' }] };

  expect(suggestPartMonthDeduction(PAYSLIP, member)).toMatchObject({ amount: 30_000, employedDayCount: 28 });
});

test.each([
  ['a whole month', { month: '2027-01' }],
  ['hourly pay', { payBasis: 'hourly' }],
  ['a payslip without base pay', { base: 0 }],
  ['a paid month', { paidAt: 1 }],
  ['a payslip that has a deduction', { lines: [DEDUCTION_LINE] }],
])('suggests nothing for %s', (_description, overrides) => {
  expect(suggestPartMonthDeduction({ ...PAYSLIP, ...overrides }, NEW_MEMBER)).toBeNull();
});

test('ignores a reversed deduction', () => {
  const lines = [DEDUCTION_LINE, { id: 'second', kind: 'deduction', amount: 100_000, reversesId: 'first' }];

  expect(suggestPartMonthDeduction({ ...PAYSLIP, lines }, NEW_MEMBER)).toMatchObject({ amount: 270_000 });
});
