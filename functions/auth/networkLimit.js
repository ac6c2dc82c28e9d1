import { createHash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { planNetworkRequest } from '../domain/auth/codeState.js';
import { runWriteTransaction } from '../pipeline/runWriteTransaction.js';

// One IPv6 subscriber holds at least a /64, which is the first four 16-bit parts.
const IPV6_PREFIX_PART_COUNT = 4;

/**
 * Cloud Run appends the peer's address to any X-Forwarded-For that the client sent, so only the last entry can be
 * trusted. Returns null for a request that passed no proxy, as in the emulator.
 */
function getCallerNetwork(rawRequest) {
  const forwardedFor = rawRequest?.headers['x-forwarded-for'];
  if (!forwardedFor) return null;
  const address = ipaddr.process(forwardedFor.split(',').at(-1).trim());
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':');
}

/** Counts a request for a code against the caller's network, or refuses it. */
export async function countNetworkRequest({ db, getNow }, rawRequest) {
  const network = getCallerNetwork(rawRequest);
  if (!network) return;

  const ref = db.collection('networkRequests').doc(createHash('sha256').update(network).digest('hex'));
  await runWriteTransaction(db, async (transaction) => {
    const state = planNetworkRequest({ storedState: (await transaction.get(ref)).data(), now: getNow() });
    transaction.set(ref, { ...state, expireAt: new Date(state.windowEndsAt) });
  });
}
