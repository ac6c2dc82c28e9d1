import { execa } from 'execa';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { pollPendingMessages } from '../functions/campaigns/pollPendingMessages.js';
import { MINUTE_MS } from '../functions/domain/time/durations.js';
import { createDemoSalon, findDemoSalon } from './demo/demoSalon.js';
import { APP_URL, CLI_ENVIRONMENT, FUNCTIONS_URL, OUTBOX_URL, PORTS } from './environment.js';
import { scheduleDependencies } from './scheduleDependencies.js';
import { startBackend } from './stack/backend.js';
import { EMULATOR_LOG_PATH } from './stack/emulators.js';
import { assertPortsFree } from './stack/preflight.js';
import { runScript } from './stack/runScript.js';

const DATA_DIRECTORY = '.dev-data';
const FLAG = { type: 'boolean', default: false };

/** Stands in for the schedule that sends reminders and resumes campaigns. */
function startOutreachPolling(onExit) {
  const logFailure = (error) => console.warn('pollPendingMessages failed:', error.message);
  const timer = setInterval(() => pollPendingMessages(scheduleDependencies).catch(logFailure), MINUTE_MS);
  onExit(() => clearInterval(timer));
}

async function runBackendOnly({ lan }, onExit) {
  await startBackend({ isLan: lan, onExit });
  startOutreachPolling(onExit);
  console.log(
    `Ready.\n  Functions     ${FUNCTIONS_URL}\n  Mail and SMS  ${OUTBOX_URL}\n  Server log    ${EMULATOR_LOG_PATH}`,
  );
  await new Promise(() => {});
}

async function runExpo({ lan }, onExit) {
  const expo = execa('expo', ['start', 'dev/app', `--port=${PORTS.app}`, lan ? '--lan' : '--localhost'], {
    env: {
      ...CLI_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: process.stdin.isTTY ? undefined : '1',
      // Builds one bundle, so that the first navigation does not wait for a second build.
      EXPO_NO_METRO_LAZY: '1',
      // Expo binds to "localhost", which may otherwise resolve to the IPv6 loopback address only.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    preferLocal: true,
    stdio: 'inherit',
  });
  onExit(() => expo.kill());
  await expo;
}

async function runWholeApp(flags, onExit) {
  await assertPortsFree(['app']);
  if (flags.fresh) await rm(DATA_DIRECTORY, { recursive: true, force: true });

  console.log('Starting the emulators…');
  await startBackend({ dataDirectory: DATA_DIRECTORY, isLan: flags.lan, onExit });
  onExit(() => console.log(`\nSaving the data to ${DATA_DIRECTORY}…`));
  if (!(await findDemoSalon())) {
    console.log('Filling the demo salon…');
    await createDemoSalon();
  }
  startOutreachPolling(onExit);

  console.log(`\n  Bluebell      ${APP_URL}\n  Mail and SMS  ${OUTBOX_URL}\n  Server log    ${EMULATOR_LOG_PATH}\n`);
  await runExpo(flags, onExit);
}

await runScript((onExit) => {
  const { values: flags } = parseArgs({ options: { 'backend-only': FLAG, fresh: FLAG, lan: FLAG } });
  return flags['backend-only'] ? runBackendOnly(flags, onExit) : runWholeApp(flags, onExit);
});
