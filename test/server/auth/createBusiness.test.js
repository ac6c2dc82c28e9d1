import { planActivation } from '../../../functions/domain/subscription/changes.js';
import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { changeSubscription } from '../../../functions/jobs/changeSubscription.js';
import { getBusinessRef } from '../../../functions/pipeline/BusinessStore.js';
import { createAuthClient, decodeCustomToken, NEW_BUSINESS } from '../../support/authClient.js';

let client;
let auth;
beforeEach(async () => {
  client = createAuthClient();
  auth = await client.signIn();
});

const createBusiness = (fields) => client.callHandler('createBusiness', { ...NEW_BUSINESS, ...fields }, auth);

test('returns a token with the claims of the owner', async () => {
  const { token, businessId, staffId } = await createBusiness();

  expect(decodeCustomToken(token)).toEqual({ uid: auth.uid, claims: { businessId, staffId, role: 'owner' } });
});

test('starts a trial that ends 15 days after server time', async () => {
  const { businessId } = await createBusiness();

  const business = (await getBusinessRef(client.dependencies.db, businessId).get()).data();
  expect(business).toMatchObject({ subscriptionStatus: 'trial', trialEndsAt: client.clock.now + 15 * DAY_MS });
});

test('starts with no records but the owner and the subscription history', async () => {
  const { businessId } = await createBusiness();

  const collections = await getBusinessRef(client.dependencies.db, businessId).listCollections();
  expect(collections.map(({ id }) => id)).toEqual(['staff', 'subscriptionEvents']);
});

test('returns the same business when the key is resent', async () => {
  const { businessId } = await createBusiness({ key: 'form-1' });

  expect(await createBusiness({ key: 'form-1' })).toMatchObject({ businessId });
});

test.each([{ currency: 'XYZ' }, { country: 'ZZ' }, { timezone: 'Mars/Olympus' }, { name: ' ' }, { trialEndsAt: 4e12 }])(
  'refuses %j',
  async (fields) => {
    await expect(createBusiness(fields)).rejects.toMatchObject({ reason: 'invalid_input' });
  },
);

test('refuses a signed-out caller', async () => {
  await expect(client.callHandler('createBusiness', NEW_BUSINESS)).rejects.toMatchObject({ reason: 'unauthenticated' });
});

test('opens the business that was used last at the next sign-in', async () => {
  const { businessId } = await createBusiness();
  await createBusiness();

  await client.callHandler('switchBusiness', { businessId }, auth);

  expect((await client.signIn(auth.token.email)).token).toMatchObject({ businessId });
});

describe('a user with three trials', () => {
  let businessId;
  beforeEach(async () => {
    await createBusiness();
    await createBusiness();
    ({ businessId } = await createBusiness());
  });

  test('cannot start a fourth', async () => {
    await expect(createBusiness()).rejects.toMatchObject({ reason: 'trial_limit_reached' });
  });

  test('can start another once one has subscribed', async () => {
    await changeSubscription(client.dependencies, { businessId, planChange: planActivation, dayCount: 30 });

    await expect(createBusiness()).resolves.toHaveProperty('token');
  });
});
