import { sumBy } from 'remeda';
import { applyStockMove } from '../posting/stockBalance.js';
import { sumQuantities } from '../quantity.js';
import { assertValueWithinLimit } from './adjustment.js';

/**
 * `expectedQty` is the recorded level at the time that the shelf was counted. Comparing against it, and not
 * against the current level, preserves any sale or delivery made between counting and posting.
 */
export function getCountDifference({ countedQty, expectedQty }) {
  return sumQuantities([countedQty, -expectedQty]);
}

function toCountLine(inputLine, product) {
  const difference = getCountDifference(inputLine);
  assertValueWithinLimit(product, difference);
  const { value } = applyStockMove(product, { qty: difference });
  return { ...inputLine, name: product.name, unit: product.unit, difference, value };
}

/** Returns the stock count record and the posting of its differences. */
export function planStockCount({ id, input, productsById, staffId, now, today }) {
  const lines = input.lines.map((line) => toCountLine(line, productsById[line.productId]));
  const stockMoves = lines
    .filter((line) => line.difference !== 0)
    .map((line) => ({ productId: line.productId, qty: line.difference, reason: 'adjust' }));
  return {
    stockCount: { id, lines, value: sumBy(lines, (line) => line.value), byStaffId: staffId, at: now, day: today },
    posting: { event: 'count', source: { kind: 'stockCount', id, label: 'Stock count' }, stockMoves },
  };
}
