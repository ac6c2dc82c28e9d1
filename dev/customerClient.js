import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { HOST, OUTBOX_URL, PORTS, PROJECT_ID } from './environment.js';

/** The messages that the outbox received for `address`, oldest first. */
export async function listOutboxMessages(address) {
  const response = await fetch(`${OUTBOX_URL}/messages`);
  return (await response.json()).filter(({ to }) => to === address.toLowerCase());
}

async function readSignInCode(email) {
  const messages = await listOutboxMessages(email);
  return /\b\d{6}\b/.exec(messages.at(-1).text)[0];
}

/** Signs in as the customer app does, and resolves to `callFunction(name, data)`. */
export async function signInAsCustomer(email) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  const callFunction = async (name, data) => (await httpsCallable(functions, name)(data)).data;

  await callFunction('requestCode', { email });
  const { token } = await callFunction('verifyCode', { email, code: await readSignInCode(email), asCustomer: true });
  await signInWithCustomToken(auth, token);
  return callFunction;
}
