export default [
  { name: 'Inventory', path: 'inventory', title: 'Inventory', permission: 'member' },
  { name: 'ProductForm', path: 'inventory/products/edit', title: 'Product details', permission: 'manageStock' },
  { name: 'Product', path: 'inventory/products/:id', title: 'Product', permission: 'manageStock' },
  { name: 'DeliveryForm', path: 'inventory/receive', title: 'Receive stock', permission: 'manageStock' },
  { name: 'Delivery', path: 'inventory/deliveries/:id', title: 'Delivery', permission: 'manageStock' },
  { name: 'StockCountForm', path: 'inventory/count', title: 'Count stock', permission: 'manageStock' },
  { name: 'StockCount', path: 'inventory/counts/:id', title: 'Stock count', permission: 'manageStock' },
  { name: 'StockHistory', path: 'inventory/history', title: 'Deliveries and counts', permission: 'manageStock' },
];
