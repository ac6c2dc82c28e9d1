import fc from 'fast-check';
import { fromThousandths, sumQuantities } from '../quantity.js';
import { getCountDifference } from './stockCount.js';

test('a difference is exact to three decimals', () => {
  expect(getCountDifference({ countedQty: 0.3, expectedQty: 0.1 })).toBe(0.2);
});

test('posting the difference leaves the counted quantity less any later sale', () => {
  const quantity = fc.integer({ min: 0, max: 1_000_000_000 }).map(fromThousandths);
  const property = fc.property(quantity, quantity, quantity, (expectedQty, countedQty, soldQty) => {
    const stockAfter = sumQuantities([expectedQty, -soldQty, getCountDifference({ countedQty, expectedQty })]);

    expect(stockAfter).toBe(sumQuantities([countedQty, -soldQty]));
  });

  fc.assert(property, { seed: 4 });
});
