import { DAY_MS } from '../time/durations.js';
import { estimateDaysOfStock, isLowStock } from './stockLevel.js';

describe('isLowStock', () => {
  test.each([
    ['above the threshold', { stock: 5, lowStockAt: 4, active: true }, false],
    ['at the threshold', { stock: 4, lowStockAt: 4, active: true }, true],
    ['empty with a threshold of zero', { stock: 0, lowStockAt: 0, active: true }, true],
    ['empty with no threshold', { stock: 0, lowStockAt: null, active: true }, false],
    ['archived', { stock: 0, lowStockAt: 4, active: false }, false],
  ])('for a product that is %s', (_description, product, expected) => {
    expect(isLowStock(product)).toBe(expected);
  });
});

describe('estimateDaysOfStock', () => {
  const now = 1000 * DAY_MS;
  const createMove = (daysAgo, qty, reason = 'sale') => ({ at: now - daysAgo * DAY_MS, qty, reason });

  function estimateDays({ moves, stock = 10, ageDays = 365, hasOlderMoves = false }) {
    return estimateDaysOfStock({ product: { stock, createdAt: now - ageDays * DAY_MS }, moves, hasOlderMoves, now });
  }

  test('divides the stock by the daily sales and use of the last 30 days', () => {
    expect(estimateDays({ moves: [createMove(2, -5), createMove(20, -10, 'consume'), createMove(31, -99)] })).toBe(20);
  });

  test('ignores deliveries and adjustments', () => {
    expect(estimateDays({ moves: [createMove(1, -5, 'adjust'), createMove(2, 15, 'receive')] })).toBeNull();
  });

  test('nets a voided sale to zero', () => {
    expect(estimateDays({ moves: [createMove(1, 3), createMove(2, -3)] })).toBeNull();
  });

  test('averages a new product over its own age', () => {
    expect(estimateDays({ moves: [createMove(1, -10)], ageDays: 5 })).toBe(5);
  });

  test('averages over the loaded period when older moves exist', () => {
    expect(estimateDays({ moves: [createMove(1, -4), createMove(4, -4)], hasOlderMoves: true })).toBe(5);
  });

  test('is zero for negative stock', () => {
    expect(estimateDays({ moves: [createMove(1, -4)], stock: -2 })).toBe(0);
  });
});
