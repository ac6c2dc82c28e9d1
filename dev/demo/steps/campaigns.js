import { listSalonFreeTimes } from '../../../functions/bookings/listSalonFreeTimes.js';
import { requestBooking } from '../../../functions/bookings/requestBooking.js';
import { sendCampaign } from '../../../functions/campaigns/sendCampaign.js';
import { sendCampaignChunk } from '../../../functions/campaigns/sendCampaignChunk.js';
import { addDays, countDaysBetween, listDays } from '../../../functions/domain/time/days.js';
import { createVerifiedAuth } from '../business.js';

const SEARCHED_DAY_COUNT = 7;
const EARLIEST_REQUEST_MINUTE = 14 * 60;

const REQUESTS = [
  {
    name: 'Noor Aziz',
    email: 'noor.aziz@example.com',
    staffAlias: 'beautician',
    serviceAlias: 'expressFacial',
    daysAhead: 0,
  },
  { name: 'Ben Ito', email: 'ben.ito@example.com', staffAlias: 'stylist', serviceAlias: 'cut', daysAhead: 1 },
  {
    name: 'Tara Quinn',
    email: 'tara.quinn@example.com',
    phone: '(201) 555-0177',
    note: 'My shoulders are sore from running.',
    staffAlias: 'practitioner',
    serviceAlias: 'deepTissue',
    daysAhead: 2,
  },
];

function getCampaignsByAgeInDays({ vouchers }) {
  return {
    14: {
      name: 'Ten percent for regulars',
      channel: 'email',
      filter: {},
      subject: 'A treat from {business}',
      body: 'Hi {first_name},\n\nThank you for coming to {business}. Show the code {voucher} on your next visit for 10% off.',
      voucherId: vouchers.welcome.id,
    },
    2: {
      name: 'Quiet mornings',
      channel: 'sms',
      filter: { hasActiveCard: true },
      body: 'Hi {first_name}, mornings are quiet at {business} this week. A good time to use your card!',
    },
  };
}

async function saveAndSendCampaign(salon, input) {
  const { id: campaignId } = await salon.runCommand('saveCampaign', input, { as: 'manager' });
  await sendCampaign(salon.dependencies, { auth: salon.getAuth('manager'), data: { campaignId } });
  while (salon.queuedTasks.length > 0) await sendCampaignChunk(salon.dependencies, salon.queuedTasks.shift().data);
}

/** Requests the first free afternoon time from `daysAhead` on. */
async function requestOnline(salon, { email, staffAlias, serviceAlias, daysAhead, ...contactFields }) {
  const auth = await createVerifiedAuth(email);
  const visit = {
    businessId: salon.id,
    staffId: salon.staff[staffAlias].id,
    serviceIds: [salon.services[serviceAlias].id],
  };
  for (const day of listDays({
    fromDay: addDays(salon.today, daysAhead),
    toDay: addDays(salon.today, SEARCHED_DAY_COUNT),
  })) {
    const { freeTimes } = await listSalonFreeTimes(salon.dependencies, { auth, data: { ...visit, day } });
    const freeTime = freeTimes.find(({ start }) => start >= salon.getInstant(day, EARLIEST_REQUEST_MINUTE));
    if (!freeTime) continue;
    await requestBooking(salon.dependencies, {
      auth,
      data: { ...visit, ...contactFields, start: freeTime.start },
    });
    return;
  }
}

export async function setUp(salon) {
  await salon.runCommand('saveBusiness', {
    address: '14 Willow Lane, Montclair, NJ 07042',
    onlineBooking: true,
    reminders: { hoursBefore: 24, channel: 'sms' },
  });
}

export async function runPastDay(salon, day) {
  const campaign = getCampaignsByAgeInDays(salon)[countDaysBetween(day, salon.today)];
  if (campaign) await saveAndSendCampaign(salon, campaign);
}

export async function runToday(salon) {
  await salon.runCommand('saveCampaign', {
    name: 'Laser open evening',
    channel: 'email',
    filter: {},
    subject: 'Meet Dr. Shah, {first_name}',
    body: 'Hi {first_name},\n\nJoin us next Thursday at 18:00 for tea and a look at our new laser room. Reply to save a seat.',
  });
  for (const request of REQUESTS) await requestOnline(salon, request);
}
