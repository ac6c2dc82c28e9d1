import { createHash } from 'node:crypto';
import { Refusal } from '../domain/refusal.js';

export function hashEmail(email) {
  return createHash('sha256').update(email).digest('hex');
}

/** The server's own document about a user. Unlike `users/{uid}`, it is closed to clients. */
export function getAccountRef(db, uid) {
  return db.collection('accounts').doc(uid);
}

/** Returns `{ uid, email }` from a callable's `request.auth`. Only `verifyCode` marks an address as verified. */
export function getVerifiedUser(auth) {
  if (!auth?.token.email_verified) throw new Refusal('unauthenticated');
  return { uid: auth.uid, email: auth.token.email };
}

/** An ID token outlives its deleted account by up to an hour, and nothing new may be bound to that uid. */
export async function assertUserExists(adminAuth, uid) {
  const { users } = await adminAuth.getUsers([{ uid }]);
  if (users.length === 0) throw new Refusal('unauthenticated');
}

/** Call only once the caller has proved that they read the mail of `email`. */
export async function findOrCreateUser(adminAuth, email) {
  const [existingUser] = (await adminAuth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser;
  // An unverified user was registered through the Auth API by someone who may not own the address.
  if (existingUser) await adminAuth.deleteUser(existingUser.uid);
  return adminAuth.createUser({ email, emailVerified: true });
}
