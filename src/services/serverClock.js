// The server's time, estimated from the device's clock and a measured offset, because a device's clock can be wrong.
import { sendCommand } from './callables';
import { readStoredValue, writeStoredValue } from './deviceStorage';

const STORED_OFFSET_KEY = 'serverClockOffsetMs';

let offsetMs = 0;

export function getServerNow() {
  return Date.now() + offsetMs;
}

/** Resolves to whether an earlier measurement was stored. */
export async function restoreClockOffset() {
  const storedOffsetMs = await readStoredValue(STORED_OFFSET_KEY);
  offsetMs = storedOffsetMs ?? offsetMs;
  return storedOffsetMs !== null;
}

export async function measureClockOffset() {
  const { now } = await sendCommand('getServerTime');
  // Measured on arrival, so the estimate never runs ahead of the server.
  offsetMs = now - Date.now();
  await writeStoredValue(STORED_OFFSET_KEY, offsetMs);
}
