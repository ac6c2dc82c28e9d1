import { createTestSalon } from '../../support/testSalon.js';
import { addShift, recordClockEvent } from '../../support/timekeepingBuilders.js';

const NOW = Date.parse('2027-03-10T18:00+07:00');

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ now: NOW });
});

function listShifts() {
  return salon.listRecords('timeEntries', { orderBy: [['clockIn', 'asc']] });
}

test('keeps the original times and the arrival times', async () => {
  await recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00');
  await recordClockEvent(salon, 'out', '2027-03-10T17:00+07:00');

  expect(await listShifts()).toMatchObject([
    {
      clockIn: Date.parse('2027-03-10T09:00+07:00'),
      clockOut: Date.parse('2027-03-10T17:00+07:00'),
      clockEvents: [{ receivedAt: NOW }, { receivedAt: NOW }],
      flags: [],
    },
  ]);
});

test('records a resent event once', async () => {
  const first = await recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00', { key: 'event-1' });

  expect(await recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00', { key: 'event-1' })).toEqual(first);
});

test("refuses another member's event, even from the owner", async () => {
  await expect(recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00', { as: 'owner' })).rejects.toMatchObject({
    reason: 'permission_denied',
  });
});

test.each([
  ['an open', null],
  ['a closed', '2027-03-10T17:00+07:00'],
])('refuses a clock-in during %s shift', async (_, clockOut) => {
  await addShift(salon, { clockIn: '2027-03-10T09:00+07:00', clockOut });

  await expect(recordClockEvent(salon, 'in', '2027-03-10T10:00+07:00')).rejects.toMatchObject({
    reason: 'already_clocked_in',
  });
});

test('opens one shift when two devices clock in concurrently', async () => {
  await Promise.allSettled([
    recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00'),
    recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00'),
  ]);

  expect(await listShifts()).toHaveLength(1);
});

test('refuses a clock-out without an open shift', async () => {
  await expect(recordClockEvent(salon, 'out', '2027-03-10T17:00+07:00')).rejects.toMatchObject({
    reason: 'not_clocked_in',
  });
});

test('inserts a delayed shift before the open one', async () => {
  await recordClockEvent(salon, 'in', '2027-03-10T13:00+07:00');

  await recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00');
  await recordClockEvent(salon, 'out', '2027-03-10T12:00+07:00');

  expect(await listShifts()).toMatchObject([
    { clockOut: Date.parse('2027-03-10T12:00+07:00'), flags: [] },
    { clockOut: null, flags: [] },
  ]);
});

test('flags a delayed clock-in instead of opening a second shift', async () => {
  await recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00');
  await recordClockEvent(salon, 'in', '2027-03-10T08:00+07:00');

  expect(await listShifts()).toMatchObject([{ flags: ['missing_clock_out'] }, { clockOut: null }]);
});

test('ends a shift where the next one starts', async () => {
  await addShift(salon, { clockIn: '2027-03-10T19:00+07:00', clockOut: '2027-03-10T21:00+07:00' });
  await recordClockEvent(salon, 'in', '2027-03-10T18:00+07:00');
  salon.clock.now = Date.parse('2027-03-10T20:00+07:00');

  await recordClockEvent(salon, 'out', '2027-03-10T20:00+07:00');

  const [shift] = await listShifts();
  expect(shift).toMatchObject({ clockOut: Date.parse('2027-03-10T19:00+07:00'), flags: ['conflicting_time'] });
});

test.each([
  ['future_time', '2027-03-10T17:00+07:00', '2027-03-10T19:00+07:00'],
  ['late_arrival', '2027-03-08T09:00+07:00', '2027-03-08T17:00+07:00'],
  ['too_long', '2027-03-10T00:59+07:00', '2027-03-10T17:00+07:00'],
  ['conflicting_time', '2027-03-10T17:00+07:00', '2027-03-10T09:00+07:00'],
])('flags %s for a shift from %s to %s', async (flag, clockIn, clockOut) => {
  await recordClockEvent(salon, 'in', clockIn);
  await recordClockEvent(salon, 'out', clockOut);

  expect(await listShifts()).toMatchObject([{ flags: [flag] }]);
});

describe('after the trial has expired', () => {
  beforeEach(() =>
    salon.ref.update({ trialEndsAt: Date.parse('2027-03-10T12:00+07:00'), subscriptionStatus: 'expired' }),
  );

  test('records a shift that began before expiry', async () => {
    await recordClockEvent(salon, 'in', '2027-03-10T09:00+07:00');
    await recordClockEvent(salon, 'out', '2027-03-10T17:00+07:00');

    expect(await listShifts()).toMatchObject([{ clockOut: Date.parse('2027-03-10T17:00+07:00') }]);
  });

  test('refuses a clock-in made after expiry', async () => {
    await expect(recordClockEvent(salon, 'in', '2027-03-10T12:00+07:00')).rejects.toMatchObject({
      reason: 'read_only',
    });
  });
});
