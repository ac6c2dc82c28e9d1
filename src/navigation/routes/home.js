export default [
  { name: 'Home', path: '', title: 'Home', permission: 'member' },
  { name: 'More', path: 'more', title: 'More', permission: 'member' },
];
