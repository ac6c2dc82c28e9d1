import which from 'which';
import { HOST } from '../environment.js';
import { SetupError } from './preflight.js';

const DISABLED_FEATURES = [
  // Otherwise every new window renders its address bar's popups, which takes more CPU time than loading the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  // Otherwise every context starts a second renderer, which it never uses.
  'SpareRendererForSitePerProcess',
  // Playwright disables these too, but a second --disable-features replaces its list.
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'AimEnabled',
];
// The headless shell, which Playwright itself prefers, opens a page with a quarter less CPU time.
const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the installed Chromium, kept on loopback. */
export function getChromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    // Playwright's own handler would exit before a script has stopped its emulators.
    handleSIGINT: false,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  };
}
