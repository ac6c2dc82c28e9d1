import { multiplyByQuantity, multiplyQuantities, sumQuantities } from './quantity.js';

test('sumQuantities takes 0.1 from 0.3 three times and leaves exactly 0', () => {
  expect(sumQuantities([0.3, -0.1, -0.1, -0.1])).toBe(0);
});

test('multiplyQuantities has no floating-point error', () => {
  expect(multiplyQuantities(0.1, 3)).toBe(0.3);
});

test('multiplyByQuantity rounds half-up to minor units', () => {
  expect(multiplyByQuantity(999, 1.5)).toBe(1499);
});
