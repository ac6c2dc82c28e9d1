import { runCommand } from '../../../functions/pipeline/runCommand.js';
import { createTestSalon } from '../../support/testSalon.js';

const INPUT = { name: 'Linh' };

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

describe('idempotency', () => {
  test('a resend returns the first result and writes nothing more', async () => {
    const firstResult = await salon.runCommand('saveCustomer', INPUT, { key: 'form-1' });

    expect(await salon.runCommand('saveCustomer', INPUT, { key: 'form-1' })).toEqual(firstResult);
    expect(await salon.listRecords('customers')).toHaveLength(1);
  });

  test('two concurrent calls with one key write once', async () => {
    const save = () => salon.runCommand('saveCustomer', INPUT, { key: 'form-1' });

    await Promise.all([save(), save()]);

    expect(await salon.listRecords('customers')).toHaveLength(1);
  });

  test('a used key with other input is refused', async () => {
    await salon.runCommand('saveCustomer', INPUT, { key: 'form-1' });

    await expect(salon.runCommand('saveCustomer', { name: 'Lan' }, { key: 'form-1' })).rejects.toMatchObject({
      reason: 'key_reused',
    });
  });

  test('another member cannot read a result through its key', async () => {
    await salon.runCommand('saveCustomer', INPUT, { key: 'form-1' });

    await expect(salon.runCommand('saveCustomer', INPUT, { key: 'form-1', as: 'manager' })).rejects.toMatchObject({
      reason: 'key_reused',
    });
  });

  test('a refused command leaves its key unused', async () => {
    await expect(salon.runCommand('saveCustomer', { ...INPUT, phone: '1' }, { key: 'form-1' })).rejects.toThrow();

    expect(await salon.listRecords('commandKeys')).toEqual([]);
  });

  test('a resend after the trial has ended still returns the first result', async () => {
    const firstResult = await salon.runCommand('saveCustomer', INPUT, { key: 'form-1' });
    salon.clock.now = (await salon.getBusiness()).trialEndsAt;

    expect(await salon.runCommand('saveCustomer', INPUT, { key: 'form-1' })).toEqual(firstResult);
  });
});

describe('access', () => {
  const data = { name: 'saveCustomer', key: 'form-1', input: INPUT };

  test('a token whose staff record belongs to another user is refused', async () => {
    const auth = { ...salon.getAuth('owner'), uid: 'someone-else' };

    await expect(runCommand(salon.dependencies, { auth, data })).rejects.toMatchObject({ reason: 'not_a_member' });
  });

  test('a demotion applies while the token still has the old role', async () => {
    const { id } = await salon.runCommand('saveCustomer', INPUT);
    await salon.runCommand('saveStaff', { id: salon.staff.manager.id, name: 'Marco', role: 'practitioner' });

    await expect(salon.runCommand('deleteCustomer', { id }, { as: 'manager' })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

describe('input', () => {
  test('an inherited property is not a command', async () => {
    await expect(salon.runCommand('constructor', INPUT)).rejects.toMatchObject({ reason: 'unknown_command' });
  });

  test('an unknown field is refused', async () => {
    await expect(salon.runCommand('saveCustomer', { ...INPUT, visitCount: 9 })).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });

  test('half of a truncated emoji is removed from text', async () => {
    const { id } = await salon.runCommand('saveCustomer', { name: 'Linh 🌸🌸'.slice(0, -1) });

    expect(await salon.getRecord('customers', id)).toMatchObject({ name: 'Linh 🌸' });
  });

  test('a refusal names the invalid field', async () => {
    await expect(salon.runCommand('saveCustomer', { name: ' ' })).rejects.toMatchObject({
      details: { issues: [{ field: 'name', message: 'Enter a name' }] },
    });
  });
});
