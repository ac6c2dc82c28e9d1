export default [
  { name: 'Settings', path: 'settings', title: 'Settings', permission: 'member' },
  { name: 'BusinessProfile', path: 'settings/profile', title: 'Business profile', permission: 'manageBusiness' },
  { name: 'OpeningHours', path: 'settings/opening-hours', title: 'Opening hours', permission: 'manageBusiness' },
  { name: 'TaxAndTips', path: 'settings/tax', title: 'Tax and tips', permission: 'manageBusiness' },
  { name: 'Subscription', path: 'settings/subscription', title: 'Subscription', permission: 'manageBusiness' },
  { name: 'ActivityLog', path: 'settings/activity', title: 'Activity log', permission: 'manageBusiness' },
  { name: 'SwitchBusiness', path: 'settings/businesses', title: 'Switch business', permission: 'member' },
];
