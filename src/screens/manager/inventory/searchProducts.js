import { filterBySearchText } from '@bluebell/functions/domain/text';

export function searchProducts(products, searchText) {
  return filterBySearchText(products, searchText, (product) => `${product.name} ${product.sku}`);
}
