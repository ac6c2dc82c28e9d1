import { pick } from 'remeda';
import { pollPendingMessages } from '../../../functions/campaigns/pollPendingMessages.js';
import { sendReminders } from '../../../functions/campaigns/sendReminders.js';
import { addAppointment, advanceAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { addSubscriber, setUsedQuota, stubSendErrors } from '../../support/campaignBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const TUESDAY = '2027-03-02';

let salon;
let customer;
let appointment;
beforeEach(async () => {
  salon = await createTestSalon({ reminders: { hoursBefore: 24, channel: 'sms' } });
  customer = await addSubscriber(salon, { marketingOptIn: false });
  appointment = await addAppointment(salon, { customerId: customer.id, start: toSalonInstant('10:00', TUESDAY) });
});

function pollAt(time, day) {
  salon.clock.now = toSalonInstant(time, day);
  return sendReminders(salon.dependencies, { businessId: salon.id });
}

test('the schedule enqueues a task for a business with reminders on', async () => {
  await pollPendingMessages(salon.dependencies);

  expect(salon.queuedTasks).toContainEqual({ name: 'sendReminders', data: { businessId: salon.id } });
});

test('sends nothing before the set time', async () => {
  await pollAt('09:59');

  expect(salon.sentMessages).toEqual([]);
});

test('sends at the set time, without needing marketing consent', async () => {
  await pollAt('10:00');

  expect(salon.sentMessages).toMatchObject([
    { to: customer.phone, text: 'Reminder: your appointment at Lotus Spa is on Tuesday 2 March at 10:00.' },
  ]);
});

test('sends once however often the task runs', async () => {
  await Promise.all([pollAt('10:00'), pollAt('10:00')]);
  await pollAt('10:10');

  expect(salon.sentMessages).toHaveLength(1);
});

test('sends a new reminder after a move', async () => {
  await pollAt('10:00');
  const fields = pick(appointment, ['id', 'customerId', 'serviceIds']);
  await addAppointment(salon, { ...fields, start: toSalonInstant('15:00', TUESDAY) });

  await pollAt('15:00');

  expect(salon.sentMessages).toMatchObject([{}, { text: expect.stringContaining('at 15:00') }]);
});

test('holds an overdue SMS through the night', async () => {
  await pollAt('23:00');
  expect(salon.sentMessages).toEqual([]);

  await pollAt('08:00', TUESDAY);
  expect(salon.sentMessages).toHaveLength(1);
});

test('falls back to e-mail for a phone abroad during the trial', async () => {
  await salon.runCommand('saveCustomer', { id: customer.id, name: 'Linh', phone: '+12015550123' });

  await pollAt('10:00');

  expect(salon.sentMessages).toMatchObject([{ channel: 'email', to: customer.email }]);
});

test.each([
  ['unavailable', 1],
  ['unknown', 0],
])('after the send error "%s" the next poll sends %i', async (error, expectedCount) => {
  stubSendErrors(salon, 'sms', [error]);
  await pollAt('10:00');

  await pollAt('10:10');

  expect(salon.sentMessages).toHaveLength(expectedCount);
});

test('calls an unavailable provider only once per poll', async () => {
  await addAppointment(salon, { customerId: customer.id, start: toSalonInstant('11:00', TUESDAY) });
  const send = jest
    .spyOn(salon.dependencies.senders.sms, 'send')
    .mockResolvedValue({ ok: false, error: 'unavailable' });

  await pollAt('11:00');

  expect(send).toHaveBeenCalledTimes(1);
});

test.each([
  ['the appointment is cancelled', () => advanceAppointment(salon, appointment.id, ['cancelled'])],
  ['reminders are off', () => salon.runCommand('saveBusiness', { reminders: null })],
  ['the business is read-only', () => salon.ref.update({ trialEndsAt: 0 })],
  ['the daily limit is reached', () => setUsedQuota(salon, 200)],
])('sends nothing when %s', async (_name, arrangeState) => {
  await arrangeState();

  await pollAt('10:00');

  expect(salon.sentMessages).toEqual([]);
});
