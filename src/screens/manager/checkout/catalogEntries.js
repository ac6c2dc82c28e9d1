import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { filterBySearchText, formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { sortBy } from 'remeda';
import { getTemplateGroup } from '../../../utils/catalogDisplay';

const isRetail = (product) => product.active && product.kind === 'retail';

export function findProductBySku(products, sku) {
  const normalizedSku = sku.trim().toUpperCase();
  return products.find((product) => isRetail(product) && product.sku && product.sku.toUpperCase() === normalizedSku);
}

/** Everything that the till sells, as `{ kind, group, item }`. Each list holds active records, sorted by name. */
export function listCatalogEntries({ services, products, cardTemplates }) {
  return [
    ...sortBy(services, (service) => service.category).map((item) => ({ kind: 'service', group: 'service', item })),
    ...products.filter(isRetail).map((item) => ({ kind: 'product', group: 'product', item })),
    ...cardTemplates.map((item) => ({ kind: 'card', group: getTemplateGroup(item), item })),
  ];
}

export function searchCatalogEntries(entries, searchText) {
  return filterBySearchText(entries, searchText, ({ item }) => joinCaption(item.name, item.sku, item.category));
}

export function describeCatalogEntry({ group, item }, formatMoney) {
  if (group === 'service') return `${item.durationMin} min`;
  if (group === 'product') return item.stock > 0 ? `${formatQuantity(item.stock)} in stock` : 'Out of stock';
  return group === 'course' ? formatCount(item.sessions, 'session') : `Worth ${formatMoney(item.creditValue)}`;
}
