import { randomInt } from 'node:crypto';
import { times } from 'remeda';
import { DAY_MS } from '../domain/time/durations.js';
import { toRecord } from '../pipeline/firestoreQuery.js';

// Short and alphanumeric, because the link counts towards an SMS's length. 12 characters hold 71 random bits.
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 12;
const TOKEN_PATTERN = new RegExp(`^[${TOKEN_ALPHABET}]{${TOKEN_LENGTH}}$`);
const TOKEN_RETENTION_MS = 730 * DAY_MS;

function createToken() {
  return times(TOKEN_LENGTH, () => TOKEN_ALPHABET[randomInt(TOKEN_ALPHABET.length)]).join('');
}

function getTokenRef(db, token) {
  return db.collection('unsubscribeTokens').doc(token);
}

function getUnsubscribeUrl(settings, token) {
  return `${settings.functionsUrl}/unsubscribe/${token}`;
}

/** A link of the real length that belongs to no customer, for previews and test messages. */
export function getSampleUnsubscribeUrl(settings) {
  return getUnsubscribeUrl(settings, 'x'.repeat(TOKEN_LENGTH));
}

/** Resolves to one link for each of `customers`, in order. */
export async function createUnsubscribeUrls({ dependencies, business, now }, { customers, channel }) {
  const { db, settings } = dependencies;
  const expireAt = new Date(now + TOKEN_RETENTION_MS);
  const batch = db.batch();
  const urls = [];
  for (const customer of customers) {
    const token = createToken();
    batch.create(getTokenRef(db, token), { businessId: business.id, customerId: customer.id, channel, expireAt });
    urls.push(getUnsubscribeUrl(settings, token));
  }
  await batch.commit();
  return urls;
}

/** Resolves to `{ businessId, customerId, channel }`, or null for an unknown `token`. */
export async function findTokenRecord(db, token) {
  return TOKEN_PATTERN.test(token) ? toRecord(await getTokenRef(db, token).get()) : null;
}
