import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { addAppointment } from '../../support/appointmentBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

async function saveBusiness(fields, options) {
  await salon.runCommand('saveBusiness', fields, options);
  return salon.getBusiness();
}

test.each([
  { name: 'Cắt & Gội <VIP> "5"', type: 'salon', address: '12 Lê Lợi', receiptFooter: 'Thank you' },
  { tax: { serviceRate: 8, productRate: 10, isIncluded: true }, acceptsTips: true },
  { commissionBase: 'paid' },
  { onlineBooking: true, reminders: { hoursBefore: 24, channel: 'sms' } },
  { currency: 'USD', country: 'US', timezone: 'America/New_York' },
])('stores %j', async (fields) => {
  expect(await saveBusiness(fields)).toMatchObject(fields);
});

test('keeps the fields that it is not sent', async () => {
  const before = await saveBusiness({ address: '12 Lê Lợi', acceptsTips: true });

  expect(await saveBusiness({ name: 'Lotus' })).toEqual({ ...before, name: 'Lotus' });
});

test('clears a field that is sent blank', async () => {
  await saveBusiness({ address: '12 Lê Lợi' });

  expect(await saveBusiness({ address: '' })).toMatchObject({ address: '' });
});

test('parses the phone in the country that is saved with it', async () => {
  expect(await saveBusiness({ country: 'US', phone: '(201) 555-0123' })).toMatchObject({ phone: '+12015550123' });
});

test('stores a weekday that is left out of the opening hours as closed', async () => {
  const monday = { startMinute: 540, endMinute: 1080 };

  const { openingHours } = await saveBusiness({ openingHours: { 1: monday } });

  expect(openingHours).toEqual({ 1: monday, 2: null, 3: null, 4: null, 5: null, 6: null, 7: null });
});

test('refuses a closing time before the opening time', async () => {
  await expect(saveBusiness({ openingHours: { 1: { startMinute: 600, endMinute: 540 } } })).rejects.toMatchObject({
    details: { issues: [{ field: 'openingHours.1.endMinute' }] },
  });
});

test('sorts closed dates and drops duplicates', async () => {
  const { closedDays } = await saveBusiness({ closedDays: ['2027-12-25', '2027-05-01', '2027-12-25'] });

  expect(closedDays).toEqual(['2027-05-01', '2027-12-25']);
});

test.each([
  { trialEndsAt: 4e12 },
  { subscriptionStatus: 'active' },
  { subscriptionEndsAt: 4e12 },
  { trialHolder: null },
])('refuses the server-only field in %j', async (fields) => {
  await expect(saveBusiness(fields)).rejects.toMatchObject({ reason: 'invalid_input' });
});

test('refuses a manager', async () => {
  await expect(saveBusiness({ name: 'Lotus' }, { as: 'manager' })).rejects.toMatchObject({
    reason: 'permission_denied',
  });
});

test('refuses SMS reminders without a gateway', async () => {
  salon.dependencies.senders.sms = null;

  await expect(saveBusiness({ reminders: { hoursBefore: 24, channel: 'sms' } })).rejects.toMatchObject({
    reason: 'sms_unavailable',
  });
});

test('works after the trial has ended', async () => {
  salon.clock.now += 20 * DAY_MS;

  expect(await saveBusiness({ name: 'Lotus' })).toMatchObject({ name: 'Lotus' });
});

test('logs only the fields that changed', async () => {
  await saveBusiness({ name: 'Lotus Spa', acceptsTips: true });

  expect(await salon.listRecords('activity')).toMatchObject([{ action: 'settings', summary: 'Changed tips' }]);
});

test('moves an upcoming appointment to its day in a new time zone', async () => {
  const { id, start } = await addAppointment(salon, { start: Date.parse('2027-03-05T02:00:00Z') });

  await saveBusiness({ timezone: 'America/New_York' });

  expect(await salon.getRecord('appointments', id)).toMatchObject({
    start,
    day: '2027-03-04',
    occupiedDays: ['2027-03-04'],
  });
});

describe('once money has been recorded', () => {
  beforeEach(() =>
    salon.runCommand('addCashEntry', { type: 'expense', category: 'Rent', amount: 150_000, account: 'bank' }),
  );

  test('refuses another currency', async () => {
    await expect(saveBusiness({ currency: 'USD' })).rejects.toMatchObject({
      reason: 'currency_fixed',
      details: { field: 'currency' },
    });
  });

  test('accepts the unchanged currency', async () => {
    expect(await saveBusiness({ currency: 'VND', name: 'Lotus' })).toMatchObject({ name: 'Lotus' });
  });
});
