import { applyStockMove, negateStockMove } from './stockBalance.js';

test('a delivery adds what it cost', () => {
  expect(applyStockMove({ stock: 10, stockValue: 1000 }, { qty: 10, totalCost: 3000 })).toEqual({
    stock: 20,
    stockValue: 4000,
    value: 3000,
  });
});

test('a deduction is valued at the average cost, even below one minor unit each', () => {
  expect(applyStockMove({ stock: 1000, stockValue: 400 }, { qty: -10 })).toEqual({
    stock: 990,
    stockValue: 396,
    value: -4,
  });
});

test('negative stock has no value', () => {
  expect(applyStockMove({ stock: 1, stockValue: 100 }, { qty: -3 })).toEqual({ stock: -2, stockValue: 0, value: -100 });
});

test('a delivery into negative stock values only the units that remain', () => {
  expect(applyStockMove({ stock: -2, stockValue: 0 }, { qty: 10, totalCost: 1000 })).toEqual({
    stock: 8,
    stockValue: 800,
    value: 800,
  });
});

test('a reversal restores the value that was taken', () => {
  const reversal = negateStockMove({ qty: -3, value: -100, stockAfter: -2 });

  expect(applyStockMove({ stock: -2, stockValue: 0 }, reversal)).toEqual({
    stock: 1,
    stockValue: 100,
    value: 100,
  });
});
