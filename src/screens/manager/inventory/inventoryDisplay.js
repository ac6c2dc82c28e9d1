import { isLowStock } from '@bluebell/functions/domain/inventory/stockLevel';
import { formatQuantity } from '@bluebell/functions/domain/quantity';

export const PRODUCT_KIND_DISPLAY = {
  retail: { label: 'Retail', icon: 'cube', hue: 'orange' },
  consumable: { label: 'Consumable', icon: 'water', hue: 'sky' },
};

export function getStockBadge(product) {
  if (!product.active) return { label: 'Archived', hue: 'grey' };
  if (product.stock <= 0) return { label: 'Out of stock', hue: 'red' };
  return isLowStock(product) ? { label: 'Low', hue: 'red' } : null;
}

export function formatSignedQuantity(quantity, unit) {
  return `${quantity > 0 ? '+' : ''}${formatQuantity(quantity, unit)}`;
}
