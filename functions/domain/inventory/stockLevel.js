import { sumQuantities } from '../quantity.js';
import { DAY_MS } from '../time/durations.js';

const USAGE_WINDOW_MS = 30 * DAY_MS;
const USAGE_REASONS = ['sale', 'consume'];

/** A product with no threshold, or an archived one, is never low. */
export function isLowStock(product) {
  return product.active && product.lowStockAt !== null && product.stock <= product.lowStockAt;
}

/**
 * Estimates the days until `product` runs out from its net sales and use in the last 30 days, or returns null
 * when there were none. `moves` are its latest moves, newest first. The window shrinks to the product's age and,
 * if `hasOlderMoves`, to the period that `moves` cover; it is never shorter than a day.
 */
export function estimateDaysOfStock({ product, moves, hasOlderMoves, now }) {
  const windowStart = Math.max(now - USAGE_WINDOW_MS, hasOlderMoves ? moves.at(-1).at : product.createdAt);
  const usageMoves = moves.filter((move) => move.at >= windowStart && USAGE_REASONS.includes(move.reason));
  const usedQty = -sumQuantities(usageMoves.map((move) => move.qty));
  if (usedQty <= 0) return null;

  const windowDays = Math.max((now - windowStart) / DAY_MS, 1);
  return Math.round((Math.max(product.stock, 0) * windowDays) / usedQty);
}
