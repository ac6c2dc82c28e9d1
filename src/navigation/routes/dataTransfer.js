export default [
  {
    name: 'Import',
    path: 'settings/import',
    title: 'Import',
    permission: 'manageBusiness',
    load: () => import('../../screens/owner/dataImport/ImportScreen'),
  },
  {
    name: 'Export',
    path: 'settings/export',
    title: 'Export',
    permission: 'manageBusiness',
    load: () => import('../../screens/owner/dataExport/ExportScreen'),
  },
  {
    name: 'Duplicates',
    path: 'settings/duplicates',
    title: 'Duplicate customers',
    permission: 'manageBusiness',
    load: () => import('../../screens/owner/duplicates/DuplicatesScreen'),
  },
];
