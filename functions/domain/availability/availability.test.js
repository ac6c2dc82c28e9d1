import fc from 'fast-check';
import { MINUTE_MS } from '../time/durations.js';
import { checkAvailability } from './availability.js';
import { listFreeTimes } from './startTimes.js';

const MONDAY = '2027-03-01';
const NINE_TO_FIVE = { startMinute: 9 * 60, endMinute: 17 * 60 };

function toInstant(time) {
  return Date.parse(`${MONDAY}T${time}+07:00`);
}

function createCalendar({ business, ...facts } = {}) {
  return {
    business: { timezone: 'Asia/Ho_Chi_Minh', openingHours: null, closedDays: [], ...business },
    schedules: [],
    timeOff: [],
    appointments: [],
    ...facts,
  };
}

function createService(overrides) {
  return { name: 'Massage', durationMin: 60, cleanupMin: 0, roomIds: [], ...overrides };
}

function createAppointment(overrides) {
  const [start, end] = [toInstant('10:00'), toInstant('11:00')];
  return {
    id: 'other',
    staffId: 'mai',
    status: 'confirmed',
    start,
    end,
    cleanupEnd: end,
    roomBookings: [],
    ...overrides,
  };
}

function checkStart(calendar, time, serviceOverrides) {
  return checkAvailability(calendar, {
    staffId: 'mai',
    start: toInstant(time),
    services: [createService(serviceOverrides)],
  });
}

function listConflictKinds(...checkArguments) {
  return checkStart(...checkArguments).conflicts.map((conflict) => conflict.kind);
}

describe('other appointments', () => {
  test.each([
    { time: '11:00', durationMin: 60, expected: [] },
    { time: '09:00', durationMin: 60, expected: [] },
    { time: '10:59', durationMin: 60, expected: ['appointment'] },
    { time: '09:00', durationMin: 180, expected: ['appointment'] },
  ])('beside 10:00–11:00, $durationMin min from $time gives $expected', ({ time, durationMin, expected }) => {
    const calendar = createCalendar({ appointments: [createAppointment()] });

    expect(listConflictKinds(calendar, time, { durationMin })).toEqual(expected);
  });

  test.each([{ status: 'cancelled' }, { staffId: 'jo' }])('an appointment with %j is no conflict', (overrides) => {
    expect(listConflictKinds(createCalendar({ appointments: [createAppointment(overrides)] }), '10:00')).toEqual([]);
  });

  test('clean-up holds the slot after an appointment', () => {
    const calendar = createCalendar({ appointments: [createAppointment({ cleanupEnd: toInstant('11:15') })] });

    expect(listConflictKinds(calendar, '11:00')).toEqual(['cleanup']);
  });

  test('the clean-up of the new visit must end before the next appointment', () => {
    const calendar = createCalendar({ appointments: [createAppointment()] });

    expect(listConflictKinds(calendar, '09:00', { cleanupMin: 15 })).toEqual(['cleanup']);
  });
});

describe('hours', () => {
  const workingDay = { ...NINE_TO_FIVE, breaks: [{ startMinute: 13 * 60, endMinute: 14 * 60 }] };

  test('any time is available until hours are set', () => {
    expect(listConflictKinds(createCalendar(), '03:00')).toEqual([]);
  });

  test.each([
    { time: '08:30', expected: ['off_duty'] },
    { time: '12:00', expected: [] },
    { time: '12:30', expected: ['break'] },
    { time: '16:00', expected: [] },
    { time: '16:15', expected: ['off_duty'] },
  ])('on a working day, $time gives $expected', ({ time, expected }) => {
    const calendar = createCalendar({ schedules: [{ id: 'mai', workingHours: { 1: workingDay } }] });

    expect(listConflictKinds(calendar, time)).toEqual(expected);
  });

  test.each([{ openingHours: { 1: NINE_TO_FIVE } }, { openingHours: { 1: null } }, { closedDays: [MONDAY] }])(
    'a business with %j is closed at 17:00',
    (business) => {
      expect(listConflictKinds(createCalendar({ business }), '17:00')).toEqual(['closed']);
    },
  );

  test('clean-up may run past closing time', () => {
    const calendar = createCalendar({ business: { openingHours: { 1: NINE_TO_FIVE } } });

    expect(listConflictKinds(calendar, '16:00', { cleanupMin: 15 })).toEqual([]);
  });

  test.each([
    { time: '16:30', expected: ['time_off'] },
    { time: '17:00', expected: [] },
  ])('with time off until 17:00, $time gives $expected', ({ time, expected }) => {
    const calendar = createCalendar({ timeOff: [{ staffId: 'mai', occupiedDays: [MONDAY], hours: NINE_TO_FIVE }] });

    expect(listConflictKinds(calendar, time)).toEqual(expected);
  });
});

