export default [
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    permission: 'viewReports',
    load: () => import('../../screens/owner/reports/ReportsScreen'),
  },
  {
    name: 'ReportRecords',
    path: 'reports/:figure',
    title: 'Report records',
    permission: 'viewReports',
    load: () => import('../../screens/owner/reports/ReportRecordsScreen'),
  },
];
