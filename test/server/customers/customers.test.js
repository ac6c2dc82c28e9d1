import { unpackShard } from '../../../functions/domain/customers/directory.js';
import { addAppointment } from '../../support/appointmentBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

async function listDirectoryEntries() {
  return (await salon.listRecords('customerDirectory')).flatMap(unpackShard);
}

describe('saveCustomer', () => {
  test('stores the phone in E.164', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh', phone: '0912 345 678' });

    expect(await salon.getRecord('customers', id)).toMatchObject({ phone: '+84912345678' });
  });

  test('defaults marketing consent to off', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh' });

    expect(await salon.getRecord('customers', id)).toMatchObject({ marketingOptIn: false });
  });

  test('keeps the fields that an edit does not send', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh', notes: 'Likes tea', marketingOptIn: true });

    await salon.runCommand('saveCustomer', { id, name: 'Linh Tran' });

    expect(await salon.getRecord('customers', id)).toMatchObject({ notes: 'Likes tea', marketingOptIn: true });
  });

  test('clears a field that an edit sends blank', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh', email: 'linh@example.com' });

    await salon.runCommand('saveCustomer', { id, name: 'Linh', email: '' });

    expect(await salon.getRecord('customers', id)).toMatchObject({ email: null });
  });

  test('updates the directory entry on rename', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh', phone: '0912345678' });

    await salon.runCommand('saveCustomer', { id, name: 'Linh Tran' });

    expect(await listDirectoryEntries()).toMatchObject([{ id, name: 'Linh Tran', phone: '+84912345678' }]);
  });

  test('refuses an impossible phone and names the field', async () => {
    await expect(salon.runCommand('saveCustomer', { name: 'Linh', phone: '12' })).rejects.toMatchObject({
      reason: 'invalid_phone',
      details: { field: 'phone' },
    });
  });
});

describe('deleteCustomer', () => {
  test('erases the personal details', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh', phone: '0912345678', notes: 'Likes tea' });

    await salon.runCommand('deleteCustomer', { id });

    expect(await salon.getRecord('customers', id)).toMatchObject({ name: 'Deleted customer', phone: null, notes: '' });
  });

  test('cancels an upcoming appointment and clears its note', async () => {
    const appointment = await addAppointment(salon, { note: 'Call her at home' });

    await salon.runCommand('deleteCustomer', { id: appointment.customerId });

    expect(await salon.getRecord('appointments', appointment.id)).toMatchObject({ status: 'cancelled', note: '' });
  });

  test('removes the directory entry', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh' });

    await salon.runCommand('deleteCustomer', { id });

    expect(await listDirectoryEntries()).toEqual([]);
  });
});
