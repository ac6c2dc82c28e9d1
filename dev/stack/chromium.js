import which from 'which';
import { HOST } from '../environment.js';
import { SetupError } from './preflight.js';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the installed Chromium, kept on loopback. */
export function getChromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  };
}
