import { addDays, addMonths, getMonthRange, getWeekRange } from './days.js';

test('addDays crosses the end of a month', () => {
  expect(addDays('2027-02-28', 1)).toBe('2027-03-01');
});

test('addMonths crosses the start of a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('getWeekRange ends on Sunday', () => {
  expect(getWeekRange('2027-01-10')).toEqual({ fromDay: '2027-01-04', toDay: '2027-01-10' });
});

test('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({ fromDay: '2028-02-01', toDay: '2028-02-29' });
});
