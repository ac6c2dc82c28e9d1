import { computeFigures, getPercentChange } from './figures.js';

describe('computeFigures', () => {
  test('profit is revenue − tax + other income − expenses − debts written off', () => {
    const totals = {
      revenue: 10_000,
      tax: 800,
      income: { 'Other income': 500 },
      expenses: { Rent: 3000, Laundry: 150 },
      debt: { write_off: -200 },
    };

    expect(computeFigures(totals).profit).toBe(6350);
  });

  test('the average sale rounds half-up', () => {
    expect(computeFigures({ revenue: 1001, invoiceCount: 2 }).averageSale).toBe(501);
  });

  test('every figure of an empty range is zero', () => {
    expect(Object.values(computeFigures({})).filter((figure) => !Object.is(figure, 0))).toEqual([]);
  });
});

describe('getPercentChange', () => {
  test.each([
    [109, 100, 9],
    [50, 100, -50],
    [50, -100, 150],
    [100, 0, null],
  ])('current=%i and previous=%i give %s', (current, previous, expected) => {
    expect(getPercentChange(current, previous)).toBe(expected);
  });
});
