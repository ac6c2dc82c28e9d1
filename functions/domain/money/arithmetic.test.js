import fc from 'fast-check';
import { sum } from 'remeda';
import { allocateAmount, applyPercent, extractPercent, negate, prorateAmount } from './arithmetic.js';

const SEEDED = { seed: 20270108 };
const amountArbitrary = fc.integer({ min: -1e12, max: 1e12 });
const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 1e12 }), { minLength: 1, maxLength: 12 });

describe('applyPercent', () => {
  test.each([
    [5 * 1449, 10, 725],
    [1005, 10, 101],
    [1290, 35, 452],
    [10_000, 8.875, 888],
  ])('rounds %i at %d percent half-up to %i', (amount, percent, expected) => {
    expect(applyPercent(amount, percent)).toBe(expected);
  });

  test('throws for a fractional amount', () => {
    expect(() => applyPercent(10.5, 10)).toThrow('amount must be a safe integer, got 10.5');
  });
});

test('extractPercent finds 40,000 of tax in 540,000 including 8%', () => {
  expect(extractPercent(540_000, 8)).toBe(40_000);
});

describe('prorateAmount', () => {
  test('is exact when the product exceeds 2^53', () => {
    expect(prorateAmount(999_999_999_999, 999_999_999_997, 999_999_999_998)).toBe(999_999_999_998);
  });

  test('gives a negative amount the opposite of the positive one', () => {
    const property = fc.property(
      amountArbitrary,
      fc.nat(1000),
      fc.integer({ min: 1, max: 1000 }),
      (amount, part, whole) => {
        expect(prorateAmount(negate(amount), part, whole)).toBe(negate(prorateAmount(amount, part, whole)));
      },
    );
    fc.assert(property, SEEDED);
  });
});

describe('allocateAmount', () => {
  test('gives a tied remainder to the first share', () => {
    expect(allocateAmount(1000, [1, 1, 1])).toEqual([334, 333, 333]);
  });

  test('gives the remainder to the largest fraction', () => {
    expect(allocateAmount(10, [1, 2])).toEqual([3, 7]);
  });

  test('gives nothing to a zero weight', () => {
    expect(allocateAmount(1, [0, 1, 1])).toEqual([0, 1, 0]);
  });

  test('returns shares that sum to the amount', () => {
    const property = fc.property(amountArbitrary, weightsArbitrary, (amount, weights) => {
      expect(sum(allocateAmount(amount, weights))).toBe(amount);
    });
    fc.assert(property, SEEDED);
  });
});