describe('rooms', () => {
  const roomBookings = [{ roomId: 'lotus', start: toInstant('10:00'), end: toInstant('11:00') }];
  const calendar = createCalendar({ appointments: [createAppointment({ staffId: 'jo', roomBookings })] });

  test('a service takes the first of its rooms that is free', () => {
    expect(checkStart(calendar, '10:30', { roomIds: ['lotus', 'iris'] }).roomBookings).toMatchObject([
      { roomId: 'iris' },
    ]);
  });

  test('a service whose rooms are all taken conflicts', () => {
    expect(listConflictKinds(calendar, '10:30', { roomIds: ['lotus'] })).toEqual(['room']);
  });

  test('a room is held only during the service that needs it', () => {
    const services = [createService(), createService({ roomIds: ['lotus'], cleanupMin: 10 })];

    expect(checkAvailability(calendar, { staffId: 'mai', start: toInstant('10:00'), services })).toEqual({
      conflicts: [],
      roomBookings: [{ roomId: 'lotus', start: toInstant('11:00'), end: toInstant('12:10') }],
    });
  });
});

describe('listFreeTimes', () => {
  test('lists the staff members who are free at each start', () => {
    const business = { openingHours: { 1: { startMinute: 10 * 60 + 45, endMinute: 12 * 60 } } };
    const calendar = createCalendar({ business, appointments: [createAppointment()] });

    expect(listFreeTimes(calendar, { day: MONDAY, staffIds: ['mai', 'jo'], services: [createService()] })).toEqual([
      { start: toInstant('10:45'), staffIds: ['jo'] },
      { start: toInstant('11:00'), staffIds: ['mai', 'jo'] },
    ]);
  });

  test('covers all 25 hours of the day on which the clocks go back', () => {
    const calendar = createCalendar({ business: { timezone: 'America/New_York' } });

    expect(listFreeTimes(calendar, { day: '2027-11-07', staffIds: ['mai'], services: [createService()] })).toHaveLength(
      100,
    );
  });

  test('lists a start exactly when none of its minutes is booked', () => {
    const bookingArbitrary = fc.record({ minute: fc.nat(1300), length: fc.integer({ min: 1, max: 120 }) });
    const toMinutes = ({ minute, length }) => Array.from({ length }, (_, index) => minute + index);
    const fromMinute = (minute) => toInstant('00:00') + minute * MINUTE_MS;

    fc.assert(
      fc.property(fc.array(bookingArbitrary), fc.integer({ min: 1, max: 120 }), (bookings, durationMin) => {
        const bookedMinutes = new Set(bookings.flatMap(toMinutes));
        const expectedStarts = Array.from({ length: 96 }, (_, index) => index * 15)
          .filter((minute) => !toMinutes({ minute, length: durationMin }).some((used) => bookedMinutes.has(used)))
          .map(fromMinute);
        const appointments = bookings.map(({ minute, length }) => {
          const end = fromMinute(minute + length);
          return createAppointment({ start: fromMinute(minute), end, cleanupEnd: end });
        });

        const request = { day: MONDAY, staffIds: ['mai'], services: [createService({ durationMin })] };
        const freeTimes = listFreeTimes(createCalendar({ appointments }), request);

        expect(freeTimes.map(({ start }) => start)).toEqual(expectedStarts);
      }),
      { seed: 2027 },
    );
  });
});
