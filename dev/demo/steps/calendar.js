import { fromKeys } from 'remeda';
import { addDays, getWeekday, WEEKDAYS } from '../../../functions/domain/time/days.js';

/** `[days from today, start hour, staff alias, service alias]` */
const UPCOMING_VISITS = [
  [1, 9.5, 'practitioner', 'swedish'],
  [1, 10, 'doctor', 'laser'],
  [1, 10.5, 'stylist', 'color'],
  [1, 11, 'beautician', 'facial'],
  [1, 14.5, 'practitioner', 'deepTissue'],
  [1, 15, 'beautician', 'gelNails'],
  [2, 10, 'stylist', 'cut'],
  [2, 11, 'practitioner', 'hotStone'],
  [2, 14, 'doctor', 'peel'],
  [3, 10, 'practitioner', 'deepTissue'],
  [3, 11.5, 'stylist', 'cut'],
  [4, 10.5, 'beautician', 'expressFacial'],
];

function createPeriod(startHour, endHour) {
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

async function saveSchedules(salon) {
  const { practitioner, beautician, stylist } = salon.staff;
  const saveHours = (member, hours, dayOff) =>
    salon.runCommand('saveWorkingHours', {
      staffId: member.id,
      workingHours: fromKeys(WEEKDAYS, (weekday) => (weekday === getWeekday(dayOff) ? null : hours)),
    });
  await saveHours(
    practitioner,
    { ...createPeriod(9, 18), breaks: [createPeriod(13.5, 14.25)] },
    addDays(salon.today, 4),
  );
  await saveHours(beautician, { ...createPeriod(9, 17), breaks: [createPeriod(13, 14)] }, addDays(salon.today, 2));

  const trainingDay = addDays(salon.today, 1);
  await salon.runCommand('saveTimeOff', {
    staffId: stylist.id,
    fromDay: trainingDay,
    toDay: trainingDay,
    hours: createPeriod(14, 17),
    note: 'Colour training',
  });
  await salon.runCommand('saveTimeOff', {
    staffId: beautician.id,
    fromDay: addDays(salon.today, 10),
    toDay: addDays(salon.today, 16),
    note: 'Holiday',
  });
}

async function saveRooms(salon) {
  const { hotStone, deepTissue, swedish, laser } = salon.services;
  await salon.runCommand('saveService', { ...hotStone, cleanupMin: 15 });
  await salon.runCommand('saveRoom', { name: 'Stone room', serviceIds: [hotStone.id, deepTissue.id, swedish.id] });
  await salon.runCommand('saveRoom', { name: 'Garden room', serviceIds: [deepTissue.id, swedish.id] });
  await salon.runCommand('saveRoom', { name: 'Laser', serviceIds: [laser.id] });
}

function bookVisit(salon, [dayOffset, startHour, staffAlias, serviceAlias], fields) {
  const input = {
    staffId: salon.staff[staffAlias].id,
    serviceIds: [salon.services[serviceAlias].id],
    start: salon.getInstant(addDays(salon.today, dayOffset), startHour * 60),
    override: true,
    ...fields,
  };
  return salon.runCommand('saveAppointment', input, { as: 'manager' });
}

async function fillWaitlist(salon) {
  const days = { fromDay: salon.today, toDay: addDays(salon.today, 6) };
  await salon.runCommand('saveWaitlistEntry', {
    ...days,
    customerId: salon.customers.at(-1).id,
    serviceIds: [salon.services.deepTissue.id],
    staffId: salon.staff.practitioner.id,
    note: 'Can come at an hour’s notice',
  });
  await salon.runCommand('saveWaitlistEntry', {
    ...days,
    customerId: salon.customers.at(-2).id,
    serviceIds: [salon.services.color.id],
    dayPart: 'morning',
  });
}

export async function setUp(salon) {
  await saveRooms(salon);
}

export async function runToday(salon) {
  await saveSchedules(salon);
  for (const [index, visit] of UPCOMING_VISITS.entries()) {
    await bookVisit(salon, visit, { customerId: salon.customers.at(-3 - index).id });
  }
  await bookVisit(salon, [7, 10.25, 'practitioner', 'hotStone'], {
    customerId: salon.customers[0].id,
    repeat: { intervalWeeks: 1, count: 4 },
  });
  await fillWaitlist(salon);
}
