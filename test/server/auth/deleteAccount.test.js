import { createAuthClient, NEW_BUSINESS } from '../../support/authClient.js';
import { addStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let client;
beforeEach(async () => {
  salon = await createTestSalon();
  client = createAuthClient(salon);
});

async function joinSalon(role) {
  const auth = await client.signIn();
  const staffId = await addStaff(salon, { name: 'Mai Pham', phone: '0912345678', email: auth.token.email, role });
  await client.callHandler('switchBusiness', { businessId: salon.id }, auth);
  return { auth, staffId };
}

async function deleteAccount(auth) {
  const code = await client.requestDeletionCode('delete_account', auth);
  return client.callHandler('deleteAccount', { code }, auth);
}

test('deletes the Auth user', async () => {
  const auth = await client.signIn();

  await deleteAccount(auth);

  await expect(salon.dependencies.auth.getUser(auth.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test("deletes the user's own documents", async () => {
  const { db } = salon.dependencies;
  const { auth } = await joinSalon('manager');
  await db.doc(`users/${auth.uid}`).set({ calendarView: 'week' });

  await deleteAccount(auth);

  const snapshots = await db.getAll(db.doc(`users/${auth.uid}`), db.doc(`accounts/${auth.uid}`));
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, false]);
});

test('leaves the staff record with a name but no login or contact details', async () => {
  const { auth, staffId } = await joinSalon('manager');

  await deleteAccount(auth);

  const expectedFields = { name: 'Mai Pham', userId: null, email: null, phone: null };
  expect(await salon.getRecord('staff', staffId)).toMatchObject(expectedFields);
});

test('refuses a code that was sent for another purpose', async () => {
  const auth = await client.signIn();
  const code = await client.requestCode(auth.token.email);

  await expect(client.callHandler('deleteAccount', { code }, auth)).rejects.toMatchObject({ reason: 'code_invalid' });
});

test('sends no code to the only owner of a business', async () => {
  await expect(client.requestDeletionCode('delete_account', await client.signUpOwner())).rejects.toMatchObject({
    reason: 'sole_owner',
    details: { businessName: 'Willow Day Spa' },
  });
});

test('refuses an owner whose co-owner was demoted after the code was sent', async () => {
  const { auth } = await joinSalon('owner');
  const code = await client.requestDeletionCode('delete_account', auth);
  await salon.runCommand('saveStaff', { id: salon.staff.owner.id, name: 'Olivia Owens', role: 'manager' });

  await expect(client.callHandler('deleteAccount', { code }, auth)).rejects.toMatchObject({ reason: 'sole_owner' });
});

test('allows an owner who has a co-owner', async () => {
  const { auth } = await joinSalon('owner');

  await expect(deleteAccount(auth)).resolves.toEqual({});
});

test('allows the only owner of a deleted business', async () => {
  const auth = await client.signUpOwner();
  await client.callHandler('deleteBusiness', { code: await client.requestDeletionCode('delete_business', auth) }, auth);

  await expect(deleteAccount(auth)).resolves.toEqual({});
});

describe('the unexpired token of a deleted account', () => {
  let auth;
  beforeEach(async () => {
    auth = await client.signIn();
    await deleteAccount(auth);
  });

  test('cannot create a business', async () => {
    await expect(client.callHandler('createBusiness', NEW_BUSINESS, auth)).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });

  test('cannot accept an invitation', async () => {
    await addStaff(salon, { email: auth.token.email });

    await expect(client.callHandler('switchBusiness', { businessId: salon.id }, auth)).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });
});
