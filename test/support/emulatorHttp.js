import { pick } from 'remeda';
import { auth } from '../../dev/emulatorAdmin.js';
import { FUNCTIONS_URL, HOST, PORTS } from '../../dev/environment.js';

const SIGN_IN_URL = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;

export async function postJson(url, body, idToken) {
  const headers = { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  return response.json();
}

export async function exchangeCustomToken(customToken) {
  const { idToken } = await postJson(SIGN_IN_URL, { token: customToken, returnSecureToken: true });
  return idToken;
}

/** Resolves to an ID token with which a callable receives `{ uid, token }` as its `request.auth`. */
export async function fetchIdToken({ uid, token }) {
  const customToken = await auth.createCustomToken(uid, pick(token, ['businessId', 'staffId', 'role']));
  return exchangeCustomToken(customToken);
}

/** Resolves to the callable's response body, `{ result }` or `{ error }`. */
export function postCallable(functionName, data, idToken) {
  return postJson(`${FUNCTIONS_URL}/${functionName}`, { data }, idToken);
}
