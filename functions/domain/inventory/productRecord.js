import { mergeFields } from '../mergeFields.js';

export const PRODUCT_DEFAULTS = {
  sku: '',
  kind: 'retail',
  unit: '',
  price: 0,
  cost: 0,
  stock: 0,
  stockValue: 0,
  lowStockAt: null,
  active: true,
};

export function planProduct({ existing, fields, now }) {
  return mergeFields({ defaults: { ...PRODUCT_DEFAULTS, createdAt: now }, existing, fields });
}
