import { addAppointment } from '../../support/appointmentBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let entryInput;
beforeEach(async () => {
  salon = await createTestSalon();
  const customer = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const service = await addService(salon);
  entryInput = { customerId: customer.id, serviceIds: [service.id], fromDay: '2027-03-01', toDay: '2027-03-02' };
});

test('an entry lists each day of its range', async () => {
  const { id } = await salon.runCommand('saveWaitlistEntry', entryInput);

  expect(await salon.getRecord('waitlist', id)).toMatchObject({ days: ['2027-03-01', '2027-03-02'] });
});

test('an entry whose days have passed is refused', async () => {
  await expect(
    salon.runCommand('saveWaitlistEntry', { ...entryInput, fromDay: '2027-02-27', toDay: '2027-02-28' }),
  ).rejects.toMatchObject({ reason: 'waiting_days_past' });
});

test('booking from an entry removes it', async () => {
  const { id } = await salon.runCommand('saveWaitlistEntry', entryInput);

  await addAppointment(salon, { waitlistEntryId: id });

  expect(await salon.listRecords('waitlist')).toEqual([]);
});

test('deleteWaitlistEntry removes the entry', async () => {
  const { id } = await salon.runCommand('saveWaitlistEntry', entryInput);

  await salon.runCommand('deleteWaitlistEntry', { id });

  expect(await salon.listRecords('waitlist')).toEqual([]);
});
