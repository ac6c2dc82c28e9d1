// Plays the customer app against the running emulators. docs/online-booking.md lists the arguments.
import { parseArgs } from 'node:util';
import { filterBySearchText } from '../functions/domain/text.js';
import { addDays, listDays } from '../functions/domain/time/days.js';
import { formatDateTime } from '../functions/domain/time/timeText.js';
import { getDay } from '../functions/domain/time/zonedTime.js';
import { getBusinessRef } from '../functions/pipeline/BusinessStore.js';
import { toRecord } from '../functions/pipeline/firestoreQuery.js';
import { signInAsCustomer } from './customerClient.js';
import { findDemoSalon } from './demo/demoSalon.js';
import { db } from './emulatorAdmin.js';

const SEARCHED_DAY_COUNT = 14;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    email: { type: 'string', default: 'robin.hale@example.com' },
    name: { type: 'string', default: 'Robin Hale' },
    service: { type: 'string', default: '' },
    salon: { type: 'string' },
  },
});

/** Stands in for the customer app's choice of salon. Everything else goes through the callables. */
async function findBusiness() {
  const businessId = options.salon ?? (await findDemoSalon())?.id;
  const business = businessId && toRecord(await getBusinessRef(db, businessId).get());
  if (!business) throw new Error('Pass --salon with the salon ID from Settings > Online booking');
  return business;
}

async function requestFirstFreeTime(callSalon) {
  const { salon, services } = await callSalon('listSalonServices');
  const [service] = filterBySearchText(services, options.service, ({ name }) => name);
  if (!service) throw new Error(`No service matches --service=${options.service}`);

  const serviceIds = [service.id];
  const today = getDay(Date.now(), salon.timezone);
  for (const day of listDays({ fromDay: addDays(today, 1), toDay: addDays(today, SEARCHED_DAY_COUNT) })) {
    const { freeTimes } = await callSalon('listSalonFreeTimes', { serviceIds, day });
    if (freeTimes.length === 0) continue;
    const { booking } = await callSalon('requestBooking', {
      serviceIds,
      start: freeTimes[0].start,
      name: options.name,
    });
    return [booking];
  }
  throw new Error(`${service.name} has no free time in the next ${SEARCHED_DAY_COUNT} days`);
}

async function listBookings(callSalon) {
  return (await callSalon('listMyBookings')).bookings;
}

async function cancelNewestBooking(callSalon) {
  const booking = (await listBookings(callSalon)).find(({ canCancel }) => canCancel);
  if (!booking) throw new Error(`${options.email} has no booking that can be cancelled`);
  return [(await callSalon('cancelMyBooking', { id: booking.id })).booking];
}

const ACTIONS = { request: requestFirstFreeTime, list: listBookings, cancel: cancelNewestBooking };

async function runAction(actionName = 'request') {
  if (!ACTIONS[actionName]) throw new Error(`The action must be request, list or cancel, got ${actionName}`);
  const business = await findBusiness();
  const callFunction = await signInAsCustomer(options.email);
  const bookings = await ACTIONS[actionName]((name, data) => callFunction(name, { businessId: business.id, ...data }));

  console.log(`${options.email} at ${business.name}`);
  console.table(
    bookings.map(({ start, items, staffName, status }) => ({
      time: formatDateTime(start, business.timezone),
      services: items.map((item) => item.name).join(' + '),
      staff: staffName,
      status,
    })),
  );
}

try {
  await runAction(positionals[0]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
