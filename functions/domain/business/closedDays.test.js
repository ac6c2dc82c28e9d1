import { groupConsecutiveDays } from './closedDays.js';

test('joins consecutive days across the end of a year', () => {
  expect(groupConsecutiveDays(['2028-01-01', '2027-12-31'])).toEqual([{ fromDay: '2027-12-31', toDay: '2028-01-01' }]);
});

test('starts a new range after a gap', () => {
  expect(groupConsecutiveDays(['2027-12-24', '2027-12-26'])).toEqual([
    { fromDay: '2027-12-24', toDay: '2027-12-24' },
    { fromDay: '2027-12-26', toDay: '2027-12-26' },
  ]);
});
