import { formatQuantity, multiplyByQuantity, multiplyQuantities, sumQuantities } from './quantity.js';

test('sumQuantities takes 0.1 from 0.3 three times and leaves exactly 0', () => {
  expect(sumQuantities([0.3, -0.1, -0.1, -0.1])).toBe(0);
});

test('multiplyQuantities has no floating-point error', () => {
  expect(multiplyQuantities(0.1, 3)).toBe(0.3);
});

test('multiplyByQuantity rounds half-up to minor units', () => {
  expect(multiplyByQuantity(999, 1.5)).toBe(1499);
});

test.each([
  [999, '999 ml'],
  [0.125, '0.125 ml'],
  [1250, '1\u00a0250 ml'],
  [-1_234_567.125, '−1\u00a0234\u00a0567.125 ml'],
])('formatQuantity writes %p as %p', (quantity, expected) => {
  expect(formatQuantity(quantity, 'ml')).toBe(expected);
});
