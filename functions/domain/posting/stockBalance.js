import { negate } from '../money/arithmetic.js';
import { multiplyByQuantity, prorateByQuantity, sumQuantities } from '../quantity.js';

function getMoveValue(product, move, stockAfter) {
  if (stockAfter <= 0) return negate(product.stockValue);
  if (move.value !== undefined) return Math.max(move.value, negate(product.stockValue));

  // Units that only fill a negative stock level are already gone, so they add no value.
  const valuedQty = Math.min(move.qty, stockAfter);
  if (move.totalCost !== undefined) return prorateByQuantity(move.totalCost, valuedQty, move.qty);
  if (product.stock > 0) return prorateByQuantity(product.stockValue, valuedQty, product.stock);
  return multiplyByQuantity(product.cost, valuedQty);
}

/**
 * Returns the product's `stock` and `stockValue` after `move`, and the `value` moved. A reversal brings its
 * `value` and a delivery its `totalCost`; any other move is valued at the moving-average cost.
 */
export function applyStockMove(product, move) {
  const stock = sumQuantities([product.stock, move.qty]);
  const value = getMoveValue(product, move, stock);
  return { stock, stockValue: product.stockValue + value, value };
}
