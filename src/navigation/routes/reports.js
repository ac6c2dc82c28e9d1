export default [
  { name: 'Reports', path: 'reports', title: 'Reports', permission: 'viewReports' },
  { name: 'ReportRecords', path: 'reports/:figure', title: 'Report records', permission: 'viewReports' },
];
