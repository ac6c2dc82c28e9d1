import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { addStaff, updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

describe('saveStaff', () => {
  test('stores pay in a separate document', async () => {
    const id = await addStaff(salon, { payBasis: 'hourly', baseRate: 50_000, commissionRates: { product: 5 } });

    expect(await salon.getRecord('payRates', id)).toEqual({
      id,
      rates: [{ fromMonth: '2027-03', payBasis: 'hourly', baseRate: 50_000 }],
      commissionRates: { service: null, product: 5, card: null },
    });
  });

  test('keeps pay out of the staff record, which colleagues read', async () => {
    const id = await addStaff(salon, { payBasis: 'hourly', baseRate: 50_000, commissionRates: { product: 5 } });

    expect(Object.keys(await salon.getRecord('staff', id)).join()).not.toMatch(/pay|rate/i);
  });

  test('keeps the role when an edit sends none', async () => {
    await updateStaff(salon, 'manager', { role: null });

    expect(await salon.getRecord('staff', salon.staff.manager.id)).toMatchObject({ role: 'manager' });
  });

  test('logs a role change', async () => {
    await updateStaff(salon, 'practitioner', { role: 'manager' });

    expect(await salon.listRecords('activity')).toMatchObject([
      { action: 'role', summary: 'Changed Priya Patel from practitioner to manager' },
    ]);
  });

  test("refuses a colleague's e-mail address", async () => {
    await expect(addStaff(salon, { email: salon.staff.manager.email.toUpperCase() })).rejects.toMatchObject({
      reason: 'staff_email_taken',
      details: { field: 'email', name: 'Marco Mills' },
    });
  });
});

describe('deactivation', () => {
  test('revokes access although the token is still valid', async () => {
    await updateStaff(salon, 'manager', { active: false });

    await expect(salon.runCommand('saveCustomer', { name: 'Linh' }, { as: 'manager' })).rejects.toMatchObject({
      reason: 'not_a_member',
    });
  });

  test('is undone by reactivation', async () => {
    await updateStaff(salon, 'manager', { active: false });
    await updateStaff(salon, 'manager', { active: true });

    await expect(salon.runCommand('saveCustomer', { name: 'Linh' }, { as: 'manager' })).resolves.toHaveProperty('id');
  });

  test('works after the trial has expired', async () => {
    salon.clock.now += 16 * DAY_MS;

    await updateStaff(salon, 'manager', { role: 'manager', active: false });

    expect(await salon.getRecord('staff', salon.staff.manager.id)).toMatchObject({ active: false });
  });

  test.each([{ name: 'Marco Moss' }, { baseRate: 1 }])('cannot also change %j after expiry', async (fields) => {
    salon.clock.now += 16 * DAY_MS;

    await expect(updateStaff(salon, 'manager', { ...fields, active: false })).rejects.toMatchObject({
      reason: 'read_only',
    });
  });
});

describe('the last owner', () => {
  test.each([{ role: 'manager' }, { active: false }])('cannot be changed to %j', async (fields) => {
    await expect(updateStaff(salon, 'owner', fields)).rejects.toMatchObject({ reason: 'last_owner' });
  });

  test('is not replaced by an owner whose invitation is pending', async () => {
    await addStaff(salon, { role: 'owner', email: 'mai@example.com' });

    await expect(updateStaff(salon, 'owner', { active: false })).rejects.toMatchObject({ reason: 'last_owner' });
  });

  test('can be demoted once another owner exists', async () => {
    await updateStaff(salon, 'manager', { role: 'owner' });

    await updateStaff(salon, 'owner', { role: 'manager' });

    expect(await salon.getRecord('staff', salon.staff.owner.id)).toMatchObject({ role: 'manager' });
  });
});
