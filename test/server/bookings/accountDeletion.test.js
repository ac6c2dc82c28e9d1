import { requestBooking } from '../../../functions/bookings/requestBooking.js';
import { MINUTE_MS } from '../../../functions/domain/time/durations.js';
import { toSalonInstant } from '../../support/appointmentBuilders.js';
import { createAuthClient, createEmailAddress } from '../../support/authClient.js';
import { listBookFindings } from '../../support/bookCheck.js';
import { addService } from '../../support/catalogBuilders.js';
import { addUnpaidInvoice } from '../../support/invoiceBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let client;
let auth;
beforeEach(async () => {
  salon = await createTestSalon({ onlineBooking: true });
  client = createAuthClient(salon);
  auth = await client.signIn(createEmailAddress(), { asCustomer: true });
});

/** Resolves to the stored appointment. */
async function addRequest(bookedSalon = salon) {
  const service = await addService(bookedSalon);
  const visit = { businessId: bookedSalon.id, serviceIds: [service.id], start: toSalonInstant('15:00') };
  const data = { ...visit, name: 'Noor Aziz', phone: '0912345678', note: 'I am pregnant' };
  const { booking } = await requestBooking(bookedSalon.dependencies, { auth, data });
  return bookedSalon.getRecord('appointments', booking.id);
}

async function deleteAccount() {
  await client.callHandler('deleteAccount', { code: await client.requestDeletionCode('delete_account', auth) }, auth);
}

test('unlinks the bookings in every salon', async () => {
  const salons = [salon, await createTestSalon({ onlineBooking: true })];
  await Promise.all(salons.map((bookedSalon) => addRequest(bookedSalon)));

  await deleteAccount();

  const appointments = await Promise.all(salons.map((bookedSalon) => bookedSalon.listRecords('appointments')));
  expect(appointments.flat()).toMatchObject([{ requesterId: null }, { requesterId: null }]);
});

describe('a customer who has only an unanswered request', () => {
  let appointment;
  beforeEach(async () => {
    appointment = await addRequest();
    await deleteAccount();
  });

  test('is erased', async () => {
    const expectedFields = { name: 'Deleted customer', email: null, phone: null };

    expect(await salon.getRecord('customers', appointment.customerId)).toMatchObject(expectedFields);
  });

  test('has the request cancelled and its note cleared', async () => {
    expect(await salon.getRecord('appointments', appointment.id)).toMatchObject({ status: 'cancelled', note: '' });
  });

  test('counts as one cancellation', async () => {
    expect(await salon.listRecords('visitMoves')).toHaveLength(1);
  });
});

test('keeps a confirmed booking', async () => {
  const { id } = await addRequest();
  await salon.runCommand('setAppointmentStatus', { id, status: 'confirmed' });

  await deleteAccount();

  expect(await salon.getRecord('appointments', id)).toMatchObject({ status: 'confirmed', requesterId: null });
});

test('removes only the e-mail address of a customer with debt', async () => {
  const { customerId } = await addRequest();
  await addUnpaidInvoice(salon, { customerId, total: 200_000 });

  await deleteAccount();

  const expectedFields = { name: 'Noor Aziz', phone: '+84912345678', email: null };
  expect(await salon.getRecord('customers', customerId)).toMatchObject(expectedFields);
  expect(await listBookFindings(salon)).toEqual([]);
});

describe('a customer whom the salon added itself', () => {
  let customer;
  let appointment;
  beforeEach(async () => {
    customer = await salon.runCommand('saveCustomer', { name: 'Noor A.', email: auth.token.email });
    salon.clock.now += MINUTE_MS;
    appointment = await addRequest();
    await deleteAccount();
  });

  test('keeps their details', async () => {
    expect(await salon.getRecord('customers', customer.id)).toMatchObject({ name: 'Noor A.', email: auth.token.email });
  });

  test('has the unanswered request cancelled', async () => {
    expect(await salon.getRecord('appointments', appointment.id)).toMatchObject({ status: 'cancelled' });
  });
});
