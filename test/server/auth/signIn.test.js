import { hashEmail } from '../../../functions/auth/users.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time/durations.js';
import { createAuthClient, createEmailAddress, decodeCustomToken } from '../../support/authClient.js';

let client;
let email;
beforeEach(() => {
  client = createAuthClient();
  email = createEmailAddress();
});
afterEach(() => jest.restoreAllMocks());

const verifyCode = (code) => client.callHandler('verifyCode', { email, code });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');
const submitWrongCode = (code) => verifyCode(getWrongCode(code)).catch((refusal) => refusal.reason);

async function submitWrongCodes(code, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await submitWrongCode(code);
}

describe('requestCode', () => {
  test('stores only a salted hash of the code', async () => {
    await client.requestCode(email);

    const snapshot = await client.dependencies.db.collection('oneTimeCodes').doc(hashEmail(email)).get();
    expect(snapshot.get('code')).toEqual({
      hash: expect.stringMatching(/^[\da-f]{64}$/),
      salt: expect.stringMatching(/^[\da-f-]{36}$/),
      expiresAt: client.clock.now + 10 * MINUTE_MS,
    });
  });

  test('replies identically for a known and an unknown address', async () => {
    await client.signUpOwner(email);

    const knownReply = await client.callHandler('requestCode', { email });

    expect(await client.callHandler('requestCode', { email: createEmailAddress() })).toEqual(knownReply);
  });

  test('refuses a list of addresses', async () => {
    await expect(client.requestCode('a@example.com,b@example.com')).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  test.each([
    ['unavailable', 'code_not_sent'],
    ['rejected', 'email_rejected'],
  ])('reports a sender result of %s as %s', async (error, reason) => {
    client.dependencies.senders.email.send = async () => ({ ok: false, error });

    await expect(client.requestCode(email)).rejects.toMatchObject({ reason });
  });

  describe('after 20 requests', () => {
    beforeEach(async () => {
      for (let request = 0; request < 20; request++) await client.requestCode(email);
    });

    test('refuses another', async () => {
      await expect(client.requestCode(email)).rejects.toMatchObject({ reason: 'code_limit_reached' });
    });

    test('sends again a day later', async () => {
      client.clock.now += DAY_MS;

      expect(await client.requestCode(email)).toMatch(/^\d{6}$/);
    });
  });
});

describe('verifyCode', () => {
  test('gives a new user a token without claims', async () => {
    const { token } = await verifyCode(await client.requestCode(email));

    expect(decodeCustomToken(token).claims).toEqual({});
  });

  test('gives a member their staff claims', async () => {
    const { token } = await client.signUpOwner(email);

    expect(token).toMatchObject({ businessId: expect.any(String), staffId: expect.any(String), role: 'owner' });
  });

  test('omits the staff claims of a member who signs in as a customer', async () => {
    await client.signUpOwner(email);

    expect((await client.signIn(email, { asCustomer: true })).token).toEqual({ email, email_verified: true });
  });

  test('ignores case and outer spaces in the address', async () => {
    const { uid } = await client.signIn(email);
    const code = await client.requestCode(email);

    const { token } = await client.callHandler('verifyCode', { email: ` ${email.toUpperCase()} `, code });

    expect(decodeCustomToken(token).uid).toBe(uid);
  });

  test('does not sign in to an unverified user who registered the same address', async () => {
    const unverifiedUser = await client.dependencies.auth.createUser({ email });

    expect((await client.signIn(email)).uid).not.toBe(unverifiedUser.uid);
  });

  test('refuses a wrong code', async () => {
    expect(await submitWrongCode(await client.requestCode(email))).toBe('code_invalid');
  });

  test('refuses a code that was never requested', async () => {
    await expect(verifyCode('123456')).rejects.toMatchObject({ reason: 'code_invalid' });
  });

  test('refuses a code that was already used', async () => {
    const code = await client.requestCode(email);
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code_invalid' });
  });

  test('accepts a code until just before ten minutes', async () => {
    const code = await client.requestCode(email);
    client.clock.now += 10 * MINUTE_MS - 1;

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('refuses a code after ten minutes', async () => {
    const code = await client.requestCode(email);
    client.clock.now += 10 * MINUTE_MS;

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code_invalid' });
  });

  test('keeps the code valid when the token cannot be signed', async () => {
    const code = await client.requestCode(email);
    jest.spyOn(client.dependencies.auth, 'createCustomToken').mockRejectedValueOnce(new Error('signBlob denied'));
    await expect(verifyCode(code)).rejects.toThrow('signBlob denied');

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });
});

describe('the lock', () => {
  test('does not apply after four wrong codes', async () => {
    const code = await client.requestCode(email);
    await submitWrongCodes(code, 4);

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('refuses the correct code for 15 minutes after five wrong ones', async () => {
    const code = await client.requestCode(email);
    await submitWrongCodes(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject({
      reason: 'address_locked',
      details: { retryAfterMs: 15 * MINUTE_MS },
    });
  });

  test('counts concurrent attempts', async () => {
    const code = await client.requestCode(email);

    const reasons = await Promise.all(Array.from({ length: 7 }, () => submitWrongCode(code)));

    expect(reasons.sort()).toEqual([...Array(3).fill('address_locked'), ...Array(4).fill('code_invalid')]);
  });

  test('keeps the failure count when a new code is requested', async () => {
    await submitWrongCodes(await client.requestCode(email), 4);

    expect(await submitWrongCode(await client.requestCode(email))).toBe('address_locked');
  });

  test('refuses a request for a new code', async () => {
    await submitWrongCodes(await client.requestCode(email), 5);

    await expect(client.requestCode(email)).rejects.toMatchObject({ reason: 'address_locked' });
  });

  test('ends after 15 minutes', async () => {
    await submitWrongCodes(await client.requestCode(email), 5);
    client.clock.now += 15 * MINUTE_MS;

    await expect(client.signIn(email)).resolves.toHaveProperty('uid');
  });

  test('lasts for the rest of the 24 hours after 20 wrong codes', async () => {
    for (let round = 0; round < 4; round++) {
      await submitWrongCodes(await client.requestCode(email), 5);
      client.clock.now += 15 * MINUTE_MS;
    }

    await expect(client.requestCode(email)).rejects.toMatchObject({
      reason: 'address_locked',
      details: { retryAfterMs: DAY_MS - 60 * MINUTE_MS },
    });
  });
});
