import { splitIntoIntervals } from './intervals.js';

const dayTotals = [
  { day: '2027-03-03', revenue: 100 },
  { day: '2027-03-05', revenue: 20 },
  { day: '2027-04-01', revenue: 3 },
];

test('a short range keeps its days without sales', () => {
  const { intervals } = splitIntoIntervals({ fromDay: '2027-03-03', toDay: '2027-03-05' }, dayTotals);

  expect(intervals.map((interval) => interval.totals)).toEqual([{ revenue: 100 }, {}, { revenue: 20 }]);
});

test('the first week starts with the range and ends on Sunday', () => {
  const { intervals } = splitIntoIntervals({ fromDay: '2027-03-03', toDay: '2027-04-30' }, dayTotals);

  expect(intervals[0]).toEqual({ fromDay: '2027-03-03', toDay: '2027-03-07', totals: { revenue: 120 } });
});

test('a year splits into twelve months', () => {
  const { intervals } = splitIntoIntervals({ fromDay: '2027-01-01', toDay: '2027-12-31' }, dayTotals);

  expect(intervals.map((interval) => interval.totals.revenue ?? 0)).toEqual([0, 0, 120, 3, 0, 0, 0, 0, 0, 0, 0, 0]);
});
