import { HOUR_MS } from '../time/durations.js';
import { formatExactWorkedTime, formatWorkedTime } from './shifts.js';

test.each([
  [8 * HOUR_MS - 1000, '8 h'],
  [8 * HOUR_MS - 31_000, '7 h 59 min'],
  [20_000, '0 h'],
])('formats %i ms to the nearest minute, as %s', (workedMs, expected) => {
  expect(formatWorkedTime(workedMs)).toBe(expected);
});

test.each([
  [8 * HOUR_MS - 100, '8 h'],
  [8 * HOUR_MS - 2000, '7 h 59 min 58 s'],
])('formats %i ms to the nearest second, as %s', (workedMs, expected) => {
  expect(formatExactWorkedTime(workedMs)).toBe(expected);
});
