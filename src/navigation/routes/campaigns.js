export default [
  { name: 'Requests', path: 'calendar/requests', title: 'Requests', permission: 'manageOwnAppointments' },
  { name: 'Campaigns', path: 'campaigns', title: 'Campaigns', permission: 'manageCampaigns' },
  { name: 'CampaignForm', path: 'campaigns/edit', title: 'Write a campaign', permission: 'manageCampaigns' },
  { name: 'Campaign', path: 'campaigns/:id', title: 'Campaign', permission: 'manageCampaigns' },
  { name: 'Reminders', path: 'settings/reminders', title: 'Reminders', permission: 'manageBusiness' },
  { name: 'OnlineBooking', path: 'settings/online-booking', title: 'Online booking', permission: 'manageBusiness' },
];
