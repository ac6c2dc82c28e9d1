import { createHash, randomInt } from 'node:crypto';
import { requestCode } from '../../../functions/auth/requestCode.js';
import { HOUR_MS } from '../../../functions/domain/time/durations.js';
import { createAuthClient, createEmailAddress } from '../../support/authClient.js';

const HOURLY_LIMIT = 100;

// The addresses are only header values. They are random because the counters outlast a run.
const createIpv6Prefix = () => `2001:db8:${randomInt(2 ** 16).toString(16)}:${randomInt(2 ** 16).toString(16)}`;

let client;
beforeEach(() => {
  client = createAuthClient();
});

function requestCodeFrom(forwardedFor, { dependencies } = client) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return requestCode(dependencies, { data: { email: createEmailAddress() }, rawRequest });
}

test('counts an IPv4 address under its hash, in either notation', async () => {
  const ref = client.dependencies.db.doc(`networkRequests/${createHash('sha256').update('203.0.113.7').digest('hex')}`);
  await ref.delete();

  await requestCodeFrom('203.0.113.7');
  await requestCodeFrom('::ffff:203.0.113.7');

  const windowEndsAt = client.clock.now + HOUR_MS;
  expect((await ref.get()).data()).toEqual({ requestCount: 2, windowEndsAt, expireAt: expect.anything() });
});

describe(`after ${HOURLY_LIMIT} requests from one network`, () => {
  const prefix = createIpv6Prefix();
  const address = `${prefix}::1`;
  const REFUSAL = { reason: 'network_limit_reached', details: { retryAfterMs: HOUR_MS } };

  beforeAll(async () => {
    const setupClient = createAuthClient();
    for (let request = 0; request < HOURLY_LIMIT; request++) await requestCodeFrom(address, setupClient);
  });

  test('refuses another and sends no mail', async () => {
    await expect(requestCodeFrom(address)).rejects.toMatchObject(REFUSAL);
    expect(client.sentMessages).toEqual([]);
  });

  test('refuses another address of the same /64', async () => {
    await expect(requestCodeFrom(`${prefix}:0:0:0:2`)).rejects.toMatchObject(REFUSAL);
  });

  test('ignores the entries that the client put in the header', async () => {
    await expect(requestCodeFrom(`198.51.100.1, ${address}`)).rejects.toMatchObject(REFUSAL);
  });

  test('serves another network', async () => {
    await expect(requestCodeFrom(`${createIpv6Prefix()}::1`)).resolves.toEqual({});
  });

  test('serves the network again an hour later', async () => {
    client.clock.now += HOUR_MS;

    await expect(requestCodeFrom(address)).resolves.toEqual({});
  });
});
