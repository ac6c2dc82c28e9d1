import { DAY_MS } from '../../functions/domain/time/durations.js';

const COUNT_TEXT = /\d+ appointments?/;

async function findAppointment(salon, status) {
  const [appointment] = await salon.listRecords('appointments', { where: [['status', '==', status]], limit: 1 });
  return appointment;
}

async function findSeriesVisit(salon) {
  const visits = await salon.listRecords('appointments', { where: [['seriesId', '!=', null]], limit: 4 });
  return visits.sort((first, second) => first.start - second.start)[0];
}

/** A form for the week before an existing series, so that repeating it clashes. */
async function getPrefilledFormPath(salon) {
  const { customerId, staffId, serviceIds, start } = await findSeriesVisit(salon);
  return `/calendar/book?${new URLSearchParams({ customerId, staffId, serviceIds, start: start - 7 * DAY_MS })}`;
}

function createButtonClick(name) {
  return (page) => page.getByRole('button', { name }).first().click();
}

export default [
  {
    route: 'Calendar',
    path: '/calendar',
    readyText: COUNT_TEXT,
    states: { staffFilter: createButtonClick('Show staff'), goToDate: createButtonClick('Go to date') },
  },
  { route: 'Calendar', variant: 'week', path: '/calendar?view=week', readyText: COUNT_TEXT },
  { route: 'Calendar', variant: 'practitioner', as: 'practitioner', path: '/calendar', readyText: COUNT_TEXT },
  {
    route: 'AppointmentForm',
    path: getPrefilledFormPath,
    readyText: 'First available',
    states: {
      services: createButtonClick('Add a service'),
      series: (page) => page.getByRole('switch', { name: 'Repeat' }).click(),
    },
  },
  {
    route: 'Appointment',
    path: async (salon) => `/calendar/appointments/${(await findSeriesVisit(salon)).id}`,
    readyText: 'Consumables',
    states: { consumables: createButtonClick('Record consumables'), cancel: createButtonClick('Cancel visit') },
  },
  {
    route: 'Appointment',
    variant: 'completed',
    path: async (salon) => `/calendar/appointments/${(await findAppointment(salon, 'completed')).id}`,
    readyText: 'History',
  },
  {
    route: 'Waitlist',
    path: '/calendar/waiting-list',
    readyText: 'Mornings',
    states: { entry: createButtonClick('Mornings') },
  },
  {
    route: 'WorkingHours',
    path: async (salon) => `/calendar/hours?staffId=${salon.staff.beautician.id}`,
    readyText: 'Every week',
    states: { workingDay: createButtonClick('Break 13:00'), timeOff: createButtonClick('Holiday') },
  },
  {
    route: 'Rooms',
    path: '/settings/rooms',
    readyText: 'Stone room',
    states: { room: createButtonClick('Stone room') },
  },
];
