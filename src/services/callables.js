import { Refusal } from '@bluebell/functions/domain/refusal';
import { randomUUID } from 'expo-crypto';
import { getFunctions, httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 20_000;
const RESEND_DELAYS_MS = [500, 2000];

/** Rejects with a Refusal. Its reason is `no_response` when the outcome is unknown: the call may have committed. */
export async function callFunction(name, input = {}, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  // The SDK would send an undefined value as null, which clears a field. JSON drops its key instead.
  const payload = JSON.parse(JSON.stringify(input));
  try {
    const response = await httpsCallable(getFunctions(), name, { timeout: timeoutMs })(payload);
    return response.data;
  } catch (error) {
    throw new Refusal(error.details?.reason ?? 'no_response', error.details ?? { code: error.code });
  }
}

export function createCommandKey() {
  return randomUUID();
}

/** Runs a server command, and resends it with the same `key` while its outcome is unknown. */
export async function sendCommand(name, input, { key = createCommandKey(), timeoutMs } = {}) {
  const send = () => callFunction('runCommand', { name, key, input }, { timeoutMs });
  for (const delayMs of RESEND_DELAYS_MS) {
    try {
      return await send();
    } catch (error) {
      if (error.reason !== 'no_response') throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return send();
}
