import { addAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const FORTNIGHTLY = { intervalWeeks: 2, count: 3 };

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

function listAppointments() {
  return salon.listRecords('appointments', { orderBy: [['start', 'asc']] });
}

async function listField(fieldName) {
  return (await listAppointments()).map((appointment) => appointment[fieldName]);
}

describe('booking a series', () => {
  test('books a visit every N weeks', async () => {
    await addAppointment(salon, { repeat: FORTNIGHTLY });

    expect(await listField('day')).toEqual(['2027-03-01', '2027-03-15', '2027-03-29']);
  });

  test('keeps the local time when the clocks change', async () => {
    salon = await createTestSalon({ timezone: 'America/New_York' });

    await addAppointment(salon, { start: Date.parse('2027-11-01T14:00:00Z'), repeat: { intervalWeeks: 1, count: 2 } });

    expect((await listField('start'))[1]).toBe(Date.parse('2027-11-08T15:00:00Z'));
  });

  test('leaves out the skipped days', async () => {
    await addAppointment(salon, { repeat: { ...FORTNIGHTLY, skippedDays: ['2027-03-15'] } });

    expect(await listField('day')).toEqual(['2027-03-01', '2027-03-29']);
  });

  test('books nothing when one visit clashes', async () => {
    await addAppointment(salon, { start: toSalonInstant('10:30', '2027-03-29') });

    await expect(addAppointment(salon, { repeat: FORTNIGHTLY })).rejects.toMatchObject({
      details: { conflicts: [{ day: '2027-03-29' }] },
    });
    expect(await listAppointments()).toHaveLength(1);
  });
});

describe('changing the second visit of a series', () => {
  let editInput;
  beforeEach(async () => {
    await addAppointment(salon, { repeat: FORTNIGHTLY });
    const { id, customerId, serviceIds } = (await listAppointments())[1];
    editInput = { id, customerId, serviceIds, start: toSalonInstant('14:00', '2027-03-16') };
  });

  test('moves only that visit by default', async () => {
    await addAppointment(salon, editInput);

    expect(await listField('day')).toEqual(['2027-03-01', '2027-03-16', '2027-03-29']);
  });

  test('moves the later visits with includeFollowing', async () => {
    await addAppointment(salon, { ...editInput, includeFollowing: true });

    expect(await listField('start')).toEqual([
      toSalonInstant('10:00', '2027-03-01'),
      toSalonInstant('14:00', '2027-03-16'),
      toSalonInstant('14:00', '2027-03-30'),
    ]);
  });

  test('cancels the later visits with includeFollowing', async () => {
    await salon.runCommand('setAppointmentStatus', { id: editInput.id, status: 'cancelled', includeFollowing: true });

    expect(await listField('status')).toEqual(['confirmed', 'cancelled', 'cancelled']);
  });
});

describe('reassignAppointments', () => {
  function reassignToDoctor() {
    const { practitioner, doctor } = salon.staff;
    return salon.runCommand('reassignAppointments', { fromStaffId: practitioner.id, toStaffId: doctor.id });
  }

  test('hands over the upcoming visits and leaves the past ones', async () => {
    await addAppointment(salon, { repeat: FORTNIGHTLY });
    salon.clock.now = toSalonInstant('09:00', '2027-03-02');

    await reassignToDoctor();

    const { practitioner, doctor } = salon.staff;
    expect(await listField('staffId')).toEqual([practitioner.id, doctor.id, doctor.id]);
  });

  test('warns when the colleague is already booked', async () => {
    await addAppointment(salon);
    await addAppointment(salon, { staffId: salon.staff.doctor.id });

    await expect(reassignToDoctor()).rejects.toMatchObject({ reason: 'appointment_conflict' });
  });
});
