/** A product with no threshold, or an archived one, is never low. */
export function isLowStock(product) {
  return product.active && product.lowStockAt !== null && product.stock <= product.lowStockAt;
}
