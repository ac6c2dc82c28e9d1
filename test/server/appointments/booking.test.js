import { addAppointment, advanceAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { addLicence } from '../../support/clinicalBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

function editAppointment({ id, customerId, staffId, serviceIds, start }, changes, commandOptions) {
  return addAppointment(salon, { id, customerId, staffId, serviceIds, start, ...changes }, commandOptions);
}

describe('a new appointment', () => {
  test('is confirmed', async () => {
    expect(await addAppointment(salon)).toMatchObject({ status: 'confirmed', source: 'admin', day: '2027-03-01' });
  });

  test('ends after the sum of its services', async () => {
    const massage = await addService(salon, { durationMin: 60 });
    const facial = await addService(salon, { durationMin: 45 });

    const appointment = await addAppointment(salon, { serviceIds: [massage.id, facial.id] });

    expect(appointment.end).toBe(toSalonInstant('11:45'));
  });

  test('is checked in immediately for a walk-in', async () => {
    expect(await addAppointment(salon, { isWalkIn: true })).toMatchObject({ status: 'checked_in' });
  });

  test('is refused for an archived service', async () => {
    const service = await addService(salon, { active: false });

    await expect(addAppointment(salon, { serviceIds: [service.id] })).rejects.toMatchObject({
      reason: 'service_not_bookable',
    });
  });

  test('is refused for a deactivated staff member', async () => {
    await updateStaff(salon, 'practitioner', { active: false });

    await expect(addAppointment(salon)).rejects.toMatchObject({ reason: 'staff_not_bookable' });
  });

  test('is refused when it lasts more than a day', async () => {
    const { id } = await addService(salon, { durationMin: 600 });

    await expect(addAppointment(salon, { serviceIds: [id, id, id] })).rejects.toMatchObject({
      reason: 'appointment_too_long',
    });
  });
});

describe('beside an appointment from 10:00 to 11:00', () => {
  const overlappingStart = toSalonInstant('10:30');
  let existing;
  beforeEach(async () => {
    existing = await addAppointment(salon);
  });

  test('the warning for 10:30 names the other booking', async () => {
    await expect(addAppointment(salon, { start: overlappingStart })).rejects.toMatchObject({
      reason: 'appointment_conflict',
      details: { canOverride: true, conflicts: [{ appointmentId: existing.id, customerName: 'Linh Tran' }] },
    });
  });

  test('a manager’s override is logged', async () => {
    const { id } = await addAppointment(salon, { start: overlappingStart, override: true }, { as: 'manager' });

    expect(await salon.listRecords('activity')).toMatchObject([{ action: 'override', refId: id }]);
  });

  test('a practitioner cannot override', async () => {
    await expect(
      addAppointment(salon, { start: overlappingStart, override: true }, { as: 'practitioner' }),
    ).rejects.toMatchObject({ reason: 'appointment_conflict', details: { canOverride: false } });
  });

  test('a cancellation frees the slot', async () => {
    await advanceAppointment(salon, existing.id, ['cancelled']);

    expect(await addAppointment(salon)).toMatchObject({ start: existing.start });
  });

  test('the appointment itself can move to 10:30', async () => {
    expect(await editAppointment(existing, { start: overlappingStart })).toMatchObject({ start: overlappingStart });
  });
});

test('a visit that runs past midnight conflicts with one on the next day', async () => {
  await addAppointment(salon, { start: toSalonInstant('23:30') });

  await expect(addAppointment(salon, { start: toSalonInstant('00:15', '2027-03-02') })).rejects.toMatchObject({
    reason: 'appointment_conflict',
  });
});

describe('an edit', () => {
  test('keeps the price at which a service was booked', async () => {
    const service = await addService(salon, { price: 500_000 });
    const appointment = await addAppointment(salon, { serviceIds: [service.id] });
    await addService(salon, { id: service.id, price: 650_000 });

    const moved = await editAppointment(appointment, { start: toSalonInstant('14:00') });

    expect(moved.items).toMatchObject([{ price: 500_000 }]);
  });

  test('of the note does not repeat an overridden warning', async () => {
    await addAppointment(salon);
    const overlapping = await addAppointment(salon, { override: true });

    expect(await editAppointment(overlapping, { note: 'Likes tea' })).toMatchObject({ note: 'Likes tea' });
  });

  test('is refused after completion', async () => {
    const appointment = await addAppointment(salon);
    await advanceAppointment(salon, appointment.id, ['checked_in', 'completed']);

    await expect(editAppointment(appointment, { start: toSalonInstant('14:00') })).rejects.toMatchObject({
      reason: 'appointment_not_editable',
    });
  });
});

describe('a practitioner', () => {
  test('cannot take over a colleague’s appointment', async () => {
    const appointment = await addAppointment(salon, { staffId: salon.staff.doctor.id });

    await expect(
      editAppointment(appointment, { staffId: salon.staff.practitioner.id }, { as: 'practitioner' }),
    ).rejects.toMatchObject({ reason: 'permission_denied' });
  });
});

describe('a clinical service', () => {
  let serviceIds;
  beforeEach(async () => {
    serviceIds = [(await addService(salon, { isClinical: true })).id];
    await addLicence(salon, { expiresAt: '2027-03-01' });
  });

  test('can be booked with a doctor on the last day of the licence', async () => {
    const appointment = await addAppointment(salon, { serviceIds, staffId: salon.staff.doctor.id });

    expect(appointment.isClinical).toBe(true);
  });

  test('cannot be booked with another staff member, even with an override', async () => {
    await expect(addAppointment(salon, { serviceIds, override: true })).rejects.toMatchObject({
      reason: 'doctor_required',
    });
  });

  test('cannot be booked for a day after the licence ends', async () => {
    const start = toSalonInstant('10:00', '2027-03-02');

    await expect(addAppointment(salon, { serviceIds, staffId: salon.staff.doctor.id, start })).rejects.toMatchObject({
      reason: 'licence_not_valid',
    });
  });

  test('cannot be completed after the licence has ended', async () => {
    const { id } = await addAppointment(salon, { serviceIds, staffId: salon.staff.doctor.id, isWalkIn: true });
    salon.clock.now = toSalonInstant('09:00', '2027-03-02');

    await expect(advanceAppointment(salon, id, ['completed'])).rejects.toMatchObject({ reason: 'licence_not_valid' });
  });
});
