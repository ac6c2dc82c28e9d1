import { addAppointment, addCompletedAppointment, advanceAppointment } from '../../support/appointmentBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

describe('setAppointmentStatus', () => {
  test('refuses to skip the check-in', async () => {
    const { id } = await addAppointment(salon);

    await expect(advanceAppointment(salon, id, ['completed'])).rejects.toMatchObject({
      reason: 'invalid_status_transition',
    });
  });

  test('records a completed visit on the customer', async () => {
    const { customerId, serviceIds } = await addCompletedAppointment(salon);

    expect(await salon.getRecord('customers', customerId)).toMatchObject({
      visitCount: 1,
      lastVisitDay: '2027-03-01',
      serviceIds,
    });
  });

  test('counts a no-show in the totals of the appointment’s day', async () => {
    const { id } = await addAppointment(salon);
    salon.clock.now = Date.parse('2027-03-03T02:00:00Z');

    await advanceAppointment(salon, id, ['no_show']);

    expect(await salon.getRecord('dayTotals', '2027-03-01')).toMatchObject({ visits: { no_show: 1 } });
  });

  test('completes the visit of a customer who was deleted after checking in', async () => {
    const { id, customerId } = await addAppointment(salon, { isWalkIn: true });
    await salon.runCommand('deleteCustomer', { id: customerId });

    expect(await advanceAppointment(salon, id, ['completed'])).toMatchObject({ status: 'completed' });
  });
});

describe('undoAppointmentStatus', () => {
  test('takes back only the last transition', async () => {
    const { id } = await addCompletedAppointment(salon);

    await salon.runCommand('undoAppointmentStatus', { id }, { as: 'manager' });

    expect(await salon.getRecord('appointments', id)).toMatchObject({ status: 'checked_in' });
  });

  test('is logged as a correction', async () => {
    const { id } = await addCompletedAppointment(salon);

    await salon.runCommand('undoAppointmentStatus', { id });

    expect(await salon.listRecords('activity')).toMatchObject([{ action: 'correction', refId: id }]);
  });

  test('removes the visit from the customer', async () => {
    const { id, customerId } = await addCompletedAppointment(salon);

    await salon.runCommand('undoAppointmentStatus', { id });

    expect(await salon.getRecord('customers', customerId)).toMatchObject({
      visitCount: 0,
      lastVisitDay: null,
      serviceIds: [],
    });
  });

  test('warns when the slot of a cancelled appointment has been booked since', async () => {
    const { id } = await addAppointment(salon);
    await advanceAppointment(salon, id, ['cancelled']);
    await addAppointment(salon);

    await expect(salon.runCommand('undoAppointmentStatus', { id })).rejects.toMatchObject({
      reason: 'appointment_conflict',
    });
  });

  test('refuses a second undo of the same transition', async () => {
    const { id } = await addCompletedAppointment(salon);
    await salon.runCommand('undoAppointmentStatus', { id, expectedStatus: 'completed' });

    await expect(salon.runCommand('undoAppointmentStatus', { id, expectedStatus: 'completed' })).rejects.toMatchObject({
      reason: 'invalid_status_transition',
    });
  });

  test('refuses an appointment that is on an invoice', async () => {
    const { id } = await addCompletedAppointment(salon);
    await salon.ref.collection('appointments').doc(id).update({ invoiceId: 'invoice-1' });

    await expect(salon.runCommand('undoAppointmentStatus', { id })).rejects.toMatchObject({
      reason: 'status_undo_invoiced',
    });
  });

  test('refuses an appointment without a transition', async () => {
    const { id } = await addAppointment(salon);

    await expect(salon.runCommand('undoAppointmentStatus', { id })).rejects.toMatchObject({
      reason: 'no_status_to_undo',
    });
  });
});
