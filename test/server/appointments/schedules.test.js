import { addAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const AFTERNOON = { startMinute: 13 * 60, endMinute: 18 * 60 };

let salon;
let staffId;
beforeEach(async () => {
  salon = await createTestSalon();
  staffId = salon.staff.practitioner.id;
});

function expectConflict(bookingPromise, kind) {
  return expect(bookingPromise).rejects.toMatchObject({ details: { canOverride: true, conflicts: [{ kind }] } });
}

describe('working hours', () => {
  test('a booking outside them warns', async () => {
    await salon.runCommand('saveWorkingHours', { staffId, workingHours: { 1: AFTERNOON } }, { as: 'manager' });

    await expectConflict(addAppointment(salon), 'off_duty');
  });

  test('a break outside them is refused', async () => {
    const workingHours = { 1: { ...AFTERNOON, breaks: [{ startMinute: 600, endMinute: 630 }] } };

    await expect(salon.runCommand('saveWorkingHours', { staffId, workingHours })).rejects.toMatchObject({
      details: { issues: [{ message: 'Keep breaks inside these hours' }] },
    });
  });
});

describe('time off', () => {
  const days = { fromDay: '2027-02-27', toDay: '2027-03-01' };

  test('includes its whole last day', async () => {
    await salon.runCommand('saveTimeOff', { staffId, ...days });

    await expectConflict(addAppointment(salon), 'time_off');
  });

  test('frees the time when it is deleted', async () => {
    const { id } = await salon.runCommand('saveTimeOff', { staffId, ...days });

    await salon.runCommand('deleteTimeOff', { id });

    expect(await addAppointment(salon)).toMatchObject({ status: 'confirmed' });
  });

  test('cannot end before it starts', async () => {
    await expect(salon.runCommand('saveTimeOff', { staffId, ...days, toDay: '2027-02-26' })).rejects.toMatchObject({
      details: { issues: [{ field: 'toDay' }] },
    });
  });
});

describe('rooms', () => {
  let serviceIds;
  let room;
  beforeEach(async () => {
    serviceIds = [(await addService(salon)).id];
    room = await salon.runCommand('saveRoom', { name: 'Stone room', serviceIds });
  });

  test('a booking is assigned the room that its service needs', async () => {
    expect((await addAppointment(salon, { serviceIds })).roomBookings).toMatchObject([{ roomId: room.id }]);
  });

  test('a booking warns when a colleague has the only room', async () => {
    await addAppointment(salon, { serviceIds, staffId: salon.staff.doctor.id });

    await expectConflict(addAppointment(salon, { serviceIds }), 'room');
  });

  test('deleting a room removes it from its services', async () => {
    await salon.runCommand('deleteRoom', { id: room.id });

    expect(await salon.getRecord('services', serviceIds[0])).toMatchObject({ roomIds: [] });
  });
});

describe('findFirstAvailable', () => {
  let serviceIds;
  beforeEach(async () => {
    serviceIds = [(await addService(salon)).id];
  });

  test('offers the staff member who is free first', async () => {
    const start = toSalonInstant('09:00');
    await addAppointment(salon, { start });
    await addAppointment(salon, { start, staffId: salon.staff.owner.id });

    expect(await salon.runCommand('findFirstAvailable', { serviceIds })).toEqual({
      start,
      staffId: salon.staff.doctor.id,
    });
  });

  test('skips the days on which the business is closed', async () => {
    await salon.runCommand('saveBusiness', {
      openingHours: { 3: AFTERNOON, 4: AFTERNOON },
      closedDays: ['2027-03-03'],
    });

    expect(await salon.runCommand('findFirstAvailable', { serviceIds })).toMatchObject({
      start: toSalonInstant('13:00', '2027-03-04'),
    });
  });

  test('refuses when nobody performs the service', async () => {
    const clinicalService = await addService(salon, { isClinical: true });

    await expect(salon.runCommand('findFirstAvailable', { serviceIds: [clinicalService.id] })).rejects.toMatchObject({
      reason: 'no_free_time',
    });
  });
});
