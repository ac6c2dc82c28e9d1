export default [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    permission: 'member',
    load: () => import('../../screens/common/dashboard/DashboardScreen'),
  },
  {
    name: 'More',
    path: 'more',
    title: 'More',
    permission: 'member',
    load: () => import('../../screens/common/more/MoreScreen'),
  },
];
