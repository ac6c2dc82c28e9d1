export default [
  { name: 'Import', path: 'settings/import', title: 'Import', permission: 'manageBusiness' },
  { name: 'Export', path: 'settings/export', title: 'Export', permission: 'manageBusiness' },
  { name: 'Duplicates', path: 'settings/duplicates', title: 'Duplicate customers', permission: 'manageBusiness' },
  { name: 'BookCheck', path: 'settings/book-check', title: 'Check my books', permission: 'manageBusiness' },
];
