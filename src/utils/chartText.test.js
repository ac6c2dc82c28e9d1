import { formatCompactAmount } from './chartText';

test.each([
  [124_000, 'USD', '1,240'],
  [1_240_000, 'USD', '12.4k'],
  [250, 'USD', '2.5'],
  [6_200_000, 'VND', '6.2M'],
  [-730_000, 'VND', '−730k'],
])('formatCompactAmount shows %i %s as %s', (amount, currency, expected) => {
  expect(formatCompactAmount(amount, currency)).toBe(expected);
});
