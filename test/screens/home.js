export default [
  { route: 'Home', path: '/', readyText: 'Up next' },
  { route: 'Home', variant: 'manager', as: 'manager', path: '/', readyText: 'Up next' },
  { route: 'Home', variant: 'doctor', as: 'doctor', path: '/', readyText: 'Your next customer' },
  { route: 'More', path: '/more', readyText: 'Signed in as' },
];
