import { findRecord } from './records.js';
import { chainSteps, clickButton, fillField } from './steps.js';

async function findProductId(salon) {
  const product = await findRecord(salon, 'products', ['sku', '==', '400101']);
  return product.id;
}

const countClayMask = fillField('Counted Clay mask', '120');

export default [
  { route: 'Inventory', path: '/inventory', readyText: 'Argan oil' },
  { route: 'Inventory', variant: 'practitioner', as: 'practitioner', path: '/inventory', readyText: 'Argan oil' },
  {
    route: 'Product',
    path: async (salon) => `/inventory/products/${await findProductId(salon)}`,
    readyText: 'Stock moves',
    states: { adjust: clickButton('Adjust stock') },
  },
  {
    route: 'ProductForm',
    path: async (salon) => `/inventory/products/edit?id=${await findProductId(salon)}`,
    readyText: 'Remove product',
    states: {
      remove: clickButton('Remove product'),
      sharedSku: chainSteps(fillField('SKU or barcode', '400102'), clickButton('Save product')),
    },
  },
  {
    route: 'DeliveryForm',
    path: async (salon) => `/inventory/receive?productId=${await findProductId(salon)}`,
    readyText: 'Argan oil',
    states: {
      addProduct: clickButton('Add product'),
      newProduct: chainSteps(clickButton('Add product'), clickButton('New product')),
    },
  },
  {
    route: 'Delivery',
    path: async (salon) => `/inventory/deliveries/${(await findRecord(salon, 'deliveries')).id}`,
    readyText: 'Received by',
    states: { void: clickButton('Void delivery') },
  },
  {
    route: 'StockCountForm',
    path: '/inventory/count',
    readyText: 'Argan oil',
    states: { counted: countClayMask, confirm: chainSteps(countClayMask, clickButton('Save count')) },
  },
  {
    route: 'StockCount',
    path: async (salon) => `/inventory/counts/${(await findRecord(salon, 'stockCounts')).id}`,
    readyText: 'Change in value',
  },
  { route: 'StockHistory', path: '/inventory/history', readyText: /\d product/ },
];
