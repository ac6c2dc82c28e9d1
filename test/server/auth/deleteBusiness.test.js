import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { runDailySteps } from '../../../functions/jobs/dailySteps.js';
import { createAuthClient } from '../../support/authClient.js';
import { addStaff, updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let client;
beforeEach(async () => {
  salon = await createTestSalon();
  client = createAuthClient(salon);
});

const callAs = (alias, name, data) => client.callHandler(name, data, salon.getAuth(alias));
const restoreBusiness = (alias = 'owner') => callAs(alias, 'restoreBusiness', { businessId: salon.id });
const saveCustomer = () => salon.runCommand('saveCustomer', { name: 'Linh' }, { as: 'manager' });

async function deleteBusiness(alias = 'owner') {
  const code = await client.requestDeletionCode('delete_business', salon.getAuth(alias));
  return callAs(alias, 'deleteBusiness', { code });
}

describe('deleteBusiness', () => {
  test('refuses a manager', async () => {
    await expect(deleteBusiness('manager')).rejects.toMatchObject({ reason: 'permission_denied' });
  });

  test('refuses a sign-in code', async () => {
    const code = await client.requestCode(salon.staff.owner.email);

    await expect(callAs('owner', 'deleteBusiness', { code })).rejects.toMatchObject({ reason: 'code_invalid' });
  });

  test('works after the trial has ended', async () => {
    salon.clock.now += 20 * DAY_MS;

    await deleteBusiness();

    expect(await salon.getBusiness()).toMatchObject({ deletedAt: salon.clock.now });
  });

  test('hides the pending invitations', async () => {
    const invitedAuth = await client.signIn();
    await addStaff(salon, { email: invitedAuth.token.email });

    await deleteBusiness();

    expect(await client.callHandler('listBusinesses', {}, invitedAuth)).toMatchObject({ invitations: [] });
  });
});

describe('a deleted business', () => {
  beforeEach(async () => {
    await saveCustomer();
    await updateStaff(salon, 'practitioner', { active: false });
    await deleteBusiness();
  });

  test('refuses commands', async () => {
    await expect(saveCustomer()).rejects.toMatchObject({ reason: 'not_a_member' });
  });

  test('issues no token', async () => {
    await expect(callAs('owner', 'switchBusiness', { businessId: salon.id })).rejects.toMatchObject({
      reason: 'not_a_member',
    });
  });

  test('is listed for its owner with the time of erasure', async () => {
    expect(await callAs('owner', 'listBusinesses')).toMatchObject({
      businesses: [],
      deletedBusinesses: [{ businessId: salon.id, erasedAt: salon.clock.now + 30 * DAY_MS }],
    });
  });

  test('is not listed for a manager', async () => {
    expect(await callAs('manager', 'listBusinesses')).toMatchObject({ businesses: [], deletedBusinesses: [] });
  });

  test('accepts commands again when restored within 30 days', async () => {
    await restoreBusiness();

    await expect(saveCustomer()).resolves.toHaveProperty('id');
  });

  test('keeps an earlier deactivation when restored', async () => {
    await restoreBusiness();

    expect(await salon.getRecord('staff', salon.staff.practitioner.id)).toMatchObject({ active: false });
  });

  test('cannot be restored by a manager', async () => {
    await expect(restoreBusiness('manager')).rejects.toMatchObject({ reason: 'not_restorable' });
  });

  test('cannot be restored after 30 days', async () => {
    salon.clock.now += 30 * DAY_MS;

    await expect(restoreBusiness()).rejects.toMatchObject({ reason: 'not_restorable' });
  });

  test('is kept by the daily job until 30 days have passed', async () => {
    salon.clock.now += 30 * DAY_MS - 1;

    await runDailySteps(salon.dependencies, await salon.getBusiness());

    expect(await salon.listRecords('customers')).toHaveLength(1);
  });

  test('is erased whole by the daily job after 30 days', async () => {
    salon.clock.now += 30 * DAY_MS;

    await runDailySteps(salon.dependencies, await salon.getBusiness());

    expect(await salon.getBusiness()).toBeNull();
    expect(await salon.ref.listCollections()).toEqual([]);
  });
});
