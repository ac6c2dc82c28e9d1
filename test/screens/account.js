import { chainSteps, clickButton, clickRadio, clickSwitch } from './steps.js';

export default [
  {
    route: 'Settings',
    path: '/settings',
    readyText: 'Business profile',
    states: {
      signOut: clickButton('Sign out'),
      deleteAccount: clickButton('Delete my account'),
      deleteBusiness: clickButton('Delete this business'),
    },
  },
  { route: 'Settings', variant: 'practitioner', as: 'practitioner', path: '/settings', readyText: 'Switch business' },
  {
    route: 'BusinessProfile',
    path: '/settings/profile',
    readyText: 'Receipt footer',
    states: {
      timezone: clickButton('Time zone'),
      confirmRegion: chainSteps(clickButton('Time zone'), clickRadio('Accra'), clickButton('Save changes')),
    },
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
    states: { taxOn: clickSwitch('Charge tax') },
  },
  {
    route: 'Subscription',
    path: '/settings/subscription',
    readyText: 'Free trial started',
    states: { withoutStore: clickRadio('Is unavailable') },
  },
  {
    route: 'ActivityLog',
    path: '/settings/activity',
    readyText: /· Today \d/,
    states: { kinds: clickButton('Kind of activity'), staff: clickButton('Done by') },
  },
  {
    route: 'SwitchBusiness',
    path: '/settings/businesses',
    readyText: 'Your businesses',
    states: { newBusiness: clickButton('Create a new business') },
  },
];
