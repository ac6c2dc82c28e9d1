const NEWEST_FIRST = [['at', 'desc']];

export const DELIVERIES_QUERY = { collection: 'deliveries', orderBy: NEWEST_FIRST };
export const STOCK_COUNTS_QUERY = { collection: 'stockCounts', orderBy: NEWEST_FIRST };

export function buildDeliveryQuery(id) {
  return { collection: 'deliveries', id };
}

export function buildStockCountQuery(id) {
  return { collection: 'stockCounts', id };
}

export function buildStockMovesQuery(productId) {
  return { collection: 'stockMoves', where: [['productId', '==', productId]], orderBy: NEWEST_FIRST };
}
