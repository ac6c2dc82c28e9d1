import { hashEmail } from '../../functions/auth/users.js';
import { createAuthClient } from '../support/authClient.js';
import { createRulesEnvironment, isAllowed } from './rulesEnvironment.js';

let salon;
let owner;
let cleanUp;
beforeEach(async () => {
  const environment = await createRulesEnvironment();
  ({ salon, cleanUp } = environment);
  owner = environment.callers.owner;
});
afterEach(() => cleanUp());

test.each([{ trialEndsAt: 4e12 }, { subscriptionStatus: 'active' }])('an owner cannot write %j', async (fields) => {
  expect(await isAllowed(owner.db.doc(salon.ref.path).update(fields))).toBe(false);
});

test('a user cannot read the stored code of their own address', async () => {
  expect(await isAllowed(owner.db.doc(`oneTimeCodes/${hashEmail(salon.staff.owner.email)}`).get())).toBe(false);
});

test('a user cannot write their own account record', async () => {
  expect(await isAllowed(owner.db.doc(`accounts/${owner.uid}`).set({ lastBusinessId: salon.id }))).toBe(false);
});

describe('the owner of a deleted business', () => {
  beforeEach(async () => {
    const client = createAuthClient(salon);
    const auth = salon.getAuth('owner');
    await client.callHandler(
      'deleteBusiness',
      { code: await client.requestDeletionCode('delete_business', auth) },
      auth,
    );
  });

  test('cannot read the business', async () => {
    expect(await isAllowed(owner.db.doc(salon.ref.path).get())).toBe(false);
  });

  test('cannot read its customers', async () => {
    expect(await isAllowed(owner.db.collection(`${salon.ref.path}/customers`).get())).toBe(false);
  });
});
