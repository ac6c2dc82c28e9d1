import { listFreePeriods } from './freePeriods.js';

const createPeriod = (startHour, endHour) => ({ startMinute: startHour * 60, endMinute: endHour * 60 });
const CLOSED_PERIODS = [createPeriod(0, 9), createPeriod(18, 24)];

test('lists the gaps between unsorted busy periods', () => {
  const busyPeriods = [...CLOSED_PERIODS, createPeriod(10, 11)];

  expect(listFreePeriods(busyPeriods)).toEqual([createPeriod(9, 10), createPeriod(11, 18)]);
});

test('a busy period inside another opens no gap', () => {
  const busyPeriods = [...CLOSED_PERIODS, createPeriod(9, 14), createPeriod(10, 11)];

  expect(listFreePeriods(busyPeriods)).toEqual([createPeriod(14, 18)]);
});

test('omits a gap shorter than a slot', () => {
  expect(listFreePeriods([...CLOSED_PERIODS, { startMinute: 9 * 60 + 10, endMinute: 18 * 60 }])).toEqual([]);
});

test('starts at the first slot after fromMinute', () => {
  expect(listFreePeriods(CLOSED_PERIODS, 14 * 60 + 20)).toEqual([createPeriod(14.5, 18)]);
});

test('a busy period from the previous day blocks the start of the day', () => {
  expect(listFreePeriods([createPeriod(-1, 1)])).toEqual([createPeriod(1, 24)]);
});
