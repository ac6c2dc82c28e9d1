import { MAX_AMOUNT } from '../fieldSchemas.js';
import { applyStockMove } from '../posting/stockBalance.js';
import { Refusal } from '../refusal.js';

/** A quantity and a unit cost that are each within their limit can still multiply past the safe integer range. */
export function assertValueWithinLimit(product, qty) {
  if (applyStockMove(product, { qty }).value > MAX_AMOUNT) {
    throw new Refusal('stock_value_too_large', { productName: product.name });
  }
}

export function planAdjustment({ product, qty, reason }) {
  if (qty < 0 && -qty > product.stock) {
    throw new Refusal('adjustment_exceeds_stock', { field: 'qty', stock: product.stock, unit: product.unit });
  }
  assertValueWithinLimit(product, qty);
  return { event: 'adjustment', note: reason, stockMoves: [{ productId: product.id, qty, reason: 'adjust' }] };
}

export function planOpeningStock({ product, qty }) {
  return { ...planAdjustment({ product, qty, reason: '' }), event: 'opening' };
}
