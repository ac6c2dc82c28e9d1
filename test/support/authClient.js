import { randomUUID } from 'node:crypto';
import { createInProcessDependencies } from '../../dev/inProcessDependencies.js';
import { AUTH_HANDLERS } from '../../functions/auth/index.js';
import { DEFAULT_NOW } from './testSalon.js';

export const NEW_BUSINESS = {
  name: 'Willow Day Spa',
  type: 'spa',
  currency: 'USD',
  country: 'US',
  timezone: 'America/New_York',
  ownerName: 'Wendy Wells',
};

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Returns the `{ uid, claims }` of a custom token. */
export function decodeCustomToken(token) {
  const { uid, claims = {} } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
  return { uid, claims };
}

/** Calls the auth handlers in this process. Pass a test salon to share its clock and sent messages. */
export function createAuthClient({ dependencies, clock, sentMessages } = createInProcessDependencies(DEFAULT_NOW)) {
  const callHandler = (name, data, auth) => AUTH_HANDLERS[name](dependencies, { auth, data });
  const getLastCode = (email) => /\b\d{6}\b/.exec(sentMessages.findLast(({ to }) => to === email).text)[0];

  async function requestCode(email) {
    await callHandler('requestCode', { email });
    return getLastCode(email);
  }

  async function requestDeletionCode(purpose, auth) {
    await callHandler('requestDeletionCode', { purpose }, auth);
    return getLastCode(auth.token.email);
  }

  /** Resolves to the `request.auth` that the user's later calls carry. */
  async function signIn(email = createEmailAddress(), options = {}) {
    const { token } = await callHandler('verifyCode', { email, code: await requestCode(email), ...options });
    const { uid, claims } = decodeCustomToken(token);
    return { uid, token: { ...claims, email, email_verified: true } };
  }

  /** Signs up a new user who creates a business, and resolves to their `request.auth`. */
  async function signUpOwner(email = createEmailAddress()) {
    await callHandler('createBusiness', NEW_BUSINESS, await signIn(email));
    return signIn(email);
  }

  return { dependencies, clock, sentMessages, callHandler, requestCode, requestDeletionCode, signIn, signUpOwner };
}
