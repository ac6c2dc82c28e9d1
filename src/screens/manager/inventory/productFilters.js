import { isLowStock } from '@bluebell/functions/domain/inventory/stockLevel';

/** The inventory's lists: which products each includes, and its text when there are none. */
export const PRODUCT_FILTERS = [
  {
    value: 'all',
    label: 'All',
    isIncluded: (product) => product.active,
    empty: { title: 'No products yet', message: 'Goods for sale, and supplies that services use up, show here.' },
  },
  {
    value: 'low',
    label: 'Low stock',
    isIncluded: isLowStock,
    empty: { title: 'Nothing is running low', message: 'A product shows here once it falls to its low-stock level.' },
  },
  {
    value: 'retail',
    label: 'Retail',
    isIncluded: (product) => product.active && product.kind === 'retail',
    empty: { title: 'No retail products', message: 'Retail products are sold at checkout.' },
  },
  {
    value: 'consumable',
    label: 'Consumables',
    isIncluded: (product) => product.active && product.kind === 'consumable',
    empty: { title: 'No consumables', message: 'Consumables are used up by services, such as oil or masks.' },
  },
  {
    value: 'archived',
    label: 'Archived',
    isIncluded: (product) => !product.active,
    empty: { title: 'Nothing is archived', message: 'A removed product that has history is kept here.' },
  },
];
