export default [
  {
    name: 'Requests',
    path: 'calendar/requests',
    title: 'Requests',
    permission: 'manageOwnAppointments',
    load: () => import('../../screens/common/requests/RequestsScreen'),
  },
  {
    name: 'Campaigns',
    path: 'campaigns',
    title: 'Campaigns',
    permission: 'manageCampaigns',
    load: () => import('../../screens/owner/campaigns/CampaignsScreen'),
  },
  {
    name: 'CampaignForm',
    path: 'campaigns/edit',
    title: 'Write a campaign',
    permission: 'manageCampaigns',
    load: () => import('../../screens/owner/campaigns/CampaignFormScreen'),
  },
  {
    name: 'Campaign',
    path: 'campaigns/:id',
    title: 'Campaign',
    permission: 'manageCampaigns',
    load: () => import('../../screens/owner/campaigns/CampaignScreen'),
  },
  {
    name: 'Reminders',
    path: 'settings/reminders',
    title: 'Reminders',
    permission: 'manageBusiness',
    load: () => import('../../screens/owner/campaigns/RemindersScreen'),
  },
  {
    name: 'OnlineBooking',
    path: 'settings/online-booking',
    title: 'Online booking',
    permission: 'manageBusiness',
    load: () => import('../../screens/owner/onlineBooking/OnlineBookingScreen'),
  },
];
