import { requestCodeSchema } from '../domain/auth/schemas.js';
import { parseInput } from '../domain/refusal.js';
import { countNetworkRequest } from './networkLimit.js';
import { sendCode } from './oneTimeCodes.js';

/** Never looks the address up, so neither the reply nor its timing reveals whether it is known. */
export async function requestCode(dependencies, { data, rawRequest }) {
  const { email } = parseInput(requestCodeSchema, data);
  await countNetworkRequest(dependencies, rawRequest);
  await sendCode(dependencies, { email, purpose: 'sign_in' });
  return {};
}
