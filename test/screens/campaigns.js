import { findRecord } from './records.js';
import { chainSteps, clickButton, clickRadio } from './steps.js';

const addCondition = (name) => (page) => page.getByRole('checkbox', { name }).click();

async function findCampaignId(salon, name) {
  const campaign = await findRecord(salon, 'campaigns', ['name', '==', name]);
  return campaign.id;
}

const findSentId = (salon) => findCampaignId(salon, 'Ten percent for regulars');
const findDraftId = (salon) => findCampaignId(salon, 'Laser open evening');

export default [
  { route: 'Campaigns', path: '/campaigns', readyText: /\d delivered/ },
  {
    route: 'Campaign',
    variant: 'sent',
    path: async (salon) => `/campaigns/${await findSentId(salon)}`,
    readyText: 'Recipients',
  },
  {
    route: 'Campaign',
    variant: 'draft',
    path: async (salon) => `/campaigns/${await findDraftId(salon)}`,
    readyText: /Send to \d/,
    states: { excluded: clickButton('Not agreed'), send: clickButton('Send to'), delete: clickButton('Delete draft') },
  },
  {
    route: 'CampaignForm',
    as: 'manager',
    path: '/campaigns/edit?template=offer',
    readyText: 'Not agreed',
    states: {
      sms: clickRadio('SMS'),
      service: chainSteps(addCondition('Had a service'), clickButton('Service: Choose')),
      voucher: clickButton('Voucher: None'),
    },
  },
  { route: 'Reminders', path: '/settings/reminders', readyText: 'messages a day' },
  { route: 'OnlineBooking', path: '/settings/online-booking', readyText: 'How it works' },
  {
    route: 'Requests',
    as: 'manager',
    path: '/calendar/requests',
    readyText: 'Tara Quinn',
    states: { decline: clickButton('Decline') },
  },
  {
    route: 'Requests',
    variant: 'practitioner',
    as: 'practitioner',
    path: '/calendar/requests',
    readyText: 'Tara Quinn',
  },
];
