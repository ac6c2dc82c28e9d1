import { omit, sortBy } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { multiplyByQuantity, prorateByQuantity, sumQuantities } from '../quantity.js';

/** The part of a move's `qty` that lies above a stock level of zero. Units below zero have no value. */
function getValuedQty(qty, stockAfter) {
  const stockBefore = sumQuantities([stockAfter, -qty]);
  return sumQuantities([Math.max(0, stockAfter), -Math.max(0, stockBefore)]);
}

function getMoveValue(product, move, stockAfter) {
  if (stockAfter <= 0) return negate(product.stockValue);

  const valuedQty = getValuedQty(move.qty, stockAfter);
  const cost = move.totalCost ?? move.value;
  if (cost !== undefined) {
    return move.qty > 0 ? prorateByQuantity(cost, valuedQty, move.qty) : Math.max(cost, negate(product.stockValue));
  }
  if (product.stock > 0) return prorateByQuantity(product.stockValue, valuedQty, product.stock);
  return multiplyByQuantity(product.cost, valuedQty);
}

/**
 * Returns the product's `stock` and `stockValue` after `move`, and the `value` moved. A reversal brings the `value`
 * of its whole quantity and a delivery its `totalCost`; any other move is valued at the moving-average cost.
 */
export function applyStockMove(product, move) {
  const stock = sumQuantities([product.stock, move.qty]);
  const value = getMoveValue(product, move, stock);
  return { stock, stockValue: product.stockValue + value, value };
}

/**
 * Returns the opposite of a stored `move`, at the same cost per unit. A stored `value` covers only the units above
 * zero, so it is scaled to the whole quantity, or omitted when there were none.
 */
export function negateStockMove(move) {
  const reversal = { ...omit(move, ['value']), qty: negate(move.qty) };
  if (move.totalCost !== undefined) return { ...reversal, totalCost: negate(move.totalCost) };
  const valuedQty = Math.abs(getValuedQty(move.qty, move.stockAfter));
  if (valuedQty === 0) return reversal;
  return { ...reversal, value: prorateByQuantity(negate(move.value), Math.abs(move.qty), valuedQty) };
}

/** One posting moves a product in one direction, so `stockAfter` orders the moves that share an instant. */
export function sortLatestFirst(storedMoves) {
  return sortBy(storedMoves, [(move) => move.at, 'desc'], [(move) => move.stockAfter * Math.sign(move.qty), 'desc']);
}
