const clickButton = (name) => (page) => page.getByRole('button', { name }).click();

export default [
  {
    route: 'Settings',
    path: '/settings',
    readyText: 'Business profile',
    states: { deleteAccount: clickButton('Delete my account'), deleteBusiness: clickButton('Delete this business') },
  },
  { route: 'Settings', variant: 'practitioner', as: 'practitioner', path: '/settings', readyText: 'Switch business' },
  {
    route: 'BusinessProfile',
    path: '/settings/profile',
    readyText: 'Receipt footer',
    states: { timezone: clickButton('Time zone') },
  },
  {
    route: 'OpeningHours',
    path: '/settings/opening-hours',
    readyText: 'Closed dates',
    states: { addDates: clickButton('Add dates') },
  },
  {
    route: 'TaxAndTips',
    path: '/settings/tax',
    readyText: 'Charge tax',
    states: { taxOn: (page) => page.getByRole('switch', { name: 'Charge tax' }).check() },
  },
  {
    route: 'Subscription',
    path: '/settings/subscription',
    readyText: 'Free trial started',
    states: { withoutStore: (page) => page.getByRole('radio', { name: 'Is unavailable' }).click() },
  },
  {
    route: 'ActivityLog',
    path: '/settings/activity',
    readyText: 'Changed closed dates',
    states: { kinds: clickButton('Kind of activity') },
  },
  {
    route: 'SwitchBusiness',
    path: '/settings/businesses',
    readyText: 'Your businesses',
    states: { newBusiness: clickButton('Create a new business') },
  },
];
