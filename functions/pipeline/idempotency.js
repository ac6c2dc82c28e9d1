import { createHash } from 'node:crypto';
import stringifyStably from 'safe-stable-stringify';
import { Refusal } from '../domain/refusal.js';
import { DAY_MS } from '../domain/time/durations.js';

const KEY_RETENTION_MS = 90 * DAY_MS;

export function hashRequest({ name, input, staffId }) {
  return createHash('sha256').update(stringifyStably({ name, input, staffId })).digest('base64url');
}

export function getStoredResult(keyRecord, requestHash) {
  if (keyRecord.requestHash !== requestHash) throw new Refusal('key_reused');
  return JSON.parse(keyRecord.resultJson);
}

/** `expireAt` is a Date because Firestore's TTL policy reads only timestamps. */
export function storeResult({ store, caller, now }, { key, name, requestHash, result }) {
  store.create('commandKeys', {
    id: key,
    name,
    requestHash,
    resultJson: JSON.stringify(result),
    byStaffId: caller.id,
    at: now,
    expireAt: new Date(now + KEY_RETENTION_MS),
  });
}
