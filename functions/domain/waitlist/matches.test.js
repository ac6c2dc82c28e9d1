import { findWaitlistMatches } from './matches.js';

const DAY = '2027-03-01';

function toInstant(time) {
  return Date.parse(`${DAY}T${time}Z`);
}

const morningBooking = { start: toInstant('09:00'), end: toInstant('12:00'), cleanupEnd: toInstant('12:00') };
const calendar = {
  business: { timezone: 'UTC', openingHours: { 1: { startMinute: 9 * 60, endMinute: 17 * 60 } }, closedDays: [] },
  schedules: [],
  timeOff: [],
  appointments: [{ ...morningBooking, staffId: 'mai', status: 'confirmed', roomBookings: [] }],
};

function findMatches(entryOverrides, options) {
  const entry = { serviceIds: ['massage'], staffId: null, dayPart: 'any', days: [DAY], ...entryOverrides };
  return findWaitlistMatches(calendar, [entry], {
    day: DAY,
    servicesById: { massage: { id: 'massage', durationMin: 60, cleanupMin: 0, roomIds: [] } },
    staff: [{ id: 'mai' }, { id: 'jo' }],
    profiles: [],
    now: toInstant('07:00'),
    ...options,
  });
}

test('offers the first free time with anyone', () => {
  expect(findMatches({})).toMatchObject([{ staffId: 'jo', start: toInstant('09:00') }]);
});

test('waits for the requested staff member', () => {
  expect(findMatches({ staffId: 'mai' })).toMatchObject([{ staffId: 'mai', start: toInstant('12:00') }]);
});

test('finds nothing when the requested part of the day is full', () => {
  expect(findMatches({ staffId: 'mai', dayPart: 'morning' })).toEqual([]);
});

test('skips staff members who do not perform the service', () => {
  expect(findMatches({}, { profiles: [{ id: 'jo', serviceIds: ['facial'] }] })).toMatchObject([{ staffId: 'mai' }]);
});

test('ignores times that do not use the freed interval', () => {
  expect(findMatches({ dayPart: 'afternoon' }, { freedInterval: morningBooking })).toEqual([]);
});
