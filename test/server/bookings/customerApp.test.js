import { pick } from 'remeda';
import { listSalonServices } from '../../../functions/bookings/listSalonServices.js';
import { addAppointment, advanceAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { createCustomerCaller } from '../../support/bookingBuilders.js';
import { addSubscriber, setUsedQuota } from '../../support/campaignBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { addLicence } from '../../support/clinicalBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let service;
let callAsNoor;
beforeEach(async () => {
  salon = await createTestSalon({ onlineBooking: true });
  service = await addService(salon, { name: 'Facial', durationMin: 60 });
  callAsNoor = createCustomerCaller(salon, 'noor@example.com');
});

async function requestBooking(time, overrides = {}) {
  const visit = { serviceIds: [service.id], staffId: salon.staff.practitioner.id, start: toSalonInstant(time) };
  return (await callAsNoor('requestBooking', { ...visit, name: 'Noor Aziz', ...overrides })).booking;
}

async function listFreeTimes(overrides = {}) {
  const input = { serviceIds: [service.id], day: '2027-03-01', ...overrides };
  return (await callAsNoor('listSalonFreeTimes', input)).freeTimes;
}

describe('listSalonServices', () => {
  test('returns only the public fields of active services', async () => {
    await addService(salon, { name: 'Retired', active: false });

    expect((await callAsNoor('listSalonServices')).services).toEqual([
      { ...pick(service, ['id', 'name', 'category', 'durationMin', 'price']), staffIds: expect.any(Array) },
    ]);
  });

  test('returns only the id and name of the staff who take bookings', async () => {
    const { owner, practitioner, doctor } = salon.staff;
    const expectedStaff = [owner, practitioner, doctor].map(({ id, name }) => ({ id, name }));

    expect(new Set((await callAsNoor('listSalonServices')).staff)).toEqual(new Set(expectedStaff));
  });

  test.each([
    ['no token', undefined],
    ['an unverified address', { uid: 'u1', token: { email: 'noor@example.com', email_verified: false } }],
  ])('refuses a caller with %s', async (_name, auth) => {
    await expect(listSalonServices(salon.dependencies, { auth, data: { businessId: salon.id } })).rejects.toMatchObject(
      {
        reason: 'unauthenticated',
      },
    );
  });
});

describe('listSalonFreeTimes', () => {
  test('leaves out past and taken times', async () => {
    await addAppointment(salon, { start: toSalonInstant('10:30') });

    const freeTimes = await listFreeTimes({ staffId: salon.staff.practitioner.id });

    const expectedStarts = ['09:15', '09:30', '11:30'].map((time) => toSalonInstant(time));
    expect(freeTimes.slice(0, 3).map(({ start }) => start)).toEqual(expectedStarts);
  });

  test('offers a clinical service only with a licensed doctor', async () => {
    const [peel] = await Promise.all([addService(salon, { name: 'Peel', isClinical: true }), addLicence(salon)]);

    const [firstTime] = await listFreeTimes({ serviceIds: [peel.id] });

    expect(firstTime.staffIds).toEqual([salon.staff.doctor.id]);
  });

  test('offers nothing more than 180 days ahead', async () => {
    expect(await listFreeTimes({ day: '2027-08-29' })).toEqual([]);
  });
});

describe('requestBooking', () => {
  test('adds a requested appointment to the chosen calendar', async () => {
    const { id } = await requestBooking('10:00');

    expect(await salon.getRecord('appointments', id)).toMatchObject({
      status: 'requested',
      source: 'customer_app',
      staffId: salon.staff.practitioner.id,
    });
  });

  test('assigns a free staff member when none is chosen', async () => {
    await addAppointment(salon, { staffId: salon.staff.practitioner.id });
    await addAppointment(salon, { staffId: salon.staff.owner.id });

    expect(await requestBooking('10:00', { staffId: null })).toMatchObject({ staffName: 'Dana Diaz' });
  });

  test('uses the record with the verified address and leaves it unchanged', async () => {
    const customer = await addSubscriber(salon, { email: 'noor@example.com' });

    const { id } = await requestBooking('10:00', { phone: '0987654321' });

    expect(await salon.getRecord('appointments', id)).toMatchObject({ customerId: customer.id });
    expect(await salon.listRecords('customers')).toEqual([customer]);
  });

  test('does not attach to the record of the phone that was typed', async () => {
    const otherCustomer = await addSubscriber(salon);

    const { id } = await requestBooking('10:00', { phone: otherCustomer.phone });

    expect((await salon.getRecord('appointments', id)).customerId).not.toBe(otherCustomer.id);
  });

  test('returns the first request when the call is resent', async () => {
    const booking = await requestBooking('10:00', { staffId: null });

    expect(await requestBooking('10:00', { staffId: null })).toEqual(booking);
  });

  test('refuses a taken time without details of the other booking', async () => {
    await addAppointment(salon);

    const refusal = await requestBooking('10:30').catch((error) => error);

    expect(pick(refusal, ['reason', 'details'])).toEqual({ reason: 'time_not_available', details: {} });
  });

  test('refuses a fourth open request', async () => {
    for (const time of ['10:00', '11:00', '12:00']) await requestBooking(time);

    await expect(requestBooking('13:00')).rejects.toMatchObject({ reason: 'too_many_open_requests' });
  });

  test('refuses the eleventh request of a day, although the others were cancelled', async () => {
    for (let count = 0; count < 10; count += 1) {
      await callAsNoor('cancelMyBooking', { id: (await requestBooking('10:00')).id });
    }

    await expect(requestBooking('10:00')).rejects.toMatchObject({ reason: 'too_many_requests_today' });
  });

  test.each([
    ['online_booking_off', { onlineBooking: false }],
    ['online_booking_paused', { trialEndsAt: 0 }],
    ['not_found', { deletedAt: 1 }],
  ])('refuses with %s for a business with %j', async (reason, businessFields) => {
    await salon.ref.update(businessFields);

    await expect(requestBooking('10:00')).rejects.toMatchObject({ reason });
  });
});

describe('own bookings', () => {
  test('the list leaves out what the desk booked for the same customer', async () => {
    const booking = await requestBooking('10:00');
    const { customerId } = await salon.getRecord('appointments', booking.id);
    await addAppointment(salon, { customerId, start: toSalonInstant('14:00') });

    expect(await callAsNoor('listMyBookings')).toEqual({ bookings: [booking] });
  });

  test('a customer cancels a confirmed booking', async () => {
    const { id } = await requestBooking('10:00');
    await advanceAppointment(salon, id, ['confirmed']);

    await callAsNoor('cancelMyBooking', { id });

    expect(await salon.getRecord('appointments', id)).toMatchObject({ status: 'cancelled' });
  });

  test("a customer cannot cancel another customer's booking", async () => {
    const { id } = await requestBooking('10:00');
    const callAsBen = createCustomerCaller(salon, 'ben@example.com');

    await expect(callAsBen('cancelMyBooking', { id })).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('a booking cannot be cancelled once its time has come', async () => {
    const { id, start } = await requestBooking('10:00');
    salon.clock.now = start;

    await expect(callAsNoor('cancelMyBooking', { id })).rejects.toMatchObject({ reason: 'booking_not_cancellable' });
  });
});

describe('notifying the requester', () => {
  let appointment;
  beforeEach(async () => {
    appointment = await salon.getRecord('appointments', (await requestBooking('10:00')).id);
  });

  test.each([
    [['confirmed'], 'Your booking is confirmed: Lotus Spa'],
    [['cancelled'], 'We cannot take your booking: Lotus Spa'],
    [['confirmed', 'cancelled'], 'Your booking is cancelled: Lotus Spa'],
  ])('after %j the last subject is "%s"', async (statuses, subject) => {
    await advanceAppointment(salon, appointment.id, statuses);

    expect(salon.sentMessages.at(-1)).toMatchObject({ to: 'noor@example.com', subject });
  });

  test('a move sends the new time', async () => {
    const fields = pick(appointment, ['id', 'customerId', 'serviceIds']);

    await addAppointment(salon, { ...fields, start: toSalonInstant('15:00') });

    expect(salon.sentMessages).toMatchObject([{ text: expect.stringContaining('Facial on Monday 1 March at 15:00') }]);
  });

  test('a check-in sends nothing', async () => {
    await advanceAppointment(salon, appointment.id, ['confirmed', 'checked_in']);

    expect(salon.sentMessages).toHaveLength(1);
  });

  test('a reached send limit does not block the confirmation', async () => {
    await setUsedQuota(salon, 200);

    const result = await salon.runCommand('setAppointmentStatus', { id: appointment.id, status: 'confirmed' });

    expect(result).toMatchObject({ isRequesterNotified: false });
    expect(await salon.getRecord('appointments', appointment.id)).toMatchObject({ status: 'confirmed' });
  });
});
