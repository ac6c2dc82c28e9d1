import { getNextDueDay, planRecurringEntry } from './recurring.js';

describe('getNextDueDay', () => {
  test.each([
    [31, '2027-01-31', '2027-02-28'],
    [31, '2027-02-28', '2027-03-31'],
    [30, '2028-01-30', '2028-02-29'],
    [1, '2027-12-01', '2028-01-01'],
  ])('an entry for day %i moves from %s to %s', (dayOfMonth, dueDay, expected) => {
    expect(getNextDueDay({ dayOfMonth, dueDay }, dueDay)).toBe(expected);
  });
});

describe('planRecurringEntry', () => {
  const existing = { dueDay: '2027-02-28', dayOfMonth: 31 };

  test('keeps the day of the month when an edit leaves the due day unchanged', () => {
    expect(planRecurringEntry({ existing, fields: { dueDay: '2027-02-28' } }).dayOfMonth).toBe(31);
  });

  test('takes the day of the month from a changed due day', () => {
    expect(planRecurringEntry({ existing, fields: { dueDay: '2027-03-05' } }).dayOfMonth).toBe(5);
  });
});
