import { isLowStock } from '@bluebell/functions/domain/inventory/stockLevel';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { ARCHIVED_BADGE } from '../../../utils/catalogDisplay';

export const PRODUCT_KIND_DISPLAY = {
  retail: { label: 'Retail', icon: 'cube', hue: 'orange', hint: 'Sold at checkout.' },
  consumable: { label: 'Consumable', icon: 'water', hue: 'sky', hint: 'Used up by services.' },
};

export function getStockBadge(product) {
  if (!product.active) return ARCHIVED_BADGE;
  if (product.stock <= 0) return { label: 'Out of stock', hue: 'red' };
  return isLowStock(product) ? { label: 'Low', hue: 'red' } : null;
}

export function formatSignedQuantity(quantity, unit) {
  return `${quantity > 0 ? '+' : ''}${formatQuantity(quantity, unit)}`;
}
