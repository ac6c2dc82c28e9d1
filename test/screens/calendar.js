import { DAY_MS } from '../../functions/domain/time/durations.js';
import { findRecord } from './records.js';
import { chainSteps, clickButton, clickRadio, clickSwitch, fillField } from './steps.js';

const COUNT_TEXT = /\d+ appointments?/;

const findAppointment = (salon, status) => findRecord(salon, 'appointments', ['status', '==', status]);
const findSeriesVisit = (salon) => findRecord(salon, 'appointments', ['seriesId', '!=', null]);

/** A form for the week before an existing series, so that repeating it clashes. */
async function getPrefilledFormPath(salon) {
  const { customerId, staffId, serviceIds, start } = await findSeriesVisit(salon);
  return `/calendar/book?${new URLSearchParams({ customerId, staffId, serviceIds, start: start - 7 * DAY_MS })}`;
}

export default [
  {
    route: 'Calendar',
    path: '/calendar',
    readyText: COUNT_TEXT,
    states: {
      staffFilter: clickButton('Show staff'),
      goToDate: clickButton('Go to date'),
      cancelVisit: chainSteps(clickButton('Confirmed'), clickButton('Cancel visit')),
    },
  },
  {
    route: 'Calendar',
    variant: 'week',
    path: '/calendar?view=week',
    readyText: COUNT_TEXT,
    states: { onePerson: chainSteps(clickButton('Show staff'), clickRadio('Mai Pham')) },
  },
  {
    route: 'Calendar',
    variant: 'practitioner',
    as: 'practitioner',
    path: '/calendar',
    readyText: COUNT_TEXT,
    states: { noShow: chainSteps(clickButton('Confirmed'), clickButton('No-show')) },
  },
  {
    route: 'AppointmentForm',
    path: getPrefilledFormPath,
    readyText: 'First available',
    states: {
      services: clickButton('Add a service'),
      series: clickSwitch('Repeat'),
      customer: clickButton('Customer:'),
      newCustomer: chainSteps(clickButton('Customer:'), clickButton('New customer')),
      discard: chainSteps(fillField('Note', 'Running late'), clickButton('Back')),
    },
  },
  {
    route: 'Appointment',
    path: async (salon) => `/calendar/appointments/${(await findSeriesVisit(salon)).id}`,
    readyText: 'Consumables',
    states: {
      consumables: clickButton('Record consumables'),
      product: chainSteps(clickButton('Record consumables'), clickButton('Add a product')),
      cancel: clickButton('Cancel visit'),
    },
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
    states: { entry: clickButton('Mornings'), remove: chainSteps(clickButton('Mornings'), clickButton('Remove from')) },
  },
  {
    route: 'WorkingHours',
    path: async (salon) => `/calendar/hours?staffId=${salon.staff.beautician.id}`,
    readyText: 'Every week',
    states: {
      workingDay: clickButton('Break 13:00'),
      timeOff: clickButton('Holiday'),
      removeTimeOff: chainSteps(clickButton('Holiday'), clickButton('Remove')),
      clear: clickButton('Clear'),
    },
  },
  {
    route: 'Rooms',
    path: '/settings/rooms',
    readyText: 'Stone room',
    states: {
      room: clickButton('Stone room'),
      services: chainSteps(clickButton('Stone room'), clickButton('Services that use it')),
      remove: chainSteps(clickButton('Stone room'), clickButton('Remove')),
    },
  },
];
